import type { Attachment } from '@form-approval/core/api';

export interface FileInfo extends Pick<Attachment, 'fileName' | 'mime' | 'sizeBytes'> {
  /** In hex. By this the server knows a receipt that was already claimed, before it is uploaded. */
  sha256?: string;
}

export function filesById(attachments: readonly Attachment[]): Record<string, FileInfo> {
  return Object.fromEntries(
    attachments.map(({ id, fileName, mime, sizeBytes }) => [id, { fileName, mime, sizeBytes }]),
  );
}

/** The pictures that every platform can draw. SVG is not one: it can carry scripts. */
export function isPicture({ mime }: Pick<FileInfo, 'mime'>): boolean {
  return /^image\/(jpeg|png|gif|webp|avif)$/.test(mime);
}

export function formatSize(bytes: number): string {
  return bytes < 1024 ** 2 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 1024 ** 2).toFixed(1)} MB`;
}
