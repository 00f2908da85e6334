import { countOf, rowsOf, takesSetting, trimText, valueAs, type Field, type Values } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';

interface RowsSettingProps {
  table: Field;
  value: unknown;
  error: string | undefined;
  set: (changes: Partial<Field>) => void;
}

/** The rows that a table starts with, one a line. Each line goes into the table's first text column. */
export function RowsSetting({ table, value, error, set }: RowsSettingProps): ReactElement {
  const column = table.columns?.find((one) => takesSetting(one.type, 'multiline') && !one.computed);
  if (!column) return <Notice tone={error ? 'danger' : 'info'} message="Add a text column for the rows’ names." />;
  return (
    <>
      <RowNames
        key={column.key}
        column={column}
        rows={rowsOf(table, value)}
        error={error}
        onChange={(rows) => set({ default: { value: rows } })}
      />
      <SwitchRow
        label="Checklist"
        help="People answer these rows, and cannot add, rename or remove one."
        value={table.fixedRows ?? false}
        onChange={(fixedRows) => set({ fixedRows: fixedRows || undefined })}
      />
    </>
  );
}

interface RowNamesProps {
  column: Field;
  rows: Values[];
  error: string | undefined;
  onChange: (rows: Values[]) => void;
}

function RowNames({ column: { key, label }, rows, error, onChange }: RowNamesProps): ReactElement {
  const [text, setText] = useState(() => rows.map((row) => valueAs('text', row[key]) ?? '').join('\n'));

  function edit(typed: string): void {
    const names = typed.split('\n').map(trimText).filter(Boolean);
    // Other cells, which the API can set, stay with their row.
    const rowFor = (name: string, index: number): Values | undefined =>
      rows.find((row) => row[key] === name) ?? (names.length === rows.length ? rows[index] : undefined);
    setText(typed);
    onChange(names.map((name, index) => ({ ...rowFor(name, index), [key]: name })));
  }

  return (
    <TextField
      label="Rows"
      help={`${countOf(rows.length, 'row')}, with the “${label}” of one on each line. You can paste a list.`}
      multiline
      value={text}
      error={error}
      onChangeText={edit}
    />
  );
}
