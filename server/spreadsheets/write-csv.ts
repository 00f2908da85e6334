import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import { plainCell, type Cell } from './cell';

/** Text that a spreadsheet would take for a number or a date, and so change: account numbers, codes, "3-4". */
const LOOKS_NUMERIC = /^[\s(]*\d[\d\s.,:/%)eE+-]*$/;

/** A leading apostrophe is how a spreadsheet is told that a cell is text. The writer adds one before formulas. */
function csvValue(cell: Cell): string | number {
  return typeof cell === 'string' && LOOKS_NUMERIC.test(cell) ? `'${cell}` : plainCell(cell);
}

export function writeCsv(headings: Cell[], rows: AsyncIterable<Cell[]>): Readable {
  async function* values(): AsyncGenerator<(string | number)[]> {
    yield headings.map(csvValue);
    for await (const row of rows) yield row.map(csvValue);
  }

  // Without the byte-order mark, Excel reads the file in the system's code page.
  const writer = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\n\r;\t]/,
  });
  // A failure destroys the writer, which the reply then reports.
  return pipeline(Readable.from(values()), writer, () => undefined);
}
