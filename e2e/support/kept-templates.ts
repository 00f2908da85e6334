import { expect, type Page } from '@playwright/test';
import type { TemplateSketch } from './forms';

/** A template with `lists` choices of 500 options. Each adds about 25,000 characters. */
export function withLongLists(name: string, lists = 1): TemplateSketch {
  const options = Array.from({ length: 500 }, (_, index) => `Sample cost centre ${index} of the form ${name}`);
  const list = (index: number): NonNullable<TemplateSketch['fields']>[number] => ({
    key: `centre${index}`,
    label: `Cost centre ${index + 1}`,
    type: 'select',
    options,
  });
  return { name, fields: Array.from({ length: lists }, (_, index) => list(index)) };
}

/** A string, because the page lacks the helpers that tsx compiles in. Opening a database too early would create it. */
const readingOf = (
  name: string,
): string => `indexedDB.databases().then((all) => all.length === 0 ? '' : new Promise((resolve) => {
  indexedDB.open('keyval-store').onsuccess = ({ target: { result: database } }) => {
    const read = database.transaction('keyval').objectStore('keyval').get('kept/${name}');
    read.onsuccess = () => resolve(read.result ?? '');
    database.close();
  };
}))`;

/** The names of the templates that the device keeps for offline use. */
export async function keptTemplateNames(page: Page): Promise<string[]> {
  const stored = JSON.parse((await page.evaluate<string>(readingOf('templates'))) || '{}') as {
    templates?: { name: string }[];
  };
  return stored.templates?.map(({ name }) => name) ?? [];
}

export async function untilTemplatesKept(page: Page, ...names: string[]): Promise<void> {
  await expect.poll(() => keptTemplateNames(page)).toEqual(expect.arrayContaining(names));
}

export async function untilListKept(page: Page, id: string): Promise<void> {
  await expect.poll(() => page.evaluate<string>(readingOf(`list-${id}`))).not.toBe('');
}
