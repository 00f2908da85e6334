import {
  checkColumnNames,
  isBlankText,
  readListCell,
  trimText,
  type ListCell,
  type ListItem,
  type SharedList,
} from '@form-approval/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';
import { locale } from '@/lib/device/locale';

import { cellText } from './item-row';
import { changeList } from './list-data';

interface ItemSheetProps {
  list: SharedList;
  /** Without one, the sheet adds an item. */
  item?: ListItem;
  onClose: () => void;
}

interface TypedItem {
  itemName: string;
  active: boolean;
  /** Only the cells that were typed in, so that the others are stored exactly as they were. */
  cells: Record<string, string>;
  newColumn: { name: string; text: string } | undefined;
}

function itemFrom({ itemName, active, cells, newColumn }: TypedItem, before: ListItem | undefined): ListItem {
  const typed = { ...cells, ...(newColumn && { [trimText(newColumn.name)]: newColumn.text }) };
  const columns = new Map<string, ListCell>(Object.entries(before?.columns ?? {}));
  for (const [column, text] of Object.entries(typed)) {
    if (isBlankText(text)) columns.delete(column);
    else columns.set(column, readListCell(trimText(text), locale));
  }
  return { name: itemName, active, ...(columns.size > 0 && { columns: Object.fromEntries(columns) }) };
}

export function ItemSheet({ list, item, onClose }: ItemSheetProps): ReactElement {
  const isThis = ({ name }: ListItem): boolean => name === item?.name;
  const form = useForm<TypedItem>({
    initial: { itemName: item?.name ?? '', active: item?.active ?? true, cells: {}, newColumn: undefined },
    check: ({ itemName, newColumn }) => ({
      itemName: isBlankText(itemName)
        ? 'Enter a name.'
        : list.items.some((other) => other.name === trimText(itemName) && !isThis(other)) &&
          'The list has this item already.',
      newColumn: !!newColumn && !isBlankText(newColumn.text) && checkColumnNames([...list.columnNames, newColumn.name]),
    }),
    send: (values) =>
      changeList(list, ({ items }) => ({
        items: items.some(isThis)
          ? items.map((other) => (isThis(other) ? itemFrom(values, other) : other))
          : [...items, itemFrom(values, item)],
      })).then(onClose),
  });
  const removing = useMutation({
    mutationFn: () => changeList(list, ({ items }) => ({ items: items.filter((other) => !isThis(other)) })),
    onSuccess: onClose,
  });
  const cells = form.choice('cells');
  const { value: newColumn, onChange: setNewColumn, error: columnError } = form.choice('newColumn');
  const texts = new Map(Object.entries({ ...item?.columns, ...cells.value }));

  const footer = (
    <ButtonRow>
      {item && <Button label="Remove" variant="grey" loading={removing.isPending} onPress={() => removing.mutate()} />}
      <Button label="Save" loading={form.sending} onPress={form.submit} />
    </ButtonRow>
  );
  return (
    <Sheet visible title={item ? 'Edit item' : 'Add item'} onClose={onClose} footer={footer}>
      <ErrorNotice error={form.failure ?? removing.error} />
      <TextField label="Name" required {...form.text('itemName')} />
      {list.columnNames.map((column) => (
        <TextField
          key={column}
          label={column}
          value={cellText(texts.get(column) ?? '')}
          onChangeText={(text) => cells.onChange({ ...cells.value, [column]: text })}
        />
      ))}
      {newColumn ? (
        <>
          <TextField
            label="New column"
            placeholder="Rate"
            autoFocus
            value={newColumn.name}
            error={columnError}
            onChangeText={(name) => setNewColumn({ ...newColumn, name })}
          />
          <TextField
            label="Its value for this item"
            value={newColumn.text}
            onChangeText={(text) => setNewColumn({ ...newColumn, text })}
          />
        </>
      ) : (
        <Button label="Add a column" icon="add" variant="tinted" onPress={() => setNewColumn({ name: '', text: '' })} />
      )}
      <SwitchRow
        label="Active"
        help="An inactive item cannot be chosen. Forms that were sent with it stay as they are."
        value={form.values.active}
        onChange={form.choice('active').onChange}
      />
    </Sheet>
  );
}
