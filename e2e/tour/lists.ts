// Shared lists: keeping them, and choosing from them.
import { button, shown, startForm } from '../support/filling';
import { publishTemplate } from '../support/forms';
import { createList, pasteItems, saveSuppliers } from '../support/lists';
import type { Stop } from './harness';

const RATES =
  'Rates for 2027\nName\tRate\tActive\nCar\t0.45\nMotorcycle or scooter of more than 125 cc\t0.24\nHorse\t0.10\tno';

export const listsStops: Stop[] = [
  { name: 'Shared lists', who: 'long admin', path: '/admin/lists' },
  { name: 'An empty list', steps: (page) => createList(page, 'Mileage rates') },
  { name: 'Pasting items', steps: (page) => button(page, 'Paste or import').tap() },
  {
    name: 'Checking pasted items',
    async steps(page) {
      await button(page, 'Close').last().tap();
      await pasteItems(page, RATES);
    },
  },
  {
    name: 'A list with items',
    async steps(page) {
      await button(page, 'Import').tap();
      await shown(page, '3 items').first().waitFor();
    },
  },
  { name: 'Editing an item', steps: (page) => button(page, /^Car/).tap() },
  {
    name: 'Searching a long list',
    who: 'long employee',
    async path({ long }) {
      const { id: listId } = await saveSuppliers(long.admin, 200);
      const fields = [{ key: 'supplier', label: 'Supplier', type: 'select', listId } as const];
      await publishTemplate(long.admin, { name: 'Supplier order', fields });
      return '/new';
    },
    async steps(page) {
      await startForm(page, 'Supplier order');
      await button(page, 'Supplier: Choose').tap();
      await page.getByRole('searchbox', { name: 'Search options' }).fill('19');
    },
  },
];
