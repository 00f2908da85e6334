import { printAsync } from 'expo-print';

import { toDocument, type Html } from './html';

/** iOS takes its margins here, in points. Android takes them from the page's `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Opens the system's print dialog, which can also save a PDF. */
export async function printHtml(title: string, body: Html): Promise<void> {
  try {
    await printAsync({ html: toDocument(title, body), margins: MARGINS });
  } catch (error) {
    // iOS reports a dialog closed without printing as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
