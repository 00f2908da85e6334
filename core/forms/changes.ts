import { Plan } from './formulas/plan';
import { gistOf, isBlank, kindOf } from './kinds';
import type { Field, Values } from './schema';
import { pickValues } from './step-fields';

function spell({ key, type }: Field, values: Values): string {
  return isBlank(type, values[key]) ? '' : JSON.stringify(values[key]);
}

/** The fields that no approver has a part in. A table keeps only such columns. */
function applicantsOwn(fields: readonly Field[], plan = Plan.of(fields)): Field[] {
  return fields
    .filter((field) => plan.stepsBehind(field).size === 0)
    .map((field) => (field.columns ? { ...field, columns: applicantsOwn(field.columns, plan) } : field));
}

/** A round's values without what approvers have entered, or what follows from that. */
export function applicantsValues(fields: readonly Field[], values: Values): Values {
  return pickValues(applicantsOwn(fields), values);
}

/** The fields that the applicant changed between two rounds. */
export function changedFields(fields: readonly Field[], before: Values, after: Values): Field[] {
  const [old, now] = [applicantsValues(fields, before), applicantsValues(fields, after)];
  return fields.filter((field) => spell(field, old) !== spell(field, now));
}

export interface ComparedRow {
  /** Its place in the table, or for a removed row, the place that it had. */
  index: number;
  cells: Values;
  change?: 'added' | 'changed' | 'removed';
  /** What a changed row held in the round before. */
  old?: Values;
}

/**
 * Whether a row is an edit of an earlier one. It is if they are about the same thing, going by their first line of text
 * or else their first cell that is no number. It also is if most cells agree, and that could hardly be chance.
 */
function isSameRow(columns: readonly Field[], old: string[], cells: string[]): boolean {
  const filled = columns.filter((_, at) => old[at] || cells[at]);
  const kept = columns.filter((_, at) => cells[at] && cells[at] === old[at]);
  if (kept.length === filled.length) return true;

  const subject =
    filled.find((column) => gistOf(column) === 'title') ?? filled.find((column) => gistOf(column) !== 'quantity');
  if (subject && kept.includes(subject)) return true;
  return (
    kept.length > filled.length / 2 && kept.some((column) => column === filled[0] || !kindOf(column.type).oftenShared)
  );
}

/** For each row that has one, the index of the earlier row that it came from. Rows have no ids, so the likest pair up. */
function pairRows(allColumns: readonly Field[], before: Values[], after: Values[]): Map<number, number> {
  const columns = applicantsOwn(allColumns).filter(({ computed }) => !computed);
  const spellRow = (row: Values): string[] => columns.map((column) => spell(column, row));
  const earlier = before.map(spellRow);
  const candidates = after.map(spellRow).flatMap((cells, to) =>
    earlier.flatMap((old, from) => {
      const differences = cells.filter((cell, at) => cell !== old[at]).length;
      return isSameRow(columns, old, cells) ? { from, to, differences, distance: Math.abs(to - from) } : [];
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
