import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, shrunkSize } from './photo-size';

/** The address of a smaller copy of the photo, or undefined if it needs none. */
export async function shrinkPhoto(uri: string, mime: string): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const size = shrunkSize(original, mime);
    if (!size) return undefined;
    const small = await context.resize(size).renderAsync();
    held.push(small);
    return (await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded photo takes tens of megabytes, too much to leave to the garbage collector.
    for (const one of held) one.release();
  }
}
