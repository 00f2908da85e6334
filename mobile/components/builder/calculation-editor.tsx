import { kindOf, type Computed, type Field } from '@form-approval/core';
import type { ReactElement } from 'react';

import { Select } from '@/components/ui/select';

import { fieldOptions } from './condition-editor';
import { nameOfField } from './words';

interface CalculationEditorProps {
  /** The other fields beside this one. */
  fields: readonly Field[];
  value: Computed | undefined;
  error: string | undefined;
  onChange: (computed: Computed | undefined) => void;
}

const numeric = (fields: readonly Field[] = []): Field[] =>
  fields.filter(({ type }) => kindOf(type).operand === 'number');

function idOf(computed: Computed | undefined): string {
  if (computed?.op === 'sum') return `sum ${computed.field} ${computed.column}`;
  return computed?.op === 'days' ? `days ${computed.field}` : (computed?.op ?? 'typed');
}

/** Every calculation that the other fields make possible, in words. */
function calculationsOver(fields: readonly Field[]): { label: string; computed?: Computed }[] {
  const [first, second] = numeric(fields);
  const ofOneField = fields.flatMap((field): { label: string; computed: Computed }[] =>
    kindOf(field.type).operand === 'range'
      ? [{ label: `Days in ${nameOfField(field)}`, computed: { op: 'days', field: field.key } }]
      : numeric(field.columns).map((column) => ({
          label: `Total of ${nameOfField(column)} in ${nameOfField(field)}`,
          computed: { op: 'sum', field: field.key, column: column.key },
        })),
  );
  const product: Computed | undefined = first && second && { op: 'product', columns: [first.key, second.key] };
  return [
    { label: 'Typed in' },
    ...ofOneField,
    ...(product ? [{ label: 'One number times another', computed: product }] : []),
  ];
}

export function CalculationEditor({ fields, value, error, onChange }: CalculationEditorProps): ReactElement {
  const choices = calculationsOver(fields).map((choice) => ({ ...choice, value: idOf(choice.computed) }));
  const factors = fieldOptions(numeric(fields));
  const [a, b] = value?.op === 'product' ? value.columns : [];
  return (
    <>
      <Select
        label="Calculation"
        help="It can total a table’s column, count a date range’s days, or multiply two numbers."
        error={error}
        options={choices}
        value={idOf(value)}
        onChange={(id) => onChange(choices.find((choice) => choice.value === id)?.computed)}
      />
      {a !== undefined && b !== undefined && (
        <>
          <Select
            label="Multiply"
            options={factors}
            value={a}
            onChange={(key = a) => onChange({ op: 'product', columns: [key, b] })}
          />
          <Select
            label="By"
            options={factors}
            value={b}
            onChange={(key = b) => onChange({ op: 'product', columns: [a, key] })}
          />
        </>
      )}
    </>
  );
}
