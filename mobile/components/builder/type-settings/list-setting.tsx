import { countOf } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { NewListDialog, openList } from '@/components/lists/new-list-dialog';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Select } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';
import { describeError } from '@/lib/api/api-error';
import { listsQuery } from '@/lib/cache/kept-lists';

import type { SettingProps } from './props';

export function ListSetting(props: SettingProps): ReactElement {
  const { field, set } = props;
  const [isWanted, setIsWanted] = useState(field.listId !== undefined);
  // A list takes the options' place, and switching it off again brings them back.
  const [formerOptions, setFormerOptions] = useState<string[]>([]);

  function chooseList(listId: string | undefined): void {
    if (field.options) setFormerOptions(field.options);
    set({ listId, options: listId ? undefined : (field.options ?? formerOptions) });
  }
  return (
    <>
      <SwitchRow
        label="Use a shared list"
        help="Its items are kept in one place for every form."
        value={isWanted}
        onChange={(wanted) => {
          setIsWanted(wanted);
          if (!wanted) chooseList(undefined);
        }}
      />
      {isWanted && <ListSelect {...props} onChoose={chooseList} />}
    </>
  );
}

function ListSelect({
  field: { listId },
  errorOf,
  onChoose,
}: SettingProps & { onChoose: (id?: string) => void }): ReactElement {
  const { data, error } = useQuery(listsQuery);
  const [isAdding, setIsAdding] = useState(false);
  const chosen = data?.items.find(({ id }) => id === listId);
  return (
    <>
      <Select
        label="Shared list"
        help={chosen && [countOf(chosen.itemCount, 'item'), ...chosen.columnNames].join(' · ')}
        options={data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? []}
        value={listId}
        error={errorOf('listId') ?? (error && !data ? describeError(error) : undefined)}
        onChange={onChoose}
      />
      <ButtonRow>
        {chosen && <Button label="Edit its items" variant="tinted" onPress={() => openList(chosen.id)} />}
        <Button label="New list" icon="add" variant="tinted" onPress={() => setIsAdding(true)} />
      </ButtonRow>
      {isAdding && <NewListDialog onCreated={onChoose} onClose={() => setIsAdding(false)} />}
    </>
  );
}
