// To Do, My Forms, Form Detail, notifications and absence.
import { button } from '../support/filling';
import { pathOfForm, type Stop } from './harness';

export const progressStops: Stop[] = [
  { name: 'My Forms', who: 'employee', path: '/my-forms' },
  { name: 'A form in review', path: ({ sample }) => pathOfForm(sample.employee, 'Expense claim', 'in_review') },
  { name: 'Notifications', path: '/notifications' },
  { name: 'To Do', who: 'manager' },
  { name: 'Away', path: '/away' },
  { name: 'A form to decide, with long names', who: 'long manager', path: ({ long }) => `/records/${long.record.id}` },
  { name: 'Rejecting', steps: (page) => button(page, 'Reject').tap() },
  { name: 'Waiting forms', who: 'admin', path: '/admin/waiting' },
];
