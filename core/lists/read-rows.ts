// Turns the rows of a spreadsheet into a list's items.
import { LIMITS } from '../limits';
import { checkLength, countOf, comparableText, isSameText } from '../text';
import { checkColumnNames } from './items';
import { isAmbiguousNumber, localeShownBy, readListCell } from './read-cells';
import type { ListCell, ListItem } from './schema';

type Row = readonly ListCell[];

/** What the admin may correct about how the rows are read. */
export interface RowLayout {
  hasHeadings: boolean;
  nameColumn: number;
}

export interface ReadRows {
  /** One for each column of the rows. A column that holds nothing has none. */
  headings: (string | undefined)[];
  columnNames: string[];
  items: ListItem[];
  /** What the admin should check. */
  notes: string[];
  /** What stops the import. Rows are numbered as a spreadsheet does. */
  problems: string[];
}

const YES = /^(|yes|y|true|1|active)$/i;
const NO = /^(no|n|false|0|inactive)$/i;
const TOTAL = /^((grand )?total|sum):?$/i;

const filledIn = (row: Row): number => row.filter((cell) => cell !== '').length;

const isNameHeading = (cell: ListCell): boolean => isSameText(String(cell), 'name');

/** Where the table starts, below any title. A title fills one cell, and so does an item with nothing in its columns. */
function headingIndexOf(rows: readonly Row[]): number {
  const firstWide = rows.findIndex((row) => filledIn(row) > 1);
  if (firstWide < 0) return rows.findIndex((row) => filledIn(row) > 0);
  // Headings may stand in groups, under a row that names the groups.
  const isGrouped = !rows[firstWide]?.some(isNameHeading) && rows[firstWide + 1]?.some(isNameHeading);
  return isGrouped ? firstWide + 1 : firstWide;
}

export function guessLayout(rows: readonly Row[]): RowLayout {
  const first = rows[headingIndexOf(rows)] ?? [];
  const named = first.findIndex(isNameHeading);
  const isAllWords = first.every((cell) => typeof readListCell(cell, 'en') === 'string');
  const firstFilled = first.findIndex((cell) => cell !== '');
  return {
    hasHeadings: named >= 0 || (filledIn(first) > 1 && isAllWords),
    nameColumn: Math.max(0, named >= 0 ? named : firstFilled),
  };
}

/** `locale` settles a number such as `1.234` where nothing else in its column does. */
export function readRows(rows: readonly Row[], { hasHeadings, nameColumn }: RowLayout, locale: string): ReadRows {
  const headingIndex = hasHeadings ? headingIndexOf(rows) : -1;
  const headingRow = rows[headingIndex] ?? [];
  // A list that was laid out for printing repeats its headings on each page.
  const isItem = (row: Row, index: number): boolean =>
    index > headingIndex && filledIn(row) > 0 && row.some((cell, column) => cell !== (headingRow[column] ?? ''));
  const body = rows.flatMap((cells, index) => (isItem(cells, index) ? { cells, number: index + 1 } : []));
  const cellsOf = (column: number): ListCell[] => body.map(({ cells }) => cells[column] ?? '');

  const width = body.reduce((widest, { cells }) => Math.max(widest, cells.length), headingRow.length);
  const headings = Array.from({ length: width }, (_, column) => {
    const heading = String(headingRow[column] ?? '');
    return heading || (filledIn(cellsOf(column)) > 0 ? `Column ${column + 1}` : undefined);
  });
  const activeColumn = headings.findIndex((name = '', column) => column !== nameColumn && isSameText(name, 'active'));

  const titles = rows.slice(0, Math.max(0, headingIndex)).filter((row) => filledIn(row) > 0);
  const notes = titles.length > 0 ? [`Left out: ${countOf(titles.length, 'row')} above the headings.`] : [];
  const columns = headings.flatMap((name, column) => {
    if (name === undefined || column === nameColumn || column === activeColumn) return [];
    const cells = cellsOf(column);
    const shown = localeShownBy(cells);
    const doubtful = shown ? undefined : cells.find(isAmbiguousNumber);
    if (doubtful) notes.push(`In “${name}”, ${doubtful} is read as ${readListCell(doubtful, locale)}.`);
    const read = cells.map((cell) => readListCell(cell, shown ?? locale));
    const stray = textAmongNumbers(read);
    if (stray) notes.push(`In “${name}”, “${stray}” is not a number, so a formula cannot calculate with it.`);
    return { name, cells: read };
  });

  const columnNames = columns.map(({ name }) => name);
  const problems = [checkColumnNames(columnNames) ?? []].flat();
  const rowOfName = new Map<string, number>();
  const items = body.map(({ cells, number }, index): ListItem => {
    const name = String(cells[nameColumn] ?? '');
    const active = String(cells[activeColumn] ?? '');
    const key = comparableText(name);
    const problem = checkRow(cells, name, active, rowOfName.get(key));
    if (problem) problems.push(`Row ${number}: ${problem}`);
    else rowOfName.set(key, number);

    const filled = columns.flatMap(({ name: column, cells: { [index]: cell = '' } }): [string, ListCell][] =>
      cell === '' ? [] : [[column, cell]],
    );
    return { name, active: !NO.test(active), ...(filled.length > 0 && { columns: Object.fromEntries(filled) }) };
  });
  const last = items.at(-1)?.name ?? '';
  if (TOTAL.test(last)) notes.push(`The last row, “${last}”, will be an item that people can choose.`);
  return { headings, columnNames, items, notes, problems };
}

/** The first text in a column that mostly holds numbers. A code such as 0042 does not count. */
function textAmongNumbers(cells: Row): string | undefined {
  const texts = cells.filter((cell): cell is string => typeof cell === 'string' && /\D/.test(cell));
  return cells.filter((cell) => typeof cell === 'number').length > texts.length ? texts[0] : undefined;
}

function checkRow(cells: Row, name: string, active: string, earlierRow: number | undefined): string | undefined {
  if (name === '') return 'It has no name.';
  if (earlierRow) return `“${name}” is in row ${earlierRow} too.`;
  if (!YES.test(active) && !NO.test(active)) return `Write yes or no under Active, in place of “${active}”.`;
  return cells.map((cell) => checkLength(String(cell), LIMITS.nameLength)).find(Boolean);
}
