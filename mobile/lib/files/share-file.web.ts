import type { SharedFile } from './share-file';

const TIME_TO_START_DOWNLOAD_MS = 60_000;

export async function shareFile({ name, mime, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mime }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_DOWNLOAD_MS);
}

/** A browser opens what it has downloaded in a viewer of its own, away from the app's origin and its token. */
export function openFile(file: SharedFile): Promise<void> {
  return shareFile(file);
}
