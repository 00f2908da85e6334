import { isBlank } from './kinds';
import type { Field, Values } from './schema';

function spell({ key, type }: Field, values: Values): string {
  return isBlank(type, values[key]) ? '' : JSON.stringify(values[key]);
}

/** The fields whose submitted values differ between two rounds. */
export function changedFields(fields: readonly Field[], before: Values, after: Values): Field[] {
  return fields.filter((field) => spell(field, before) !== spell(field, after));
}

export interface ComparedRow {
  /** Its place in the table, or for a removed row, the place that it had. */
  index: number;
  cells: Values;
  change?: 'added' | 'changed' | 'removed';
  /** What a changed row held in the round before. */
  old?: Values;
}

/** For each row that has one, the index of the earlier row that it came from. Rows have no ids, so the likest pair up. */
function pairRows(columns: readonly Field[], before: Values[], after: Values[]): Map<number, number> {
  const spellRow = (row: Values): string[] => columns.map((column) => spell(column, row));
  const earlier = before.map(spellRow);
  const candidates = after.map(spellRow).flatMap((cells, to) =>
    earlier.flatMap((old, from) => {
      const differences = cells.filter((cell, at) => cell !== old[at]).length;
      const isAlike = differences === 0 || cells.some((cell, at) => cell !== '' && cell === old[at]);
      return isAlike ? { from, to, differences, distance: Math.abs(to - from) } : [];
    }),
  );
  const origins = new Map<number, number>();
  const taken = new Set<number>();
  for (const { from, to } of candidates.sort((a, b) => a.differences - b.differences || a.distance - b.distance)) {
    if (origins.has(to) || taken.has(from)) continue;
    origins.set(to, from);
    taken.add(from);
  }
  return origins;
}

/** A table's rows, each marked with what has happened to it since the round before. Removed rows come last. */
export function compareRows(columns: readonly Field[], before: Values[], after: Values[]): ComparedRow[] {
  const origins = pairRows(columns, before, after);
  const kept = new Set(origins.values());
  const present = after.map((cells, index): ComparedRow => {
    const old = before[origins.get(index) ?? -1];
    if (!old) return { index, cells, change: 'added' };
    return changedFields(columns, old, cells).length > 0 ? { index, cells, change: 'changed', old } : { index, cells };
  });
  const removed = before.flatMap((cells, index): ComparedRow[] =>
    kept.has(index) ? [] : [{ index, cells, change: 'removed' }],
  );
  return [...present, ...removed];
}
