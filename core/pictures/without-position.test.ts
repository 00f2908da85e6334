import { crc32, deflateSync } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { withoutPosition } from '.';

const PLACE = 'Secret-place';
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="25,1.98N" exif:GPSMapDatum="${PLACE}"/>
</rdf:RDF></x:xmpmeta>`;
const GPS = { GPSLatitudeRef: 'N', GPSLatitude: '25/1 1/1 5880/100', GPSMapDatum: PLACE };

/** A photo that was taken on its side, in wide colour, with a position in both EXIF and XMP. */
function photo(format, options = {}) {
  const pixels = Buffer.from(Array.from({ length: 64 * 48 * 3 }, (_, at) => (at * at) % 251));
  return sharp(pixels, { raw: { width: 64, height: 48, channels: 3 } })
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .withExifMerge({ IFD3: GPS })
    .withXmp(XMP)
    .toFormat(format, options)
    .toBuffer();
}
const clean = (file) => Buffer.from(withoutPosition(file)!);
const asShown = (file) => sharp(file).autoOrient().raw().toBuffer({ resolveWithObject: true });
const uint32 = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

describe.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
  ['webp', {}],
  // HEIC differs from it only in how the pixels are compressed.
  ['avif', { effort: 0 }],
  ['tiff', {}],
])('%s %o', (format, options) => {
  test('loses its position, and is shown exactly as before', async () => {
    const original = await photo(format, options);
    const cleaned = clean(original);

    expect(original.includes(PLACE)).toBe(true);
    expect(cleaned.includes(PLACE)).toBe(false);
    expect(String((await sharp(cleaned).metadata()).xmp)).not.toContain('GPS');
    expect(await asShown(cleaned)).toEqual(await asShown(original));
    expect((await asShown(cleaned)).info).toMatchObject({ width: 48, height: 64 });
  });

  test('cut short anywhere, is refused or has no position', async () => {
    const original = await photo(format, options);
    const keepsPosition = (length) => {
      try {
        return clean(original.subarray(0, length)).includes(PLACE);
      } catch (error) {
        return !(error instanceof RangeError);
      }
    };
    fc.assert(
      fc.property(fc.integer({ min: 12, max: original.length }), (length) => !keepsPosition(length)),
      { seed: 1 },
    );
  });
});

test.each(['jpeg', 'avif'])('the video of a %s motion photo goes, with its own position', async (format) => {
  const still = await photo(format);
  const video = Buffer.from(`mpvd©xyz+25.03+121.56/${PLACE}`);
  const cleaned = clean(Buffer.concat([still, uint32(video.length + 4), video]));

  expect(cleaned.includes(PLACE)).toBe(false);
  expect(await asShown(cleaned)).toEqual(await asShown(still));
});

test('a position in a PNG’s compressed text goes', async () => {
  const plain = clean(await photo('png'));
  const text = Buffer.concat([Buffer.from('zTXtRaw profile type exif\0\0'), deflateSync(PLACE)]);
  const chunk = [uint32(text.length - 4), text, uint32(crc32(text))];

  expect(clean(Buffer.concat([plain.subarray(0, -12), ...chunk, plain.subarray(-12)]))).toEqual(plain);
});

test('a raw photo’s GPS directory is emptied', () => {
  const page = '4d4d002a00000008' + '0001' + '88250004000000010000001a' + '00000000';
  const gps = '0001' + '00020005000000030000002c' + '00000000' + '0000001900000001'.repeat(3);

  expect(clean(Buffer.from(page + gps, 'hex')).toString('hex')).toBe(page + '0'.repeat(gps.length));
});

test('other files are left alone', () => {
  for (const text of ['', '%PDF-1.7', 'RIFF....WAVE', '....ftypmp42']) {
    expect(withoutPosition(Buffer.from(text))).toBeUndefined();
  }
});
