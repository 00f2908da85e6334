import { expect, test } from 'vitest';
import { canParse, parseFormula } from './parse';

test.each([
  ['{km} * 0,45', 'with a point'],
  ['1,5 * {hours}', 'with a point'],
  ['MIN({km} * 0,45, 100)', 'with a point'],
  ['ROUND({km}; 2)', 'in place of the semicolon'],
  ['{net} * 19%', 'as a decimal'],
])('%s is refused with the spelling to use', (formula, advice) => {
  expect(() => parseFormula(formula)).toThrow(advice);
});

test.each(['IF({a},0,1)', 'ROUND({a}*2,1)', 'MAX(0,45)'])('the commas in %s part its arguments', (formula) => {
  expect(canParse(formula)).toBe(true);
});
