// Makes shared lists, through the screens and through the API.
import { randomUUID } from 'node:crypto';
import type { SharedList } from '@form-approval/core';
import type { Page } from '@playwright/test';
import type { Person } from './company';
import { button, input, shown } from './filling';

/** From a screen with a New list button to the empty list. */
export async function createList(page: Page, name: string): Promise<void> {
  await button(page, 'New list').tap();
  await input(page.getByRole('dialog'), 'Name').fill(name);
  await button(page, 'Create').tap();
  await shown(page, 'This list is empty.').waitFor();
}

/** From an open list to the preview of the pasted rows. */
export async function pasteItems(page: Page, rows: string): Promise<void> {
  await button(page, 'Paste or import').tap();
  await input(page, 'Items').fill(rows);
  await button(page, 'Continue').tap();
  await shown(page, 'Check the items').waitFor();
}

/** Sample suppliers, each with its number as its `limit`. */
export function saveSuppliers({ api }: Person, count: number): Promise<SharedList> {
  const items = Array.from({ length: count }, (_, index) => ({
    name: `Sample supplier ${index + 1}`,
    columns: { limit: index + 1 },
  }));
  return api.call('PUT /lists/:id', { params: { id: randomUUID() }, body: { name: 'Suppliers', items } });
}
