import { isString, type FieldKind } from './kind';

const expected = 'Update the app to fill in this field.';

/** Stands in for a type that a newer server knows. Its value is kept as it is, and shown if it is plain. */
export const unknown: FieldKind<unknown> = {
  name: 'Newer type',
  accepts: (value): value is unknown => value !== undefined,
  expected,
  check: () => expected,
  isCopied: () => false,
  display: (value) => (isString(value) || typeof value === 'number' ? String(value) : 'Update the app to see this.'),
  sample: () => undefined,
};
