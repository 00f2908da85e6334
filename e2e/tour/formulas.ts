// Formulas, checks and combined conditions, and the working week that they count by.
import type { Page } from '@playwright/test';
import { button, input, shown } from '../support/filling';
import { publishTemplate } from '../support/forms';
import { NIGHT_SHIFT } from '../support/formula-forms';
import type { Stop } from './harness';

async function openField(page: Page, label: RegExp, scrollTo: string): Promise<void> {
  await button(page, label).tap();
  await shown(page, scrollTo)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export const formulasStops: Stop[] = [
  {
    name: 'A formula and its sample result',
    who: 'long admin',
    path: async ({ long }) => `/admin/templates/${(await publishTemplate(long.admin, NIGHT_SHIFT)).id}`,
    steps: (page) => openField(page, /^Pay/, 'Calculation'),
  },
  {
    name: 'A mistake in a formula',
    steps: (page) => input(page, 'Formula').fill('HOURS({Start}, {Finish}) * {Reason} + 5'),
  },
  { name: 'Inserting a function', steps: (page) => button(page, 'Insert a function').tap() },
  {
    name: 'A check on a field',
    async steps(page) {
      await page.getByRole('radio', { name: /^IF/ }).tap();
      await input(page, 'Formula').fill('HOURS({Start}, {Finish}) * {Hourly rate}');
      await button(page, 'Done').tap();
      await openField(page, /^Finish/, 'Show only if…');
    },
  },
  {
    name: 'Combined conditions',
    async steps(page) {
      await button(page, 'Done').tap();
      await openField(page, /^Reason/, 'Require only if…');
    },
  },
  {
    name: 'The rarer settings of a field',
    async steps(page) {
      await button(page, 'Done').tap();
      await button(page, /^Hourly rate/).tap();
      await openField(page, /^More settings/, 'More settings');
    },
  },
  {
    name: 'A check that fails while filling in',
    async steps(page) {
      await button(page, 'Done').tap();
      await button(page, 'Preview').tap();
      await input(page, 'Start').fill('15:00');
      await input(page, 'Finish').fill('06:00');
      await input(page, 'Hourly rate').fill('12.51');
      await shown(page, 'A shift has at most 12 hours.').waitFor();
    },
  },
  {
    name: 'The working week',
    async path({ long }) {
      await long.admin.api.call('PATCH /company', { body: { holidays: ['2027-01-01', '2027-03-26', '2027-05-03'] } });
      return '/admin/calendar';
    },
    steps: (page) => shown(page, 'Fri 26 Mar 2027').waitFor(),
  },
];
