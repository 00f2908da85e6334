import Big from 'big.js';
import { formatMoney } from '../number-format';
import { isString, type FieldKind } from './kind';
import { checkBounds } from './number';

const hasThirdDecimal = (amount: string): boolean => /\.\d{3}/.test(amount);

export const money: FieldKind<string> = {
  accepts: (value): value is string => isString(value) && /^-?\d{1,40}(\.\d{1,40})?$/.test(value),
  expected: 'Enter an amount, such as 1234.50.',
  check(value, field) {
    if (hasThirdDecimal(value)) return 'Use at most 2 decimals.';
    return Number(value) < 0 ? 'The amount cannot be negative.' : checkBounds(Number(value), field);
  },
  normalize: (value) => (hasThirdDecimal(value) ? value : new Big(value).toFixed(2)),
  display: (value, { locale, currency }) => formatMoney(value, locale, currency),
};
