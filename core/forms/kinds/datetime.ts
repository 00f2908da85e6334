import { formatDay, isDay } from './date';
import { isString, ORDERING_OPS, type FieldKind } from './kind';
import { isTime } from './time';

/** The two halves of a date with a time. In a draft, either may still be missing. */
export function splitDateTime(value: unknown): { day: string | undefined; time: string | undefined } {
  const [day = '', time = ''] = isString(value) ? value.split('T') : [];
  return { day: day || undefined, time: time || undefined };
}

function isDateTime(value: unknown): value is string {
  const { day, time } = splitDateTime(value);
  return isDay(day) && isTime(time) && value === `${day}T${time}`;
}

const withSpace = (value: string): string => value.replace('T', ' ');

/** It has no zone, so it never passes through a `Date`, which would move a time that the device's own clock skips. */
export const datetime: FieldKind<string> = {
  name: 'Date and time',
  accepts: isDateTime,
  expected: 'Choose a date and a time.',
  defaults: { now: ({ now }) => now },
  operand: 'datetime',
  comparison: { ops: ORDERING_OPS, canEqual: isDateTime },
  temporal: true,
  gist: () => 'day',
  display: (value) => `${formatDay(value.slice(0, 10))}, ${value.slice(11)}`,
  searchText: withSpace,
  exportCell: withSpace,
  sample: () => '2027-03-01T08:30',
};
