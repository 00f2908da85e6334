import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isUnreadableNumber, readTypedNumber, writeTypedNumber } from '.';

const LOCALES = ['en', 'de', 'fr', 'es', 'de-CH', 'en-IN', 'pt-BR', 'sv', 'zh-TW', 'ar-EG', 'fa', 'bn', 'my', 'he'];
const locale = fc.constantFrom(...LOCALES);
const amount = fc
  .bigInt(0n, 10n ** 15n - 1n)
  .map((cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`);
const seeded = { seed: 1, numRuns: 2000 };

describe('reading a typed amount', () => {
  test.each([
    ['60,000', 'en', '60000.00'],
    ['60.000', 'de', '60000.00'],
    ['12,50', 'de', '12.50'],
    ['12,50', 'en', '12.50'],
    ['12.5', 'de', '12.50'],
    ['1.234,56', 'de', '1234.56'],
    ['1.234,56', 'en', '1234.56'],
    ['1,234.56', 'de', '1234.56'],
    ['1,234.56', 'en', '1234.56'],
    ['1 234,5', 'fr', '1234.50'],
    ['1’234.50', 'de-CH', '1234.50'],
    ['12,34,567', 'en-IN', '1234567.00'],
    ['１２００', 'zh-TW', '1200.00'],
    ['١٢٫٥', 'ar-EG', '12.50'],
    ['.5', 'en', '0.50'],
    ['7.', 'en', '7.00'],
    ['1.234', 'en', '1.234'],
  ])('%s in %s is %s', (typed, tag, expected) => {
    expect(readTypedNumber(typed, 'money', tag)).toBe(expected);
  });

  test.each([
    ['1.234', 'fr', 'ambiguous'],
    ['1234,567', 'en', 'ambiguous'],
    ['1,2,3', 'en', 'malformed'],
    ['1,23.45', 'en', 'malformed'],
    ['12 50', 'fr', 'malformed'],
    ['1e3', 'en', 'malformed'],
    ['-', 'en', 'malformed'],
  ])('%s in %s is kept as typed, as %s', (typed, tag, problem) => {
    expect(readTypedNumber(typed, 'money', tag)).toEqual({ typed, problem });
  });

  test('what an input shows reads back as the same value', () => {
    fc.assert(
      fc.property(amount, locale, fc.boolean(), (money, tag, negative) => {
        expect(readTypedNumber(writeTypedNumber(money, tag), 'money', tag)).toBe(money);
        const number = Number(money) * (negative && Number(money) > 0 ? -1 : 1);
        expect(readTypedNumber(writeTypedNumber(number, tag), 'number', tag)).toBe(number);
      }),
      seeded,
    );
  });

  test('an amount pasted from any other locale is the amount meant or an error, never a rescaled one', () => {
    fc.assert(
      fc.property(amount, locale, locale, (money, writer, reader) => {
        const text = Number(money).toLocaleString(writer, { minimumFractionDigits: 2 });
        const read = readTypedNumber(text, 'money', reader);
        expect(read === money || isUnreadableNumber(read)).toBe(true);
      }),
      seeded,
    );
  });
});

test.each([
  [' $1,200 ', 'en', 'USD', '1200.00'],
  ['usd 50', 'en', 'USD', '50.00'],
  ['US$ 50', 'en', 'USD', '50.00'],
  ['-$5', 'en', 'USD', '-5.00'],
  ['$50', 'en', 'CAD', '50.00'],
  ['NT$1,200', 'zh-TW', 'TWD', '1200.00'],
  ['1 234,50 €', 'fr', 'EUR', '1234.50'],
  ['￥900', 'ja', 'JPY', '900.00'],
  ['€50', 'en', 'USD', 'currency'],
  ['50 £', 'de', 'EUR', 'currency'],
  ['CA$50', 'en', 'USD', 'currency'],
  ['50¢', 'en', 'USD', 'currency'],
  ['EUR 50', 'en', 'USD', 'malformed'],
  ['Rs.50', 'en', 'PKR', 'malformed'],
  ['5k', 'en', 'USD', 'malformed'],
])('%s in %s, as an amount in %s, gives %s', (typed, tag, currency, expected) => {
  const read = readTypedNumber(typed, 'money', tag, currency);
  expect(isUnreadableNumber(read) ? read.problem : read).toBe(expected);
});
