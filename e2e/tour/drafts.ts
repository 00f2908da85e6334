// Drafts that meet another device, a slow position or a sign-out.
import { button, input, shown } from '../support/filling';
import { publishTemplate, PURCHASE, saveDraft } from '../support/forms';
import type { Stop } from './harness';

export const draftsStops: Stop[] = [
  {
    name: 'Two versions of a draft',
    who: 'long employee',
    options: {
      permissions: ['geolocation'],
      prepare: (page) => page.addInitScript('navigator.geolocation.getCurrentPosition = () => undefined'),
    },
    async path({ long }) {
      const fields = [...PURCHASE.fields, { key: 'place', label: 'Place', type: 'location' as const }];
      const template = await publishTemplate(long.admin, { name: 'Site purchase', fields });
      return `/fill/${(await saveDraft(long.employee, template)).id}`;
    },
    async steps(page, { long: { employee } }) {
      await input(page, 'Amount').fill('450');
      const id = page.url().replace(/.*\//, '');
      const { templateId } = await employee.api.call('GET /records/:id', { params: { id } });
      const values = { item: 'Standing desk in oak, with a cable tray and delivery', amount: '1280.00' };
      await employee.api.call('POST /records', { body: { id, templateId, values } });
      await button(page, 'Submit').tap();
      await button(page, 'Keep both').waitFor();
    },
  },
  {
    name: 'A draft that another device has changed',
    async steps(page) {
      await page.keyboard.press('Escape');
      await button(page, 'Compare').waitFor();
    },
  },
  {
    name: 'A submit that waits for a position',
    async steps(page) {
      await button(page, 'Use my location for Place').tap();
      await button(page, 'Submit').tap();
      await shown(page, 'Waiting for “Place”').waitFor();
    },
    isLoading: true,
  },
  {
    name: 'Signing out with a draft that cannot be stored',
    path: '/me',
    async steps(page) {
      await page.route('**/api/records', (route) => route.abort());
      await button(page, 'Sign out').tap();
      await button(page, 'Keep and sign out').waitFor();
    },
  },
];
