import { onSessionEnd } from '@/stores/session';

import type { SharedFile } from './share-file';

const TIME_TO_START_DOWNLOAD_MS = 60_000;
const PDF = 'application/pdf';

export async function shareFile({ name, mime, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await content], { type: mime }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_DOWNLOAD_MS);
}

async function showPdf(tab: Window, { name, content }: SharedFile): Promise<void> {
  tab.opener = null;
  tab.document.body.textContent = `Opening ${name}…`;
  const address = URL.createObjectURL(new File([await content], name, { type: PDF }));
  // The viewer reads the address again to save or print the file.
  const stop = onSessionEnd(() => {
    URL.revokeObjectURL(address);
    stop();
  });
  tab.location.replace(address);
}

/**
 * A PDF opens in the browser's viewer, if it has one. Anything else is downloaded: a blob shares the app's origin, so
 * one that opened as a page could reach the token.
 */
export async function openFile(file: SharedFile): Promise<void> {
  // Safari allows a new tab only during the tap, so it is opened before the content has arrived.
  const tab = file.mime === PDF && navigator.pdfViewerEnabled && window.open();
  if (!tab) return shareFile(file);
  try {
    await showPdf(tab, file);
  } catch (error) {
    tab.close();
    throw error;
  }
}
