// The pictures in README.md. Each stop is named after its file.
import { input, startForm } from '../support/filling';
import { pathOfForm, type Stop } from './harness';

export const readmeStops: Stop[] = [
  { name: 'to-do', who: 'manager' },
  {
    name: 'form-fill',
    who: 'employee',
    async steps(page) {
      await startForm(page, 'Expense claim');
      await input(page, 'Purpose').fill('Customer visit in Toledo');
      await input(page, 'Purpose').blur();
    },
  },
  { name: 'timeline', path: ({ sample }) => pathOfForm(sample.employee, 'Expense claim', 'in_review') },
];

export const DARK_IN_README = ['timeline'];
