import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { isString, ORDERING_OPS, type FieldKind } from './kind';

export function isDay(value: unknown): value is string {
  return isString(value) && /^[1-9]\d{3}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

/** Read and written in the device's own zone, so the day is the same everywhere. */
export function formatDay(day: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(day), pattern);
}

export const date: FieldKind<string> = {
  name: 'Date',
  accepts: isDay,
  expected: 'Choose a date.',
  defaults: { today: ({ now }) => now.slice(0, 10) },
  operand: 'date',
  comparison: { ops: ORDERING_OPS, canEqual: isDay },
  temporal: true,
  gist: () => 'day',
  oftenShared: true,
  display: (value) => formatDay(value),
  searchText: (value) => value,
  exportCell: (value) => value,
  sample: () => '2027-03-01',
};
