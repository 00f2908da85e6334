import { bytesOf, concat, textAt, uint32, viewOf, type Bytes } from './bytes';
import { orientationOnly } from './tiff';

const FILE_HEADER_BYTES = 12;
/** A chunk's name and length. */
const HEADER_BYTES = 8;
const DRAWING_CHUNKS = ['VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP'];
const HAS_XMP = 0x04;

function chunkOf(name: string, content: Bytes): Bytes {
  return concat([bytesOf(name), uint32(content.length, true), content]);
}

export function cleanWebp(webp: Bytes): Bytes {
  const parts = [bytesOf('WEBP')];
  for (let at = FILE_HEADER_BYTES; at + HEADER_BYTES <= webp.length;) {
    const [name, length] = [textAt(webp, at, 4), viewOf(webp).getUint32(at + 4, true)];
    const chunk = webp.subarray(at, at + HEADER_BYTES + length + (length % 2));
    if (DRAWING_CHUNKS.includes(name)) parts.push(chunk);
    if (name === 'VP8X') parts.push(chunk.map((byte, index) => (index === HEADER_BYTES ? byte & ~HAS_XMP : byte)));
    if (name === 'EXIF') parts.push(chunkOf(name, orientationOnly(chunk.subarray(HEADER_BYTES))));
    at += chunk.length;
  }
  return chunkOf('RIFF', concat(parts));
}
