import { isString, ORDERING_OPS, type FieldKind } from './kind';

export function isTime(value: unknown): value is string {
  return isString(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

/** What the clock on the wall said, with no zone. */
export const time: FieldKind<string> = {
  name: 'Time',
  accepts: isTime,
  expected: 'Choose a time.',
  defaults: { now: ({ now }) => now.slice(11) },
  operand: 'time',
  comparison: { ops: ORDERING_OPS, canEqual: isTime },
  temporal: true,
  oftenShared: true,
  display: (value) => value,
  searchText: (value) => value,
  sample: () => '08:30',
};
