import fc from 'fast-check';
import { expect, test } from 'vitest';
import { continueNumberEdit, readNumberEdit, readTypedNumber, startNumberEdit, writeTypedNumber } from '.';

function edited(value, texts, locale) {
  const edit = texts.reduce(continueNumberEdit, startNumberEdit(value, locale));
  expect(edit.text).toBe(texts.at(-1));
  return readNumberEdit(edit, (text) => readTypedNumber(text, typeof value === 'number' ? 'number' : 'money', locale));
}

test.each([
  ['12500.00', ['1,500.00', ',500.00', '9,500.00'], 'en', '9500.00'],
  ['12500.00', ['12,50.00'], 'en', '1250.00'],
  [1234, ['1,23'], 'en', 123],
  [1234, [',234'], 'en', 234],
  [1234, ['1.2345'], 'de', 12345],
  [1234, ['1,234,', '1,234,5'], 'en', 1234.5],
  [1234, ['1,234,', '1,234,5', '1,234,56', '1,234,567'], 'en', 1234567],
  [1234, ['1,23', '1,2', '1,', '1', '1,', '1,5'], 'en', 1.5],
  [1234, ['12,50'], 'en', 12.5],
  [1234, ['1,999'], 'en', 1999],
  [1234, ['1,25'], 'en', { typed: '1,25', problem: 'ambiguous' }],
])('%s, edited through %j in %s, is %j', (value, texts, locale, meant) => {
  expect(edited(value, texts, locale)).toEqual(meant);
});

test('digits typed and deleted anywhere in an amount give the amount that its digits spell', () => {
  const keys = fc.array(fc.tuple(fc.nat(), fc.constantFrom('', '0', '7')), { minLength: 1, maxLength: 6 });
  const locales = fc.constantFrom('en', 'de', 'fr', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 99_999_999 }), locales, keys, (whole, locale, presses) => {
      let text = writeTypedNumber(`${whole}.25`, locale);
      const texts = presses.map(([place, digit]) => {
        const at = place % (text.length - 2);
        const deletes = digit === '' && at < text.length - 3;
        return (text = text.slice(0, at) + digit + text.slice(at + Number(deletes)));
      });
      expect(edited(`${whole}.25`, texts, locale)).toBe(`${Number(text.slice(0, -3).replace(/\D/g, ''))}.25`);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
