import { choiceTraits, mayOffer, moveChoices } from './choices';
import { isString, type FieldKind } from './kind';

const expected = 'Choose one of the options.';

export const select: FieldKind<string> = {
  ...choiceTraits,
  name: 'One choice',
  accepts: isString,
  expected,
  check: (value, field) => (mayOffer(field, value) ? undefined : expected),
  move(value, field) {
    const { kept, changes } = moveChoices(field, [value]);
    return { value: kept[0], changes };
  },
  defaults: { department: ({ departmentName }) => departmentName, jobTitle: ({ me }) => me.jobTitle },
  operand: 'text',
  gist: () => 'choice',
  display: (value) => value,
  searchText: (value) => value,
  sample: ({ options }) => options?.at(-1) ?? '',
};
