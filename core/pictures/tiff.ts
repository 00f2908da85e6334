// TIFF is the format of scans and raw photos, and also of the EXIF block inside other pictures.
import { bytesOf, textAt, viewOf, type Bytes } from './bytes';

const ORIENTATION = 0x0112;
const GPS_DIRECTORY = 0x8825;
/** XMP, IPTC and Photoshop's notes. */
const DESCRIPTIONS = [0x02bc, 0x83bb, 0x8649];
const ENTRY_BYTES = 12;
/** The size of one value, by the number of its type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

interface Entry {
  tag: number;
  value: Bytes;
}

interface Directory {
  bytes: Bytes;
  entries: Entry[];
}

const isLittleEndian = (tiff: Bytes): boolean => textAt(tiff, 0, 2) === 'II';

/** Reads the directory whose place is given by the first four bytes of `pointer`. */
function readDirectory(tiff: Bytes, pointer: Bytes): Directory {
  const [view, little] = [viewOf(tiff), isLittleEndian(tiff)];
  const start = viewOf(pointer).getUint32(0, little);
  const entries = Array.from({ length: view.getUint16(start, little) }, (_, index) => {
    const at = start + 2 + index * ENTRY_BYTES;
    const length = (VALUE_BYTES[view.getUint16(at + 2, little)] ?? 0) * view.getUint32(at + 4, little);
    const valueAt = length > 4 ? view.getUint32(at + 8, little) : at + 8;
    return { tag: view.getUint16(at, little), value: tiff.subarray(valueAt, valueAt + length) };
  });
  return { entries, bytes: tiff.subarray(start, start + 2 + entries.length * ENTRY_BYTES + 4) };
}

function orientationIn(tiff: Bytes): number {
  try {
    const entry = readDirectory(tiff, tiff.subarray(4)).entries.find(({ tag }) => tag === ORIENTATION);
    return entry ? viewOf(entry.value).getUint16(0, isLittleEndian(tiff)) : 1;
  } catch {
    // Viewers show a picture with a damaged block upright.
    return 1;
  }
}

export const EXIF_PREFIX = 'Exif\0\0';

/** A new EXIF block that says only which way up the picture is. */
export function orientationOnly(exif: Bytes): Bytes {
  const tiff = textAt(exif, 0, EXIF_PREFIX.length) === EXIF_PREFIX ? exif.subarray(EXIF_PREFIX.length) : exif;
  const header = [...bytesOf('MM\0*'), 0, 0, 0, 8];
  const entry = [ORIENTATION >> 8, ORIENTATION & 0xff, 0, 3, 0, 0, 0, 1, 0, orientationIn(tiff), 0, 0];
  return Uint8Array.from([...header, 0, 1, ...entry, 0, 0, 0, 0]);
}

/** The parts of a TIFF file point at each other, so what must go is blanked where it lies, on every page. */
export function cleanTiff(original: Bytes): Bytes {
  const tiff = new Uint8Array(original);
  // A pointer of 0 ends the pages, and so does one that leads round in a circle.
  const followed = new Set([0]);
  for (let pointer = tiff.subarray(4); !followed.has(viewOf(pointer).getUint32(0));) {
    followed.add(viewOf(pointer).getUint32(0));
    const page = readDirectory(tiff, pointer);
    for (const { tag, value } of page.entries) {
      if (DESCRIPTIONS.includes(tag)) value.fill(0);
      if (tag === GPS_DIRECTORY && value.some(Boolean)) blankDirectory(readDirectory(tiff, value));
    }
    pointer = page.bytes.subarray(-4);
  }
  return tiff;
}

function blankDirectory({ bytes, entries }: Directory): void {
  for (const { value } of entries) value.fill(0);
  bytes.fill(0);
}
