// Works the Template Builder as an admin does.
import { expect, type Locator, type Page } from '@playwright/test';
import { button, input, shown } from './filling';

export const openPart = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name, exact: true }).tap();

/** The fields, columns or steps that are listed. */
export const rows = (page: Page): Locator => page.getByRole('listitem').filter({ visible: true });

export async function choose(page: Page | Locator, label: string, option: string): Promise<void> {
  await input(page, label).selectOption({ label: option });
}

/** On a table's screen it adds a column. */
export async function addField(page: Page, label: string, type = 'Text'): Promise<void> {
  await button(page, /^Add (field|column)$/).tap();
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

/** From the list of templates to a new one's empty list of fields. */
export async function startTemplate(page: Page, name: string): Promise<void> {
  await button(page, 'Start blank').tap();
  await input(page, 'Name').fill(name);
  await openPart(page, 'Fields');
}

/** These are of no use without settings, so the Builder opens them at once. */
const OPENED_TYPES = ['One choice', 'Several choices', 'Table', 'Note'];

/** Adds a field or a column, and runs `setUp` on its own screen. */
export async function buildField(page: Page, label: string, type: string, setUp: () => Promise<void>): Promise<void> {
  await addField(page, label, type);
  if (!OPENED_TYPES.includes(type)) await rows(page).getByText(label, { exact: true }).tap();
  await expect(button(page, `Remove ${label}`)).toBeVisible();
  await setUp();
  await button(page, 'Done').tap();
  await expect(button(page, `Remove ${label}`)).toHaveCount(0);
}

export function addChoice(page: Page, label: string, ...options: string[]): Promise<void> {
  return buildField(page, label, 'One choice', () => input(page, 'Options').fill(options.join('\n')));
}

export function addFormula(page: Page, label: string, type: 'Number' | 'Money', formula: string): Promise<void> {
  return buildField(page, label, type, async () => {
    await choose(page, 'Calculation', 'A formula…');
    await input(page, 'Formula').fill(formula);
    await expect(shown(page, /^Sample result: /)).toBeVisible();
  });
}
