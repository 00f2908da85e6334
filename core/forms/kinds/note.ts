import type { FieldKind } from './kind';

/** It shows its help. Whatever is sent for it counts as blank, and so is dropped. */
export const note: FieldKind<unknown> = {
  name: 'Note',
  holdsNoValue: true,
  accepts: (value): value is unknown => value !== undefined,
  expected: '',
  isBlank: () => true,
  display: () => '',
  sample: () => undefined,
};
