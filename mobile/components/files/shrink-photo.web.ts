import { JPEG_QUALITY, shrunkSize } from './photo-size';

/** On the web, expo-image-manipulator resamples in JavaScript, which freezes the page. The browser does it natively. */
export async function shrinkPhoto(uri: string, mime: string): Promise<string | undefined> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    const size = shrunkSize(original, mime);
    if (!size) return undefined;
    const canvas = new OffscreenCanvas(size.width, size.height);
    const pen = canvas.getContext('2d');
    if (!pen) return undefined;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(original, 0, 0, size.width, size.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
  } finally {
    original.close();
  }
}
