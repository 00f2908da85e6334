/** Enough to read the small print of a receipt, at a few hundred kilobytes. */
const LONG_SIDE = 1600;
/** A long receipt's print runs across its short side, so that side is never shrunk below this. */
const SHORT_SIDE = 1200;
export const JPEG_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

/** The size at which to save a photo as a JPEG, or undefined if it is a small JPEG already. */
export function shrunkSize({ width, height }: Size, mime: string): Size | undefined {
  const scale = Math.min(1, Math.max(LONG_SIDE / Math.max(width, height), SHORT_SIDE / Math.min(width, height)));
  if (scale === 1 && mime === 'image/jpeg') return undefined;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
