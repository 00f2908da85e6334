// What a company's first admin is asked and told.
import type { Me } from '@form-approval/core/api';
import { button, shown } from '../support/filling';
import type { Stop } from './harness';

export const firstAdminStops: Stop[] = [
  {
    name: 'An admin’s notices after an upgrade',
    who: 'long admin',
    options: {
      // Only data from an earlier version has both notices, so the profile is changed on its way to the app.
      prepare: (page) =>
        page.route('**/api/me', async (route) => {
          const headers = { authorization: route.request().headers().authorization ?? '' };
          const me = (await (await fetch(route.request().url(), { headers })).json()) as Me;
          await route.fulfill({
            json: { ...me, standInNotice: true, company: { ...me.company, settingsConfirmed: false } },
          });
        }),
      timezoneId: 'America/Los_Angeles',
    },
    steps: (page) => shown(page, 'Your roles have changed').waitFor(),
  },
  {
    name: 'Company settings, with a new currency',
    async steps(page) {
      await button(page, 'Check them').tap();
      await button(page, /^Currency:/).tap();
      await page.getByRole('radio', { name: /^AED/ }).tap();
      await shown(page, 'No amount is converted').waitFor();
    },
  },
  {
    name: 'A person who stands in',
    path: ({ long }) => `/admin/people/${long.admin.id}`,
    steps: (page) => shown(page, /Tick a role/).scrollIntoViewIfNeeded(),
  },
];
