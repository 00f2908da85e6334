import { expect, test } from 'vitest';
import { isSameText, trimText } from './text';

test.each(['', ' \n', '\u200b', '\u200d \u2060', '\u200e', '\u00ad', '\u3164', '\u2800', '\ufe0f', '\u0007'])(
  '%j is blank',
  (text) => {
    expect(trimText(text)).toBe('');
  },
);

test.each(['می\u200cخواهم', '👩\u200d💻', '❤\ufe0f', 'അവന്\u200d', '0'])('%s is kept whole', (text) => {
  expect(trimText(` ${text} `)).toBe(text);
});

test.each([
  ['Cuba', ' cuba ', true],
  ['Cuba', 'Cu\u200bba', true],
  ['Cuba', 'Ｃｕｂａ', true],
  ['Straße', 'STRASSE', true],
  ['İzmir', 'izmir', true],
  ['Κως', 'ΚΩΣ', true],
  ['Perú', 'Peru\u0301', true],
  ['Perú', 'Peru', false],
  ['Cuba', 'Cuban', false],
])('%s and %s say the same: %s', (a, b, same) => {
  expect(isSameText(a, b)).toBe(same);
});
