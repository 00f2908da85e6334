// New and Form Fill.
import { button, shown, startForm } from '../support/filling';
import type { Stop } from './harness';

export const formsStops: Stop[] = [
  { name: 'New', who: 'employee', path: '/new' },
  { name: 'A blank form', steps: (page) => startForm(page, 'Expense claim') },
  {
    name: 'A form with errors',
    async steps(page) {
      await button(page, 'Submit').tap();
      await shown(page, /required/i)
        .first()
        .waitFor();
    },
  },
  {
    name: 'A form with long names',
    who: 'long employee',
    steps: (page, { long }) => startForm(page, long.template.name),
  },
];
