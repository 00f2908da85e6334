// The states that every screen shares.
import { shown } from '../support/filling';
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
];
