import { choiceTraits, mayOffer, moveChoices } from './choices';
import { isSetOfStrings, quoteIf, type FieldKind } from './kind';

const expected = 'Choose from the options.';

export const multiselect: FieldKind<string[]> = {
  ...choiceTraits,
  name: 'Several choices',
  accepts: isSetOfStrings,
  expected,
  check: (value, field) => (value.every((choice) => mayOffer(field, choice)) ? undefined : expected),
  move(value, field) {
    const { kept, changes } = moveChoices(field, value);
    return { value: kept, changes };
  },
  operand: 'choices',
  display: (value) => value.join(', '),
  searchText: (value) => value.join(' '),
  exportCell: (value) => value.map((choice) => quoteIf(/,|^"/, choice)).join(', '),
  sample: ({ options = [] }) => options,
};
