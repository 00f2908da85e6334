import { isSetOfStrings, type FieldKind } from './kind';

const expected = 'Choose from the options.';

export const multiselect: FieldKind<string[]> = {
  accepts: isSetOfStrings,
  expected,
  check: (value, { options }) => (value.every((choice) => options?.includes(choice)) ? undefined : expected),
  display: (value) => value.join(', '),
};
