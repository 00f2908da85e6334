import { countOf, LIMITS, type ListCell } from '@form-approval/core';
import type { ListSheet } from '@form-approval/core/api';
import { fileRefusal } from '../spreadsheets/file-refusal';
import { firstRowsOf, readCsv } from '../spreadsheets/read-csv';
import { readWorkbook, type WorkbookCell } from '../spreadsheets/read-workbook';
import type { SpreadsheetFile } from '../spreadsheets/receive-spreadsheet';
import { tidyCell } from '../spreadsheets/tidy-cell';

/** Where two split the rows equally well the first wins, since a comma may also be a decimal mark. */
const FILE_DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 50;
/** There is room for titles, headings and empty rows, and for the names, Active and empty columns. */
const MOST_ROWS = LIMITS.listItems + 1000;
const MOST_COLUMNS = LIMITS.listColumns + 10;

type Rows = Iterable<WorkbookCell[]> | AsyncIterable<WorkbookCell[]>;

/** The delimiter that splits the most rows alike. One that splits under half of them is part of the names. */
function delimiterOf(bytes: Buffer, candidates: string[]): string {
  const shares = candidates.map((delimiter) => {
    const rows = firstRowsOf(bytes, delimiter, SAMPLE_ROWS).filter((row) => row.some(Boolean));
    const alike = rows.map(({ length }) => (length > 1 ? rows.filter((row) => row.length === length).length : 0));
    return Math.max(0, ...alike) / Math.max(1, rows.length);
  });
  const best = Math.max(...shares);
  return (best >= 0.5 && candidates[shares.indexOf(best)]) || '\t';
}

function asListCell(cell: WorkbookCell): ListCell {
  // A spreadsheet shows 15 digits, and a formula's result may have noise after them.
  if (typeof cell === 'number') return Number(cell.toPrecision(15));
  return tidyCell(String(cell ?? '')).replace(/^(\d{4}-\d\d-\d\d)T00:00:00\.000Z$/, '$1');
}

async function sheetFrom(name: string, source: Rows): Promise<ListSheet> {
  const rows: ListCell[][] = [];
  let rowNumber = 0;
  for await (const sourceRow of source) {
    rowNumber += 1;
    const cells = sourceRow.map(asListCell);
    const row = cells.slice(0, cells.findLastIndex((cell) => cell !== '') + 1);
    if (row.length === 0) continue;
    const problem = problemWith(row, rowNumber);
    if (problem) throw fileRefusal(problem, rowNumber);
    // Empty rows keep their places, so that the app numbers the others as the spreadsheet does.
    while (rows.length < rowNumber - 1) rows.push([]);
    rows.push(row);
  }
  return { name, rows };
}

function problemWith(row: ListCell[], rowNumber: number): string | undefined {
  if (row.some((cell) => String(cell).includes('\ufffd'))) {
    return `Row ${rowNumber} is not Unicode text. Save the file as .xlsx or as CSV UTF-8.`;
  }
  if (rowNumber > MOST_ROWS) return `A list holds at most ${countOf(LIMITS.listItems, 'item')}.`;
  return row.length > MOST_COLUMNS ? `A list has at most ${LIMITS.listColumns} columns.` : undefined;
}

function withRows(sheets: ListSheet[]): { sheets: ListSheet[] } {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw fileRefusal('There are no rows in it.');
  return { sheets: filled };
}

export async function readFileSheets({ isWorkbook, bytes }: SpreadsheetFile): Promise<{ sheets: ListSheet[] }> {
  const sources = isWorkbook
    ? await readWorkbook(bytes)
    : [{ name: '', rows: readCsv(bytes, delimiterOf(bytes, FILE_DELIMITERS)) }];
  return withRows(await Promise.all(sources.map(({ name, rows }) => sheetFrom(name, rows))));
}

/** A spreadsheet copies with tabs, and on a phone one types semicolons. A comma is part of a name, as in "Lee, Ann". */
export async function readPastedSheet(text: string): Promise<{ sheets: ListSheet[] }> {
  return withRows([await sheetFrom('', readCsv(Buffer.from(text), text.includes('\t') ? '\t' : ';'))]);
}
