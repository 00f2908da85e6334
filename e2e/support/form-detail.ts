import { expect, type Locator, type Page } from '@playwright/test';
import { button, shown } from './filling';

/** The sentence on top of Form Detail. */
export function headline(page: Page): Locator {
  return page.getByRole('status', { name: 'Where the form is' });
}

/** A stop on the current round's timeline, such as `Step 1, Manager: Pending`. */
export function stop(page: Page, name: string): Locator {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem', { name });
}

export async function untilLive(page: Page): Promise<void> {
  await expect(shown(page, /^Live$/)).toBeVisible();
}

export async function decideWithReason(page: Page, decision: 'Reject' | 'Return', reason: string): Promise<void> {
  await button(page, decision).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await button(page.getByRole('dialog'), decision).click();
}
