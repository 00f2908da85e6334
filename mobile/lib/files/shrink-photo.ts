import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Enough to read the small print of a receipt, at a few hundred kilobytes. */
const LONG_SIDE = 1600;
const QUALITY = 0.8;

/** The address of a JPEG of at most 1,600 pixels on its long side, or undefined if the photo is such a one already. */
export async function shrinkPhoto(uri: string, mime: string): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const images = [original];
  try {
    const { width, height } = original;
    const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
    if (scale === 1 && mime === 'image/jpeg') return undefined;
    const small = await context
      .resize({ width: Math.round(width * scale), height: Math.round(height * scale) })
      .renderAsync();
    images.push(small);
    return (await small.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } finally {
    // A decoded photo takes tens of megabytes, too much to leave to the garbage collector.
    for (const held of [context, ...images]) held.release();
  }
}
