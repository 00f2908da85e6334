import { expect, type Locator, type Page } from '@playwright/test';

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** The sentence on top of Form Detail. */
export function headline(page: Page): Locator {
  return page.getByRole('status', { name: 'Where the form is' });
}

/** A stop on the current round's timeline, such as `Step 1, Manager: Pending`. */
export function stop(page: Page, name: string): Locator {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem', { name });
}

/** Text on the screen that is on top. Those under it stay in the page. */
export function shown(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function untilLive(page: Page): Promise<void> {
  await expect(shown(page, 'Live')).toBeVisible();
}

export async function decideWithReason(page: Page, decision: 'Reject' | 'Return', reason: string): Promise<void> {
  await button(page, decision).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await button(page.getByRole('dialog'), decision).click();
}
