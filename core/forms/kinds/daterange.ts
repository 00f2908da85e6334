import { formatDay, isDay } from './date';
import { isObject, type FieldKind } from './kind';

export interface DateRange {
  start: string;
  end: string;
}

const DAY_MS = 86_400_000;

/** Both end days count. */
export function countDays({ start, end }: DateRange): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS + 1;
}

export const daterange: FieldKind<DateRange> = {
  name: 'Date range',
  accepts: (value): value is DateRange => isObject(value) && isDay(value.start) && isDay(value.end),
  expected: 'Choose a start date and an end date.',
  check: ({ start, end }) => (end < start ? 'The end date cannot be before the start date.' : undefined),
  normalize: ({ start, end }) => ({ start, end }),
  defaults: { today: ({ now }) => ({ start: now.slice(0, 10), end: now.slice(0, 10) }) },
  operand: 'range',
  gist: () => 'period',
  display({ start, end }) {
    if (start === end) return formatDay(start);
    const sameYear = start.slice(0, 4) === end.slice(0, 4);
    return `${formatDay(start, sameYear ? 'd MMM' : undefined)} – ${formatDay(end)}`;
  },
  searchText: ({ start, end }) => `${start} ${end}`,
  exportCell: ({ start, end }) => `${start} to ${end}`,
  sample: () => ({ start: '2027-03-01', end: '2027-03-05' }),
};
