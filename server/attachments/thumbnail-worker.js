// The process that draws thumbnails. It is JavaScript so that Node runs it as it is, from the source or from the build.
import { constants, getPriority, setPriority } from 'node:os';
import process from 'node:process';
import { Buffer } from 'node:buffer';
import sharp from 'sharp';

/** A tile is about 120 points wide, and a phone has three pixels to a point. */
const SIDE = 360;
const SECONDS_A_PICTURE = 10;
/** Most JPEG and PNG pictures are read a few lines at a time. Any other is held in memory whole. */
const MOST_PIXELS = { streamed: 64e6, whole: 16e6, aSide: 20_000 };

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
sharp.cache(false);
sharp.concurrency(1);
// The decoder goes by a file's content, and would otherwise read SVG and rarer formats too.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Nsgif', 'Webp', 'Heif', 'Uhdr'].map((name) => `VipsForeignLoad${name}`) });

/** @type {(path: string) => Promise<Buffer>} */
async function draw(path) {
  // Many scanners write files with small flaws, which every viewer overlooks.
  const picture = sharp(path, { failOn: 'error', autoOrient: true });
  const { format, width, height, isProgressive } = await picture.metadata();
  const isStreamed = (format === 'jpeg' || format === 'png') && !isProgressive;
  if (width * height > MOST_PIXELS[isStreamed ? 'streamed' : 'whole'] || Math.max(width, height) > MOST_PIXELS.aSide) {
    throw new RangeError('The picture is too large.');
  }
  return picture
    .resize(SIDE, SIDE, { withoutEnlargement: true })
    .webp({ quality: 65, effort: 1 })
    .timeout({ seconds: SECONDS_A_PICTURE })
    .toBuffer();
}

/** Running out of time may be the busy machine's fault, and not the picture's. @type {(error: Error) => Buffer | undefined} */
const contentAfter = (error) => (error.message.includes('timeout') ? undefined : Buffer.alloc(0));

process.on('message', async (/** @type {string} */ path) => {
  /** @type {import('./thumbnail-process').ThumbnailReply} */
  const reply = { path, content: await draw(path).catch(contentAfter) };
  if (process.connected) process.send?.(reply);
});
