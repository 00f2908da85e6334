import crc32 from 'crc-32';
import { bytesOf, concat, textAt, uint32, viewOf, type Bytes } from './bytes';
import { orientationOnly } from './tiff';

const SIGNATURE_BYTES = 8;
/** A chunk's length, name and checksum. */
const FRAME_BYTES = 12;
/** The essential chunks, which start with a capital, and those for transparency, colour, density and animation. */
const DRAWING_CHUNKS = /^([A-Z]...|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|mDCV|cLLI|sBIT|bKGD|pHYs|acTL|fcTL|fdAT)$/;

function exifChunk(exif: Bytes): Bytes {
  const named = concat([bytesOf('eXIf'), exif]);
  return concat([uint32(exif.length), named, uint32(crc32.buf(named))]);
}

export function cleanPng(png: Bytes): Bytes {
  const parts = [png.subarray(0, SIGNATURE_BYTES)];
  for (let at = SIGNATURE_BYTES, name = ''; name !== 'IEND' && at + FRAME_BYTES <= png.length;) {
    const chunk = png.subarray(at, at + FRAME_BYTES + viewOf(png).getUint32(at));
    name = textAt(chunk, 4, 4);
    if (DRAWING_CHUNKS.test(name)) parts.push(chunk);
    if (name === 'eXIf') parts.push(exifChunk(orientationOnly(chunk.subarray(8))));
    at += chunk.length;
  }
  return concat(parts);
}
