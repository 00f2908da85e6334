import { LIMITS } from '../../limits';
import { checkLength } from '../../text';
import { isString, type FieldKind } from './kind';

export const text: FieldKind<string> = {
  accepts: isString,
  expected: 'Enter text.',
  check: (value) => checkLength(value, LIMITS.textLength),
  display: (value) => value,
};
