import { rowsOf, valueAs } from './kinds';
import type { Field, Values } from './schema';
import { cellPath } from './validate';

/** A person or a file that a value names. */
export interface Reference {
  id: string;
  /** Where an error about it belongs. */
  path: string;
  /** The field's key, or `table.column` for a cell. An attachment is uploaded under this. */
  fieldKey: string;
}

export function columnKey(tableKey: string, key: string): string {
  return `${tableKey}.${key}`;
}

export function referencesIn(fields: readonly Field[], values: Values, type: 'user' | 'attachment'): Reference[] {
  return fields.flatMap((field): Reference[] => {
    const { key } = field;
    if (field.type === type) {
      return [valueAs(type, values[key]) ?? []].flat().map((id) => ({ id, path: key, fieldKey: key }));
    }
    return rowsOf(field, values[key]).flatMap((row, index) =>
      referencesIn(field.columns ?? [], row, type).map(({ id, path }) => ({
        id,
        path: cellPath(key, index, path),
        fieldKey: columnKey(key, path),
      })),
    );
  });
}

/** The field or column that a `fieldKey` names. */
export function findField(fields: readonly Field[], fieldKey: string): Field | undefined {
  return (
    fields.find(({ key }) => key === fieldKey) ??
    fields.flatMap((table) => table.columns?.filter(({ key }) => columnKey(table.key, key) === fieldKey) ?? [])[0]
  );
}

/** The values with each file under another id, or left out where `newIdOf` has none. A file belongs to one record. */
export function renameFiles(
  fields: readonly Field[],
  values: Values,
  newIdOf: (id: string) => string | undefined,
): Values {
  const renamed = { ...values };
  for (const field of fields) {
    const ids = field.type === 'attachment' && valueAs('attachment', values[field.key]);
    const rows = rowsOf(field, values[field.key]);
    if (ids) renamed[field.key] = ids.flatMap((id) => newIdOf(id) ?? []);
    if (rows.length > 0) renamed[field.key] = rows.map((row) => renameFiles(field.columns ?? [], row, newIdOf));
  }
  return renamed;
}
