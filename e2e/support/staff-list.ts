import type { Page } from '@playwright/test';
import { button } from './filling';

/** From the Import staff screen. */
export async function chooseStaffList(page: Page, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a file|Choose again/).tap();
  await (await chooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
