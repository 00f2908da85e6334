import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { fileRefusal } from './file-refusal';

const CHUNK_BYTES = 8 * 1024;
const HEAD_BYTES = 64 * 1024;

const OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The first rows as one delimiter splits them, by which a caller finds the right one. */
export function firstRowsOf(bytes: Buffer, delimiter: string, count: number): string[][] {
  const head = bytes.subarray(0, HEAD_BYTES);
  return parseAtOnce(head, { ...OPTIONS, delimiter, to: count, skip_records_with_error: true });
}

/** Every row, empty ones too. It reads a little at a time, so that other calls go on. */
export async function* readCsv(bytes: Buffer, delimiter: string): AsyncGenerator<string[]> {
  const parser = parse({ ...OPTIONS, delimiter, max_record_size: HEAD_BYTES });
  try {
    yield* Readable.from(chunksOf(bytes)).pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = parser.info.records + 1;
    throw fileRefusal(`Row ${row} cannot be read. Look for a quotation mark that is not closed.`, row);
  }
}

async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await nextTurn();
  }
}
