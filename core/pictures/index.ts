import { textAt, type Bytes } from './bytes';
import { cleanHeif } from './heif';
import { cleanJpeg } from './jpeg';
import { cleanPng } from './png';
import { cleanTiff } from './tiff';
import { cleanWebp } from './webp';

const FORMATS = [
  { signature: /^\xff\xd8\xff/, clean: cleanJpeg },
  { signature: /^\x89PNG/, clean: cleanPng },
  { signature: /^RIFF[^]{4}WEBP/, clean: cleanWebp },
  { signature: /^[^]{4}ftyp(hei[cxms]|mif[12]|avif)/, clean: cleanHeif },
  { signature: /^(II\*\0|MM\0\*)/, clean: cleanTiff },
];

/**
 * A copy of a picture without the metadata that can say where it was taken. Its pixels, colours and orientation are
 * untouched. The content decides what is a picture, and any other file gives undefined.
 *
 * @throws RangeError for a picture so damaged that its metadata cannot be found.
 */
export function withoutPosition(file: Bytes): Bytes | undefined {
  const start = textAt(file, 0, 12);
  return FORMATS.find(({ signature }) => signature.test(start))?.clean(file);
}
