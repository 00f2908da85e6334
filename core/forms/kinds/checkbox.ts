import type { FieldKind } from './kind';

const isBoolean = (value: unknown): value is boolean => typeof value === 'boolean';

export const checkbox: FieldKind<boolean> = {
  name: 'Checkbox',
  accepts: isBoolean,
  expected: 'Tick the box or leave it empty.',
  isBlank: (value) => !value,
  untouched: false,
  // A box that must be ticked is a declaration, which is made afresh each time.
  isCopied: ({ required }) => !required,
  operand: 'boolean',
  comparison: { ops: ['eq', 'ne'], canEqual: isBoolean, describe: (ticked) => (ticked ? 'ticked' : 'not ticked') },
  oftenShared: true,
  display: (value) => (value ? 'Yes' : 'No'),
  digest: (_value, _shown, { label }) => label,
  sample: () => true,
};
