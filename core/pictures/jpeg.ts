import { bytesOf, concat, textAt, viewOf, type Bytes } from './bytes';
import { EXIF_PREFIX, orientationOnly } from './tiff';

const [END_OF_IMAGE, APP0, APP1] = [0xd9, 0xe0, 0xe1];
/** The application segments that say how to draw the picture: its density, colour profile and colour model. */
const DRAWING_HINTS = /^(JFIF\0|ICC_PROFILE\0|Adobe)/;

/** The place of the next marker. Within the pixels, 0xff is followed by 0 or by a restart code, and starts none. */
function nextMarker(jpeg: Bytes, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at !== -1; at = jpeg.indexOf(0xff, at + 1)) {
    const code = jpeg[at + 1] ?? 0;
    if (code >= 0xc0 && code !== 0xff && (code < 0xd0 || code >= END_OF_IMAGE)) return at;
  }
  return jpeg.length;
}

function cleanSegment(segment: Bytes): Bytes[] {
  const [code = 0, label] = [segment[1], textAt(segment, 4, 12)];
  if (code < APP0 || DRAWING_HINTS.test(label)) return [segment];
  if (code !== APP1 || !label.startsWith(EXIF_PREFIX)) return [];
  const exif = concat([bytesOf(EXIF_PREFIX), orientationOnly(segment.subarray(4))]);
  return [Uint8Array.of(0xff, APP1, 0, exif.length + 2), exif];
}

/** What follows the picture goes too, since a motion photo's video has a position of its own. */
export function cleanJpeg(jpeg: Bytes): Bytes {
  const parts: Bytes[] = [];
  let from = 0;
  let marker = nextMarker(jpeg, from);
  while (marker + 4 <= jpeg.length && jpeg[marker + 1] !== END_OF_IMAGE) {
    const end = marker + 2 + viewOf(jpeg).getUint16(marker + 2);
    parts.push(jpeg.subarray(from, marker), ...cleanSegment(jpeg.subarray(marker, end)));
    from = end;
    marker = nextMarker(jpeg, from);
  }
  return concat([...parts, jpeg.subarray(from, marker + 2)]);
}
