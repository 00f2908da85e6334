// HEIC and AVIF files are nested boxes (ISO 14496-12). The `meta` box lists items, such as the picture and its EXIF
// block, and says where in the file each one lies.
import { bytesOf, concat, textAt, uint32, viewOf, type Bytes } from './bytes';
import { orientationOnly } from './tiff';

/** A motion photo's video, Samsung's notes, and extensions such as XMP and content credentials. */
const SIDE_BOXES = ['mpvd', 'sefd', 'uuid'];
const EMPTY_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/"/>';
const SPACE = 0x20;

interface Box {
  type: string;
  header: Bytes;
  content: Bytes;
}

/** Gives a function that reads the next big-endian number of so many bytes. */
function numbersIn(bytes: Bytes): (length: number) => number {
  const view = viewOf(bytes);
  let at = 0;
  return (length) => {
    let value = 0;
    for (const end = at + length; at < end; at++) value = value * 256 + view.getUint8(at);
    return value;
  };
}

function boxesIn(bytes: Bytes): Box[] {
  const boxes: Box[] = [];
  for (let rest = bytes; rest.length >= 8;) {
    // A length of 1 means that a longer number follows the type, and 0 that the box runs to the end.
    const stated = viewOf(rest).getUint32(0);
    const header = rest.subarray(0, stated === 1 ? 16 : 8);
    const length = stated === 1 ? numbersIn(header.subarray(8))(8) : stated || rest.length;
    if (length < header.length) throw new RangeError('A box is shorter than its header.');
    boxes.push({ type: textAt(header, 4, 4), header, content: rest.subarray(header.length, length) });
    rest = rest.subarray(length);
  }
  return boxes;
}

function contentOf(boxes: readonly Box[], type: string): Bytes {
  const box = boxes.find((one) => one.type === type);
  if (!box) throw new RangeError(`The ${type} box is missing.`);
  return box.content;
}

function itemTypesById(meta: readonly Box[]): Map<number, string> {
  const list = contentOf(meta, 'iinf');
  return new Map(
    boxesIn(list.subarray(list[0] === 0 ? 6 : 8)).map(({ content }) => {
      const idBytes = content[0] === 3 ? 4 : 2;
      return [numbersIn(content.subarray(4))(idBytes), textAt(content, 4 + idBytes + 2, 4)];
    }),
  );
}

/** An item may lie in several pieces. */
function itemPiecesById(file: Bytes, meta: readonly Box[]): Map<number, Bytes[]> {
  const read = numbersIn(contentOf(meta, 'iloc'));
  const version = read(4) >>> 24;
  const widths = read(2);
  const [offsetBytes, lengthBytes, baseBytes] = [widths >> 12, (widths >> 8) & 15, (widths >> 4) & 15];
  const [indexBytes, idBytes] = [version > 0 ? widths & 15 : 0, version < 2 ? 2 : 4];
  const items = new Map<number, Bytes[]>();
  for (let left = read(idBytes); left > 0; left--) {
    const id = read(idBytes);
    const source = version > 0 && read(2) === 1 ? contentOf(meta, 'idat') : file;
    // The number of the file that holds the item, which for a photo is always this one.
    read(2);
    const base = read(baseBytes);
    const pieces = Array.from({ length: read(2) }, () => {
      read(indexBytes);
      const start = base + read(offsetBytes);
      return source.subarray(start, start + (read(lengthBytes) || source.length));
    });
    items.set(id, pieces);
  }
  return items;
}

function overwrite(pieces: readonly Bytes[], content: Bytes, padding: number): void {
  let at = 0;
  for (const piece of pieces) piece.fill(padding).set(content.subarray(at, (at += piece.length)));
}

/** Items are found by their place in the file, so what must go is overwritten where it lies. */
export function cleanHeif(original: Bytes): Bytes {
  const file = new Uint8Array(original);
  const boxes = boxesIn(file);
  const meta = boxesIn(contentOf(boxes, 'meta').subarray(4));
  const types = itemTypesById(meta);
  for (const [id, pieces] of itemPiecesById(file, meta)) {
    if (types.get(id) === 'mime') overwrite(pieces, bytesOf(EMPTY_XMP), SPACE);
    if (types.get(id) !== 'Exif') continue;
    // The item starts with the distance to its EXIF block.
    const item = concat(pieces);
    overwrite(pieces, concat([uint32(0), orientationOnly(item.subarray(4 + viewOf(item).getUint32(0)))]), 0);
  }
  for (const { header, content } of boxes.filter(({ type }) => SIDE_BOXES.includes(type))) {
    header.set(bytesOf('free'), 4);
    content.fill(0);
  }
  return file;
}
