import { Readable } from 'node:stream';
import { Zip, ZipDeflate } from 'fflate';
import type { Cell } from './cell';
import { otherParts, rowXml, SHEET_END, sheetPath, sheetStart } from './workbook-xml';

/** The most rows that a spreadsheet opens in one sheet. */
const SHEET_ROWS = 1_048_576;
/** In any script, this many stay within the 4 GB that one file of a zip holds. */
const SHEET_CHARACTERS = 1_000_000_000;
const CHUNK_CHARACTERS = 64_000;

function addFile(zip: Zip, path: string): ZipDeflate {
  const file = new ZipDeflate(path, { level: 1 });
  zip.add(file);
  return file;
}

class Sheet {
  rows = 1;
  characters = 0;
  readonly #file: ZipDeflate;
  #unwritten: string;

  constructor(file: ZipDeflate, headings: Cell[]) {
    this.#file = file;
    this.#unwritten = sheetStart(headings);
  }

  add(cells: Cell[]): void {
    this.#unwritten += rowXml(cells, ++this.rows);
    if (this.#unwritten.length < CHUNK_CHARACTERS) return;
    this.characters += this.#unwritten.length;
    this.#file.push(Buffer.from(this.#unwritten));
    this.#unwritten = '';
  }

  end(): void {
    this.#file.push(Buffer.from(this.#unwritten + SHEET_END), true);
  }
}

/**
 * Rows that one sheet cannot hold go on in another, under the same headings. They are zipped only as fast as the
 * client takes them, so a workbook of any length needs the same memory.
 */
export function writeWorkbook(headings: Cell[], rows: AsyncIterable<Cell[]>, sheetRows = SHEET_ROWS): Readable {
  async function* chunks(): AsyncGenerator<Uint8Array> {
    const zipped: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      zipped.push(chunk);
    });
    let sheetCount = 0;
    const addSheet = (): Sheet => new Sheet(addFile(zip, sheetPath(++sheetCount)), headings);

    let sheet = addSheet();
    for await (const cells of rows) {
      if (sheet.rows === sheetRows || sheet.characters > SHEET_CHARACTERS) {
        sheet.end();
        sheet = addSheet();
      }
      sheet.add(cells);
      if (zipped.length > 0) yield Buffer.concat(zipped.splice(0));
    }
    sheet.end();
    for (const [path, xml] of otherParts(sheetCount)) addFile(zip, path).push(Buffer.from(xml), true);
    zip.end();
    yield Buffer.concat(zipped);
  }

  return Readable.from(chunks(), { objectMode: false });
}
