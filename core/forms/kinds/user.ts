import { isString, type FieldKind } from './kind';

export const user: FieldKind<string> = {
  accepts: isString,
  expected: 'Choose a person.',
  display: (value, { nameOf }) => nameOf(value) ?? 'Unknown person',
};
