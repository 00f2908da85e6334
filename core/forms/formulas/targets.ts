import { isTable, kindOf } from '../kinds';
import type { Field } from '../schema';

/** Where a rule stands: on the form, or with `table`, in each of that table's rows. */
export interface Reach {
  fields: readonly Field[];
  table?: Field;
}

/** What a `{path}` names. */
export interface Target {
  field: Field;
  /** The table that the field is a column of. */
  table?: Field;
  /** It is the whole column, and not the cell of the rule's own row. */
  isColumn: boolean;
  rangeEnd?: 'start' | 'end';
}

export function columnsOf(field: Field | undefined): readonly Field[] {
  return (field && isTable(field) && field.columns) || [];
}

/** The number of the step that fills in a field, or a column of `table`. There is none where the applicant does. */
export function stepOfField(field: Field, table?: Field): number | undefined {
  return field.step ?? table?.step;
}

const indexByFields = new WeakMap<readonly Field[], Map<string, Field>>();

/** A form's rules may name its fields a hundred thousand times. Where a working copy repeats a key, the first counts. */
function byKey(fields: readonly Field[], key: string | undefined): Field | undefined {
  if (key === undefined || fields.length === 0) return undefined;
  let index = indexByFields.get(fields);
  if (!index) indexByFields.set(fields, (index = new Map([...fields].reverse().map((field) => [field.key, field]))));
  return index.get(key);
}

function withRangeEnd(target: Target, [rangeEnd, ...more]: string[]): Target | undefined {
  if (rangeEnd === undefined) return target;
  const isEnd = more.length === 0 && (rangeEnd === 'start' || rangeEnd === 'end');
  return isEnd && kindOf(target.field.type).operand === 'range' ? { ...target, rangeEnd } : undefined;
}

/** In a row, that row's cells come before the form's fields. */
export function findTarget(path: string, { fields, table }: Reach): Target | undefined {
  const [key, ...rest] = path.split('.');
  const cell = byKey(columnsOf(table), key);
  const inRow = cell && withRangeEnd({ field: cell, table, isColumn: false }, rest);
  const field = byKey(fields, key);
  if (inRow || !field) return inRow;

  const column = byKey(columnsOf(field), rest[0]);
  if (column) return withRangeEnd({ field: column, table: field, isColumn: true }, rest.slice(1));
  return withRangeEnd({ field, isColumn: false }, rest);
}
