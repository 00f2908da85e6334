import { countOf, guessLayout, mergeItems, readRows, type RowLayout, type SharedList } from '@form-approval/core';
import type { ListSheet } from '@form-approval/core/api';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Select, type Option } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { locale } from '@/lib/device/locale';

import { ItemRow } from './item-row';
import { changeList } from './list-data';

const SHOWN_ITEMS = 5;
const SHOWN_PROBLEMS = 10;

interface ImportPreviewProps {
  list: SharedList;
  sheets: ListSheet[];
  onBack: () => void;
  onDone: () => void;
}

function byPosition(labels: (string | undefined)[]): Option[] {
  return labels.flatMap((label, index) => (label ? { value: String(index), label } : []));
}

export function ImportPreview({ list, sheets, onBack, onDone }: ImportPreviewProps): ReactElement {
  const [sheetIndex, setSheetIndex] = useState(0);
  const [corrections, setCorrections] = useState<Partial<RowLayout>>({});
  const [deactivateMissing, setDeactivateMissing] = useState(false);

  const rows = sheets[sheetIndex]?.rows ?? [];
  const layout = { ...guessLayout(rows), ...corrections };
  const imported = readRows(rows, layout, locale);
  const { items, notes, problems } = imported;
  const columns = byPosition(imported.headings);
  const { added, changed, missing } = mergeItems(list.items, imported, false);
  const outcome = `${countOf(added, 'new item')}, ${changed.toLocaleString('en')} changed`;

  const importing = useMutation({
    async mutationFn() {
      await changeList(list, (latest) => ({ items: mergeItems(latest.items, imported, deactivateMissing).items }));
      showToast(`Imported: ${outcome}.`);
      onDone();
    },
  });

  const footer = (
    <ButtonRow>
      <Button label="Back" variant="grey" onPress={onBack} />
      <Button
        label="Import"
        disabled={problems.length > 0 || items.length === 0}
        loading={importing.isPending}
        onPress={() => importing.mutate()}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      visible
      tall
      title="Check the items"
      subtitle={problems.length > 0 ? undefined : outcome}
      onClose={onBack}
      footer={footer}
    >
      <ErrorNotice error={importing.error} />
      {problems.length > 0 && (
        <Notice
          tone="danger"
          title={`${countOf(problems.length, 'problem')} to fix first`}
          message={problems.slice(0, SHOWN_PROBLEMS).join('\n')}
        />
      )}
      {notes.length > 0 && <Notice tone="warning" message={notes.join('\n')} />}
      {sheets.length > 1 && (
        <Select
          label="Sheet"
          options={byPosition(sheets.map(({ name }) => name))}
          value={String(sheetIndex)}
          onChange={(index) => {
            setSheetIndex(Number(index));
            setCorrections({});
          }}
        />
      )}
      <SwitchRow
        label="The first row holds headings"
        value={layout.hasHeadings}
        onChange={(hasHeadings) => setCorrections({ ...corrections, hasHeadings })}
      />
      {columns.length > 1 && (
        <Select
          label="What people choose from"
          options={columns}
          value={String(layout.nameColumn)}
          onChange={(index) => setCorrections({ ...corrections, nameColumn: Number(index) })}
        />
      )}
      {missing > 0 && (
        <SwitchRow
          label="Make the other items inactive"
          help={`The list has ${countOf(missing, 'active item')} that this import does not.`}
          value={deactivateMissing}
          onChange={setDeactivateMissing}
        />
      )}
      <View>
        {items.slice(0, SHOWN_ITEMS).map((item, index) => (
          <ItemRow key={index} item={item} />
        ))}
      </View>
      {items.length > SHOWN_ITEMS && (
        <Text variant="small" color="muted">
          And {(items.length - SHOWN_ITEMS).toLocaleString('en')} more.
        </Text>
      )}
    </Sheet>
  );
}
