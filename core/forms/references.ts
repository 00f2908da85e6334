import { kindOf, rowsOf } from './kinds';
import { isString, type ReferenceTarget } from './kinds/kind';
import type { Field, Values } from './schema';

/** A person, a file or a form that a value names. */
export interface Reference {
  id: string;
  /** Where an error about it belongs. */
  path: string;
  /** The field's key, or `table.column` for a cell. An attachment is uploaded under this. */
  fieldKey: string;
}

/** Names one cell of a table in `FieldErrors`. Rows count from 0. */
export function cellPath(tableKey: string, rowIndex: number, key: string): string {
  return `${tableKey}.${rowIndex}.${key}`;
}

export function columnKey(tableKey: string, key: string): string {
  return `${tableKey}.${key}`;
}

/** The ids in a value, or undefined unless it is a well-formed reference to such things. */
function idsIn({ type }: Field, value: unknown, target: ReferenceTarget): string[] | undefined {
  const kind = kindOf(type);
  return kind.refersTo === target && kind.accepts(value) ? [value].flat().filter(isString) : undefined;
}

/** Whether any field or column can refer to such things. */
export function canReferTo(fields: readonly Field[], target: ReferenceTarget): boolean {
  return fields.some(({ type, columns = [] }) => kindOf(type).refersTo === target || canReferTo(columns, target));
}

export function referencesIn(fields: readonly Field[], values: Values, target: ReferenceTarget): Reference[] {
  return fields.flatMap((field): Reference[] => {
    const { key } = field;
    const ids = idsIn(field, values[key], target);
    if (ids) return ids.map((id) => ({ id, path: key, fieldKey: key }));
    return rowsOf(field, values[key]).flatMap((row, index) =>
      referencesIn(field.columns ?? [], row, target).map(({ id, path }) => ({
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
    const ids = idsIn(field, values[field.key], 'attachment');
    const rows = rowsOf(field, values[field.key]);
    if (ids) renamed[field.key] = ids.flatMap((id) => newIdOf(id) ?? []);
    if (rows.length > 0) renamed[field.key] = rows.map((row) => renameFiles(field.columns ?? [], row, newIdOf));
  }
  return renamed;
}
