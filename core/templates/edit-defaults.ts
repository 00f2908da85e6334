import { rowsOf, type Field } from '../forms';
import type { FieldPlace } from './edit-fields';

/** Changes each set answer of a field: its own default, and for a column, its cells in the table's default. */
export function mapDefaultValues(
  fields: readonly Field[],
  { key, table }: FieldPlace,
  change: (value: unknown) => unknown,
): Field[] {
  const withValue = (field: Field, next: (value: unknown) => unknown): Field =>
    field.default && 'value' in field.default ? { ...field, default: { value: next(field.default.value) } } : field;

  return fields.map((field) => {
    if (field.key !== (table ?? key)) return field;
    if (table === undefined) return withValue(field, change);
    const columns = mapDefaultValues(field.columns ?? [], { key }, change);
    return withValue({ ...field, columns }, (rows) =>
      rowsOf(field, rows).map(({ [key]: cell, ...others }) => {
        const changed = change(cell);
        return changed === undefined ? others : { ...others, [key]: changed };
      }),
    );
  });
}
