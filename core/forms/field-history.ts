import { isSameText } from '../text';
import { columnKey } from './references';
import type { Field, FieldHistory } from './schema';

export interface FormVersion {
  fields: readonly Field[];
  /** A first version has none. */
  fieldHistory?: FieldHistory;
}

/** Every field by its key, and every column by `table.column`. */
export function fieldsByKey(fields: readonly Field[]): Map<string, Field> {
  const byKey = new Map<string, Field>();
  for (const field of fields) {
    byKey.set(field.key, field);
    for (const column of field.columns ?? []) byKey.set(columnKey(field.key, column.key), column);
  }
  return byKey;
}

function versionThatAdded({ fieldHistory }: FormVersion, fieldKey: string): number {
  return fieldHistory?.addedIn[fieldKey] ?? 1;
}

/** Equal in two versions of a template exactly when the key, or `table.column`, means the same field in both. */
export function fieldIdentity(version: FormVersion, fieldKey: string): string {
  return `${fieldKey}@${versionThatAdded(version, fieldKey)}`;
}

/**
 * The history of the version that follows `previous`. A key still means the same field while it keeps its label or its
 * type, and when it comes back under the label that it was removed with. Otherwise it means a new field.
 */
export function extendFieldHistory(previous: FormVersion, fields: readonly Field[], version: number): FieldHistory {
  const before = fieldsByKey(previous.fields);
  const removed = previous.fieldHistory?.removed ?? [];
  const addedIn: Record<string, number> = {};

  function trace(fieldKey: string, { label, type }: Field): number {
    const old = before.get(fieldKey);
    if (old && (old.type === type || isSameText(old.label, label))) return versionThatAdded(previous, fieldKey);
    return removed.findLast((one) => one.fieldKey === fieldKey && isSameText(one.label, label))?.addedIn ?? version;
  }

  for (const field of fields) {
    const fieldAddedIn = (addedIn[field.key] = trace(field.key, field));
    for (const column of field.columns ?? []) {
      const fieldKey = columnKey(field.key, column.key);
      addedIn[fieldKey] = Math.max(fieldAddedIn, trace(fieldKey, column));
    }
  }
  const latest = [...before].map(([fieldKey, { label }]) => ({
    fieldKey,
    label,
    addedIn: versionThatAdded(previous, fieldKey),
  }));
  return {
    addedIn: Object.fromEntries(Object.entries(addedIn).filter(([, added]) => added > 1)),
    removed: [...removed, ...latest].filter((one) => addedIn[one.fieldKey] !== one.addedIn),
  };
}
