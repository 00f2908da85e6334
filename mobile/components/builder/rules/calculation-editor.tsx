import { kindOf, type Computed, type Field, type RulePlace } from '@form-approval/core';
import type { ReactElement } from 'react';

import { fieldOptions, nameOfField } from '@/components/builder/words';
import { Select } from '@/components/ui/select';

import { FormulaField } from './formula-field';

interface CalculationEditorProps {
  field: Field;
  place: RulePlace;
  /** The other fields beside this one. */
  fields: readonly Field[];
  error: string | undefined;
  onChange: (computed: Computed | undefined) => void;
}

const numeric = (fields: readonly Field[] = []): Field[] =>
  fields.filter(({ type }) => kindOf(type).operand === 'number');

function idOf(computed: Computed | undefined): string {
  if (computed?.op === 'sum') return `sum ${computed.field} ${computed.column}`;
  return computed?.op === 'days' ? `days ${computed.field}` : (computed?.op ?? 'typed');
}

/** Every simple calculation that the other fields make possible, in words. */
function calculationsOver(fields: readonly Field[]): { label: string; computed: Computed }[] {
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
  return [...ofOneField, ...(product ? [{ label: 'One number times another', computed: product }] : [])];
}

export function CalculationEditor({ field, place, fields, error, onChange }: CalculationEditorProps): ReactElement {
  const { computed: value } = field;
  const isNumeric = numeric([field]).length > 0;
  const formula: Computed = value?.op === 'formula' ? value : { op: 'formula', formula: '' };
  const choices = [
    { label: 'Typed in', computed: undefined },
    ...(isNumeric ? calculationsOver(fields) : []),
    { label: 'A formula…', computed: formula },
  ].map((choice) => ({ ...choice, value: idOf(choice.computed) }));
  const factors = fieldOptions(numeric(fields));
  const [a, b] = value?.op === 'product' ? value.columns : [];
  return (
    <>
      <Select
        label="Calculation"
        help={
          isNumeric && !value
            ? 'It can total a column, count days, multiply two numbers or follow a formula.'
            : undefined
        }
        error={value === formula ? undefined : error}
        options={choices}
        value={idOf(value)}
        onChange={(id) => onChange(choices.find((choice) => choice.value === id)?.computed)}
      />
      {value?.op === 'formula' && (
        <FormulaField
          place={{ ...place, decides: field, calculates: true }}
          example={isNumeric ? 'HOURS({From}, {To}) * {Rate}' : 'IF({Score} >= 50, "Pass", "Fail")'}
          value={value.formula}
          error={error}
          onChange={(text) => onChange({ op: 'formula', formula: text })}
        />
      )}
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
