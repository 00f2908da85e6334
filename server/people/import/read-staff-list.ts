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

/** A blank cell and a missing column are both empty text. */
export interface StaffRow extends Record<Column, string> {
  row: number;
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
      'No header row was found. The file must be .xlsx or CSV UTF-8, with the columns "name" and "email".',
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
  if (repeated) throw fileRefusal(`Two columns could be "${repeated}". Rename or remove one of them.`, row);
  return {
    positions: COLUMNS.map((column) => [column, columns.indexOf(column)]),
    ignored: cells
      .filter((_heading, index) => !columns[index])
      .map(tidy)
      .filter(Boolean),
  };
}

function addRow(rows: StaffRow[], { positions }: Header, cells: string[], row: number): void {
  const values = positions.map(([column, position]) => [column, tidy(cells[position] ?? '')] as const);
  if (values.every(([, value]) => value === '')) return;
  const staffRow = { row, ...Object.fromEntries(values) } as StaffRow;
  // Lists made for printing repeat their header on each page.
  if (staffRow.email.includes('@') || !isHeaderRow(cells)) rows.push(staffRow);
}

function tidy(cell: string): string {
  return storableText(cell).normalize().replaceAll('\u200b', '').replace(/\s+/g, ' ').trim();
}
