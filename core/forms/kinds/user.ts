import { isBlankText } from '../../text';
import { isString, MATCHING_OPS, type FieldKind } from './kind';

export const user: FieldKind<string> = {
  name: 'Person',
  accepts: isString,
  expected: 'Choose a person.',
  refersTo: 'user',
  defaults: { me: ({ me }) => me.id, manager: ({ manager }) => manager?.id },
  operand: 'text',
  comparison: {
    ops: MATCHING_OPS,
    canEqual: (comparand) => isString(comparand) && !isBlankText(comparand),
    describe: () => 'a chosen person',
  },
  display: (value, { nameOf }) => nameOf(value) ?? 'Unknown person',
  searchText: (value, { nameOf }) => nameOf(value) ?? '',
  sample: (_, id) => id,
};
