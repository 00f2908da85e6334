import { readTypedNumber } from '@form-approval/core';

test.each([
  ['en-US', '.', 1250],
  ['de-DE', ',', 1.25],
  ['en-US', ',', 1.25],
  ['de-DE', '.', 1250],
  ['C', ',', 1.25],
])('in %s with "%s" on the keypad, 1,250 is %d', (languageTag, decimalSeparator, meant) => {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag, decimalSeparator }] }));
  expect(readTypedNumber('1,250', 'number', require('./locale').locale)).toBe(meant);
});
