// A checklist is a table with `fixedRows`. Its lines are the rows of its default, and the cells that they give are fixed.
import { countOf } from '../text';
import type { ResolvedFields } from './formulas/sheet';
import { isBlank, normalizeValue, rowsOf } from './kinds';
import type { Field, Values } from './schema';

export function linesOf(table: Field): Values[] {
  return table.fixedRows && table.default && 'value' in table.default ? rowsOf(table, table.default.value) : [];
}

/** The columns that a line fills in. The first of them names it. */
export function fixedColumnsOf({ columns = [] }: Field, line: Values): Field[] {
  return columns.filter(({ key, type }) => !isBlank(type, line[key]));
}

function haveSameCell(column: Field, one: Values, other: Values): boolean {
  const spellingIn = (row: Values): string => JSON.stringify(normalizeValue(column, row[column.key]));
  return spellingIn(one) === spellingIn(other);
}

export function checkFixedRows(table: Field, value: unknown): string | undefined {
  if (!table.fixedRows) return undefined;
  const [lines, rows] = [linesOf(table), rowsOf(table, value)];
  const isKept = (line: Values, index: number): boolean =>
    fixedColumnsOf(table, line).every((column) => haveSameCell(column, line, rows[index] ?? {}));
  return rows.length === lines.length && lines.every(isKept)
    ? undefined
    : `This checklist has ${countOf(lines.length, 'line')}. None can be added, changed or removed.`;
}

/** One row for each line. An answer stays with the line of the same name, wherever that now is. */
export function alignWithLines(table: Field, rows: readonly Values[]): Values[] {
  const unused = [...rows];
  return linesOf(table).map((line) => {
    const columns = fixedColumnsOf(table, line);
    const at = unused.findIndex((row) => !columns[0] || haveSameCell(columns[0], line, row));
    const [answered] = at < 0 ? [] : unused.splice(at, 1);
    return { ...answered, ...Object.fromEntries(columns.map(({ key }) => [key, line[key]])) };
  });
}

/** What a line asks: its first question, and any other that it needs or has an answer to. `whole` gives every one. */
export function answerColumnsOf(line: Values, row: ResolvedFields, whole: boolean): Field[] {
  const isWanted = ({ key, type, required }: Field): boolean =>
    required || row.requiredKeys.includes(key) || key in row.failedChecks || !isBlank(type, row.values[key]);
  return row.shown
    .filter(({ key, type }) => isBlank(type, line[key]))
    .filter((column, index) => whole || index === 0 || column.showIf !== undefined || isWanted(column));
}
