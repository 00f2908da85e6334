// The part of a form that an approver fills in.
import { button, input, shown } from '../support/filling';
import { publishTemplate, submitForm } from '../support/forms';
import { AUDITED_CLAIM, AUDITED_CLAIM_VALUES } from '../support/office-forms';
import type { Stop } from './harness';

export const stepFieldsStops: Stop[] = [
  {
    name: 'A form with an approver’s part',
    who: 'finance',
    async path({ sample: { admin, employee } }) {
      const { id } = await submitForm(employee, await publishTemplate(admin, AUDITED_CLAIM), AUDITED_CLAIM_VALUES);
      return `/records/${id}`;
    },
    steps: (page) => button(page, 'Go to your part').waitFor(),
  },
  {
    name: 'Errors in an approver’s part',
    async steps(page) {
      await input(page, 'Allowed').first().fill('950');
      await button(page, 'Pass for payment').tap();
      await shown(page, 'This field is required.').waitFor();
    },
  },
  {
    name: 'An approver’s part once it is entered',
    async steps(page) {
      await input(page, 'Allowed').first().fill('500');
      await input(page, 'Allowed').last().fill('42.50');
      await button(page, 'Pass for payment').tap();
      await shown(page, /^Allowed: entered by/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'Building an approver’s part',
    who: 'admin',
    path: async ({ sample }) => `/admin/templates/${(await publishTemplate(sample.admin, AUDITED_CLAIM)).id}`,
    async steps(page) {
      await button(page, /^Project/).tap();
      await input(page, 'Filled in by').scrollIntoViewIfNeeded();
    },
  },
];
