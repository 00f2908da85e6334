// Works the Template Builder as an admin does.
import { expect, type Locator, type Page } from '@playwright/test';
import { button, input, shown } from './filling';

export const openPart = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name, exact: true }).tap();

/** The fields, columns or steps that are listed. */
export const rows = (page: Page): Locator => page.getByRole('listitem').filter({ visible: true });

export async function choose(page: Page | Locator, label: string, option: string): Promise<void> {
  await input(page, label).selectOption({ label: option });
}

export async function addField(page: Page, label: string, type = 'Text'): Promise<void> {
  await button(page, 'Add field').tap();
  const dialog = page.getByRole('dialog');
  await input(dialog, 'Label').fill(label);
  await choose(dialog, 'Type', type);
  await button(dialog, 'Add').tap();
}

export const openMoreSettings = (page: Page): Promise<void> => button(page, /^More settings/).tap();

export const turnOn = (page: Page, name: string): Promise<void> => page.getByRole('switch', { name }).tap();

export async function publish(page: Page, version: number): Promise<void> {
  await button(page, 'Publish').tap();
  await expect(shown(page, `Version ${version} is published.`)).toBeVisible();
}
