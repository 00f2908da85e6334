// Handled, Copied, a list's search, and closing a month.
import { NOBODY } from '@form-approval/core';
import { openPart } from '../support/building';
import { button, input, shown } from '../support/filling';
import { decide, publishTemplate } from '../support/forms';
import { submitTripClaim, TRIP_CLAIM } from '../support/trip-claim';
import type { Stage, Stop } from './harness';

const COPIED_CLAIM = { ...TRIP_CLAIM, copyTo: { ...NOBODY, roles: ['finance'] } };

async function approveClaim({ long: { admin, employee, manager } }: Stage): Promise<string> {
  await decide(manager, await submitTripClaim(employee, await publishTemplate(admin, COPIED_CLAIM), 'Lisbon'));
  return '/todo';
}

export const monthEndStops: Stop[] = [
  { name: 'Handled', who: 'manager', steps: (page) => openPart(page, 'Handled') },
  {
    name: 'Handled, searched in vain',
    async steps(page) {
      await button(page, 'Search this list').tap();
      await page.getByRole('searchbox').fill('Atlantis');
      await button(page, 'Show all').waitFor();
    },
  },
  { name: 'Copied', who: 'long finance', path: approveClaim, steps: (page) => openPart(page, 'Copied') },
  {
    name: 'A copied form',
    async steps(page) {
      await button(page, /^Trip claim/)
        .first()
        .tap();
      await button(page, 'More actions').waitFor();
    },
  },
  {
    name: 'Closing a month',
    path: '/browse',
    async steps(page) {
      await button(page, 'Export').tap();
      await button(page, /^Template:/).tap();
      await page.getByRole('searchbox', { name: 'Search options' }).fill('Trip claim');
      await page.getByRole('radio', { name: 'Trip claim' }).first().tap();
      await openPart(page, 'By day closed');
      await page.getByRole('checkbox', { name: 'This month' }).tap();
      await input(page, 'Rows').selectOption({ label: 'One for each line of Costs' });
      await shown(page, '1 record').waitFor();
    },
  },
  {
    name: 'Who gets a copy',
    who: 'long admin',
    path: async ({ long }) =>
      `/admin/templates/${(await publishTemplate(long.admin, { ...COPIED_CLAIM, name: 'Copied claim' })).id}`,
    async steps(page) {
      await openPart(page, 'Access');
      await button(page, 'Add person').last().scrollIntoViewIfNeeded();
    },
  },
];
