// The states that every screen shares.
import { button, input, shown } from '../support/filling';
import type { Stop } from './harness';

export const shellStops: Stop[] = [
  { name: 'An unknown address', who: 'employee', path: '/nowhere' },
  {
    name: 'A list that is loading',
    who: 'manager',
    options: { prepare: (page) => page.route('**/api/records?*', () => undefined) },
    isLoading: true,
  },
  {
    name: 'Offline',
    who: 'manager',
    async steps(page) {
      await shown(page, 'Expense claim').first().waitFor();
      await page.context().setOffline(true);
      await shown(page, /offline/i)
        .first()
        .waitFor();
    },
  },
  {
    name: 'A list that cannot be loaded',
    who: 'manager',
    options: { prepare: (page) => page.route('**/api/records?*', (route) => route.abort()) },
    steps: (page) => button(page, 'Retry').waitFor(),
  },
  {
    name: 'A dialog with errors, and the focus on a button',
    path: '/me',
    async steps(page) {
      await button(page, 'Change password').tap();
      await input(page, 'Current password').waitFor();
      await button(page, 'Change').press('Enter');
      await shown(page, 'Enter your current password.').waitFor();
    },
  },
];
