// Chips, the calendar, warnings, checklists and steps.
import { randomUUID } from 'node:crypto';
import { button, chip, input, shown } from '../support/filling';
import { publishTemplate, saveDraft, submitForm } from '../support/forms';
import { INSPECTION, LONG_FORM } from '../support/quick-forms';
import type { Stop } from './harness';

export const quickFillingStops: Stop[] = [
  {
    name: 'Days that were asked for before',
    who: 'long employee',
    async path({ long }) {
      const template = await publishTemplate(long.admin, {
        name: 'Days away',
        fields: [
          { key: 'kind', label: 'Kind', type: 'select', required: true, options: ['Holiday', 'Training', 'Other'] },
          { key: 'dates', label: 'Dates', type: 'daterange', required: true },
        ],
      });
      await submitForm(long.employee, template, {
        kind: 'Training',
        dates: { start: '2027-03-08', end: '2027-03-10' },
      });
      const { id } = await saveDraft(long.employee, template, {
        kind: 'Holiday',
        dates: { start: '2027-03-10', end: '2027-03-16' },
      });
      return `/fill/${id}`;
    },
    steps: (page) => shown(page, 'These dates overlap').waitFor(),
  },
  {
    name: 'A checklist',
    path: async ({ long }) => `/fill/${randomUUID()}?template=${(await publishTemplate(long.admin, INSPECTION)).id}`,
    async steps(page) {
      await chip(page.getByRole('group', { name: 'Tyres' }), 'Result', 'Pass').tap();
      await chip(page.getByRole('group', { name: 'Forks' }), 'Result', 'Fail').tap();
    },
  },
  {
    name: 'A long form in steps',
    path: async ({ long }) => `/fill/${randomUUID()}?template=${(await publishTemplate(long.admin, LONG_FORM)).id}`,
    async steps(page) {
      await input(page, 'Supplier contact').fill('Kim Sample');
      await button(page, 'Next').tap();
      await shown(page, 'Step 2 of 3 · 2 left to do').waitFor();
    },
  },
  { name: 'What is left of a long form', steps: (page) => button(page, 'All steps').tap() },
  {
    name: 'A checklist in the Builder',
    who: 'long admin',
    async path({ long }) {
      const { id } = await publishTemplate(long.admin, { ...INSPECTION, name: 'Reach truck check' });
      return `/admin/templates/${id}/field?field=checks`;
    },
    steps: (page) => page.getByRole('switch', { name: 'Checklist' }).scrollIntoViewIfNeeded(),
  },
];
