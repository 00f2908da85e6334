// The parts of Form Detail that a long history cuts short.
import { button } from '../support/filling';
import { submitWithLongHistory } from '../support/long-history';
import type { Stop } from './harness';

export const longHistoryStops: Stop[] = [
  {
    name: 'A large step',
    who: 'long employee',
    path: async ({ long }) => `/records/${await submitWithLongHistory(long)}`,
    steps: (page) => button(page, 'Show all 12').scrollIntoViewIfNeeded(),
  },
  { name: 'A long thread', steps: (page) => button(page, /^Show earlier comments/).scrollIntoViewIfNeeded() },
];
