import { countOf, LIMITS } from '@form-approval/core';
import { fileRefusal } from '../../spreadsheets/file-refusal';
import { firstRowsOf, readCsv } from '../../spreadsheets/read-csv';
import { readWorkbook, type WorkbookCell } from '../../spreadsheets/read-workbook';
import type { SpreadsheetFile } from '../../spreadsheets/receive-spreadsheet';
import { tidyCell } from '../../spreadsheets/tidy-cell';
import { columnHeaded, COLUMNS, HEADER_SEARCH_ROWS, isHeaderRow, REPEATABLE_COLUMNS, type Column } from './columns';

/** A spreadsheet has no more. */
const MAX_SHEET_ROWS = 1024 ** 2;
const DELIMITERS = [',', ';', '\t', '|'];
/** What people write in a cell to say that it is empty. */
const NOTHING = /^(?:[-–—]+|n\/a|none)$/i;
const FAMILY_NAME_FIRST = /^[\p{Script=Han}\p{Script=Hangul}]+$/u;

/** A blank cell and a missing column are both empty text. */
export interface StaffRow extends Record<
  'name' | 'email' | 'department' | 'roles' | 'phone' | 'staffNo' | 'jobTitle',
  string
> {
  row: number;
  /** An address or a name. */
  manager: string;
}

export interface StaffList {
  rows: StaffRow[];
  ignoredColumns: string[];
}

/** The right sheet, or the right delimiter, is the first that yields a header row. */
async function* rowsOf({ isWorkbook, bytes }: SpreadsheetFile): AsyncGenerator<string[]> {
  if (isWorkbook) {
    const asText = (row: WorkbookCell[]): string[] => row.map((cell) => String(cell ?? ''));
    const sheets = await readWorkbook(bytes);
    const sheet = sheets.find(({ rows }) => rows.slice(0, HEADER_SEARCH_ROWS).map(asText).some(isHeaderRow));
    for (const row of sheet?.rows ?? []) yield asText(row);
  } else {
    const delimiter = DELIMITERS.find((one) => firstRowsOf(bytes, one, HEADER_SEARCH_ROWS).some(isHeaderRow));
    if (delimiter) yield* readCsv(bytes, delimiter);
  }
}

export async function readStaffList(file: SpreadsheetFile): Promise<StaffList> {
  let header: Header | undefined;
  let row = 0;
  const rows: StaffRow[] = [];
  for await (const cells of rowsOf(file)) {
    row += 1;
    if (!header && isHeaderRow(cells)) header = readHeader(cells, row);
    else if (header) addRow(rows, header, cells, row);
    if (rows.length > LIMITS.importRows || row > MAX_SHEET_ROWS) {
      throw fileRefusal(
        `A file may hold at most ${countOf(LIMITS.importRows, 'row')}. Split it, and import the parts in turn.`,
        row,
      );
    }
  }

  if (!header) {
    throw fileRefusal(
      'No header row was found. The file must be .xlsx or CSV UTF-8, with the columns "email" and "name", or "email", "first name" and "last name".',
    );
  }
  if (rows.length === 0) throw fileRefusal('The file lists nobody below its header row.', row);
  return { rows, ignoredColumns: header.ignored };
}

interface Header {
  positions: [Column, number][];
  ignored: string[];
}

function readHeader(cells: string[], row: number): Header {
  const columns = cells
    .map(columnHeaded)
    .map((column, index, all) =>
      column && REPEATABLE_COLUMNS.includes(column) && all.indexOf(column) < index ? undefined : column,
    );
  const repeated = COLUMNS.find((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (repeated) {
    const [first, second] = cells.filter((_heading, index) => columns[index] === repeated).map(tidyCell);
    throw fileRefusal(`Two columns, "${first}" and "${second}", hold the same thing. Rename or remove one.`, row);
  }
  return {
    positions: COLUMNS.map((column) => [column, columns.indexOf(column)]),
    ignored: cells
      .filter((_heading, index) => !columns[index])
      .map(tidyCell)
      .filter(Boolean),
  };
}

function addRow(rows: StaffRow[], { positions }: Header, cells: string[], row: number): void {
  const values = positions.map(([column, position]) => [column, tidyCell(cells[position] ?? '').replace(NOTHING, '')]);
  if (values.every(([, value]) => value === '')) return;
  const { firstName, lastName, managerEmail, ...listed } = Object.fromEntries(values) as Record<Column, string>;
  // Lists made for printing repeat their header on each page.
  if (!listed.email.includes('@') && isHeaderRow(cells)) return;
  rows.push({
    ...listed,
    row,
    name: listed.name || fullName(firstName, lastName),
    manager: managerEmail || listed.manager,
  });
}

function fullName(first: string, last: string): string {
  return FAMILY_NAME_FIRST.test(last + first) ? last + first : `${first} ${last}`.trim();
}
