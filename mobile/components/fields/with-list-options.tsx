import type { Field, ListIndex } from '@form-approval/core';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';

import { FieldFrame, type FieldProps } from '@/components/ui/field-frame';
import { Notice } from '@/components/ui/notice';
import { SelectTrigger } from '@/components/ui/select-trigger';
import { loadingLists, useKeptLists } from '@/lib/cache/kept-lists';

interface ChoiceProps {
  field: Field;
  value: unknown;
  frame: FieldProps;
}

const namesByList = new WeakMap<ListIndex, string[]>();

/** An item that was chosen before it became inactive stays in sight, so that the user can see what to change. */
function optionsFrom(list: ListIndex, chosen: string[]): string[] {
  let names = namesByList.get(list);
  if (!names) namesByList.set(list, (names = list.items.flatMap(({ name, active }) => (active ? name : []))));
  const withdrawn = chosen.filter((name) => !list.offers(name));
  return withdrawn.length > 0 ? [...withdrawn, ...names] : names;
}

/** Lets an input for a choice take its options from the field's shared list, where it has one. */
export function withListOptions<Props extends ChoiceProps>(Input: ComponentType<Props>): ComponentType<Props> {
  function ListedInput({ listId, props }: { listId: string; props: Props }): ReactElement {
    const { field, value, frame } = props;
    const loading = useQuery({ ...loadingLists([listId]), staleTime: Infinity });
    const list = useKeptLists(({ lists }) => lists.get(listId));
    const chosen = [value].flat().filter((one): one is string => typeof one === 'string' && one !== '');
    const retry = (): void => void loading.refetch();

    if (list) return <Input {...props} field={{ ...field, options: optionsFrom(list, chosen) }} />;
    if (loading.isFetching)
      return <SelectTrigger {...frame} text={chosen.join(', ')} placeholder="Loading…" onPress={retry} />;
    return (
      <FieldFrame {...frame}>
        <Notice
          icon="cloud-off"
          title={chosen.join(', ')}
          message="This list is not on your device yet. Connect to choose from it."
          action={{ label: 'Retry', onPress: retry }}
        />
      </FieldFrame>
    );
  }

  return function ChoiceInput(props: Props): ReactElement {
    const { listId } = props.field;
    return listId === undefined ? <Input {...props} /> : <ListedInput listId={listId} props={props} />;
  };
}
