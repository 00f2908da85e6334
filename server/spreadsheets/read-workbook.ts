import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { Refusal } from '@form-approval/core';
import { Unzip, UnzipInflate } from 'fflate';
import { fileRefusal } from './file-refusal';

const MEGABYTE = 1024 ** 2;
const MAX_UNPACKED_MB = 64;
const UNPACK_CHUNK_BYTES = 4096;
const READER = { heapMb: 256, timeoutMs: 20_000, outputMb: 32 };

// The library holds a whole workbook in memory and pads every row to the widest, so one stray cell can cost gigabytes.
// In a process of its own, that ends only the reading.
const READER_SCRIPT = `
  require(process.argv[1])(process.stdin).then((sheets) =>
    process.stdout.write(JSON.stringify(sheets.map(({ sheet, data }) => ({ name: sheet, rows: data })))))`;

/** A date is ISO text. */
export type WorkbookCell = string | number | boolean | null;

interface Sheet {
  name: string;
  rows: WorkbookCell[][];
}

export function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  return readSheets(bytes).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw fileRefusal(
      'This workbook is damaged, or too large to read. Copy the list into a new workbook, or save it as CSV UTF-8.',
    );
  });
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  await refuseOversizedContent(bytes);
  const library = createRequire(import.meta.url).resolve('read-excel-file/node');
  const reading = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${READER.heapMb}`, '-e', READER_SCRIPT, library],
    {
      timeout: READER.timeoutMs,
      maxBuffer: READER.outputMb * MEGABYTE,
    },
  );
  // A reader that gives up early closes the pipe, and its exit code tells the rest.
  reading.child.stdin?.on('error', () => undefined).end(bytes);
  return JSON.parse((await reading).stdout) as Sheet[];
}

/** A workbook is a zip file, and can unpack to a thousand times its size. */
async function refuseOversizedContent(bytes: Buffer): Promise<void> {
  let unpackedBytes = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, data) => {
      if (error) throw error;
      unpackedBytes += data.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += UNPACK_CHUNK_BYTES) {
    archive.push(bytes.subarray(start, start + UNPACK_CHUNK_BYTES));
    if (unpackedBytes > MAX_UNPACKED_MB * MEGABYTE) {
      throw new Refusal(
        'too_large',
        `A workbook may unpack to at most ${MAX_UNPACKED_MB} MB. Remove other sheets and columns.`,
      );
    }
    await nextTurn();
  }
}
