import { LIMITS } from '../../limits';
import { checkLength, isSameText } from '../../text';
import { isString, type FieldKind } from './kind';

export const text: FieldKind<string> = {
  accepts: isString,
  expected: 'Enter text.',
  check: (value) => checkLength(value, LIMITS.textLength),
  equals: (value, comparand) => isString(comparand) && isSameText(value, comparand),
  display: (value) => value,
};
