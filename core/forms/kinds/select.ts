import { isString, type FieldKind } from './kind';

const expected = 'Choose one of the options.';

export const select: FieldKind<string> = {
  accepts: isString,
  expected,
  check: (value, { options }) => (options?.includes(value) ? undefined : expected),
  display: (value) => value,
};
