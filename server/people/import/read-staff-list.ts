import { extname } from 'node:path';
import { countOf, LIMITS } from '@form-approval/core';
import { storableText } from '../../http';
import { columnHeaded, COLUMNS, isHeaderRow, type Column } from './columns';
import { fileRefusal } from './problems';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';

/** A spreadsheet has no more. */
const MAX_SHEET_ROWS = 1024 ** 2;
const UNREAD_FORMATS = ['.xls', '.ods', '.numbers', '.pdf'];
/** What people write in a cell to say that it is empty. */
const NOTHING = /^(?:[-–—]+|n\/a|none)$/i;
const FAMILY_NAME_FIRST = /^[\p{Script=Han}\p{Script=Hangul}]+$/u;

/** A blank cell and a missing column are both empty text. */
export interface StaffRow extends Record<'name' | 'email' | 'department' | 'roles' | 'phone', string> {
  row: number;
  /** An address or a name. */
  manager: string;
}

export interface StaffList {
  rows: StaffRow[];
  ignoredColumns: string[];
}

export async function readStaffList(fileName: string, bytes: Buffer): Promise<StaffList> {
  const extension = extname(fileName).toLowerCase();
  if (UNREAD_FORMATS.includes(extension))
    throw fileRefusal(`A ${extension} file cannot be read. Save it as .xlsx or as CSV UTF-8.`);

  let header: Header | undefined;
  let row = 0;
  const rows: StaffRow[] = [];
  for await (const cells of extension === '.xlsx' ? readXlsx(bytes) : readCsv(bytes)) {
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
  const columns = cells.map(columnHeaded);
  const repeated = COLUMNS.find((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (repeated) {
    const [first, second] = cells.filter((_heading, index) => columns[index] === repeated).map(tidy);
    throw fileRefusal(`Two columns, "${first}" and "${second}", hold the same thing. Rename or remove one.`, row);
  }
  return {
    positions: COLUMNS.map((column) => [column, columns.indexOf(column)]),
    ignored: cells
      .filter((_heading, index) => !columns[index])
      .map(tidy)
      .filter(Boolean),
  };
}

function addRow(rows: StaffRow[], { positions }: Header, cells: string[], row: number): void {
  const values = positions.map(([column, position]) => [column, tidy(cells[position] ?? '').replace(NOTHING, '')]);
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

function tidy(cell: string): string {
  return storableText(cell).normalize().replaceAll('\u200b', '').replace(/\s+/g, ' ').trim();
}
