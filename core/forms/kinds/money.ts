import Big from 'big.js';
import type { Lists } from '../../lists/list-index';
import { formatMoney } from '../number-format';
import type { Field, Values } from '../schema';
import { isString, type FieldKind } from './kind';
import { checkBounds, digestWithLabel, numberComparison } from './number';

const hasThirdDecimal = (amount: string): boolean => /\.\d{3}/.test(amount);

export const isCurrencyCode = (value: unknown): value is string => isString(value) && /^[A-Z]{3}$/.test(value);

/** The currency that was chosen for an amount. Until there is one, the amount is in the form's own currency. */
export function chosenCurrency(field: Field | undefined, answers: Values | undefined): string | undefined {
  const choice = field?.currencyField === undefined ? undefined : answers?.[field.currencyField];
  return isCurrencyCode(choice) ? choice : undefined;
}

/** Whether an amount can take its currency from this field. A list that is not at hand is taken on trust. */
export function offersCurrencies({ type, options = [], listId = '' }: Field, lists?: Lists): boolean {
  const listsCodes = lists?.get(listId)?.items.some(({ name }) => isCurrencyCode(name)) ?? true;
  return type === 'select' && options.every(isCurrencyCode) && listsCodes;
}

export const money: FieldKind<string> = {
  name: 'Money',
  settings: ['min', 'max', 'computed', 'currencyField'],
  checkSettings({ currencyField }, around) {
    const choice = around.find(({ key }) => key === currencyField);
    const fits = currencyField === undefined || (choice !== undefined && offersCurrencies(choice));
    return { currencyField: !fits && 'The currency needs a choice whose options are codes, such as EUR and USD.' };
  },
  accepts: (value): value is string => isString(value) && /^-?\d{1,40}(\.\d{1,40})?$/.test(value),
  expected: 'Enter an amount, such as 1234.50.',
  check(value, field) {
    if (hasThirdDecimal(value)) return 'Use at most 2 decimals.';
    return Number(value) < 0 ? 'The amount cannot be negative.' : checkBounds(Number(value), field);
  },
  normalize: (value) => (hasThirdDecimal(value) ? value : new Big(value).toFixed(2)),
  typed: true,
  operand: 'number',
  comparison: numberComparison,
  arithmetic: { decimals: () => 2, fromDecimal: (decimal) => decimal },
  gist: ({ computed }) => (computed ? 'total' : 'amount'),
  display: (value, { locale, currency, answers }, field) =>
    formatMoney(value, locale, chosenCurrency(field, answers) ?? currency),
  digest: digestWithLabel,
  searchText: (value) => value,
  exportCell: Number,
  sample: ({ min = 0, max = Infinity }) => Math.max(min, Math.min(max, 60_000)).toFixed(2),
};
