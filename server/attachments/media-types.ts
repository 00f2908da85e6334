export const OPAQUE_TYPE = 'application/octet-stream';

/** Pictures and PDFs only. SVG is left out, since it can carry scripts. */
const INLINE_TYPES = /^(image\/(jpeg|png|apng|gif|webp|avif|heic|heif|bmp|tiff)|application\/pdf)$/;
/** Plain text has no signature to find, so the uploader's word is taken for these, and for nothing else. */
const TRUSTED_CLAIMS = new Set(['text/plain', 'text/csv']);

export async function sniffType(path: string, claimedType: string): Promise<string> {
  const { fileTypeFromFile } = await import('file-type');
  const found = await fileTypeFromFile(path);
  return found?.mime ?? (TRUSTED_CLAIMS.has(claimedType) ? claimedType : OPAQUE_TYPE);
}

export function isShownInline(mime: string): boolean {
  return INLINE_TYPES.test(mime);
}
