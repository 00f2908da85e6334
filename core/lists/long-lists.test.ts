import { expect, onTestFinished, test, vi } from 'vitest';
import { checkTemplate } from '../templates';
import { definitionOf } from '../testing/formulas';
import { ListIndex } from './list-index';

const names = Array.from({ length: 500 }, (_, index) => `Item ${index}`);
const columns = Object.fromEntries(names.slice(0, 20).map((name, index) => [name, index]));
const list = new ListIndex(names.map((name) => ({ name, active: true, columns })));

/** Folding a text for comparison is the slow part, and each folding normalizes once. */
function watchFolding() {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  return normalize.mock.calls;
}

test.each([{ listId: 'goods' }, { options: names }])('Publish folds choices once for all rules (%#)', (choices) => {
  const formula = `OR(${Array(40).fill('{goods} = "item 499"').join(',')})`;
  const fields = [
    { key: 'goods', type: 'select', ...choices },
    { key: 'why', type: 'text', showIf: { formula } },
  ];
  const foldings = watchFolding();
  expect(checkTemplate(definitionOf(fields), new Map([['goods', list]]))).toEqual({});
  expect(foldings.length).toBeLessThan(2 * names.length);
});

test('a look-up does not fold every column’s name again', () => {
  const foldings = watchFolding();
  expect(new Set(names.map((name) => list.lookUp(name, 'item 19')))).toEqual(new Set([19]));
  expect(foldings.length).toBeLessThan(2 * names.length);
});
