import { expect, test } from 'vitest';
import { fieldsOf, formulaContext } from '../../testing/fixtures';
import { calculated } from '../../testing/formulas';
import { checkValues } from '../validate';

test('cells that repeat a long text cannot grow a small form without end', () => {
  const copies = ['x', 'y', 'z'].map((key) => calculated(key, 'text', '{story}'));
  const columns = fieldsOf({ key: 'line', type: 'number' }, ...copies);
  const fields = fieldsOf({ key: 'story', type: 'text' }, { key: 'lines', type: 'table', columns });
  const lines = Array.from({ length: 200 }, (_, line) => ({ line }));
  const problemsWith = (length) => checkValues(fields, { story: 'a'.repeat(length), lines }, formulaContext);

  expect(problemsWith(1600)).toEqual({});
  expect(problemsWith(2000)).toEqual({ lines: expect.stringContaining('calculated texts are too long') });
});
