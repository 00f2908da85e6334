import type { FieldKind } from './kind';

export const checkbox: FieldKind<boolean> = {
  accepts: (value) => typeof value === 'boolean',
  expected: 'Tick the box or leave it empty.',
  isBlank: (value) => !value,
  display: (value) => (value ? 'Yes' : 'No'),
};
