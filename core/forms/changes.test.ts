import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareRows } from '.';
import { fieldsOf } from '../testing/fixtures';

const columns = fieldsOf({ key: 'what', type: 'text' }, { key: 'cost', type: 'money' });
const row = (what, cost) => ({ what, cost });

test('a table’s rows are told apart as kept, changed, added and removed, though they have moved', () => {
  const before = [row('Bar', '9.00'), row('Taxi', '20.00'), row('Taxi', '30.00'), row('Hotel', '200.00')];
  const after = [row('Taxi', '30.00'), row('Hotel', '150.00'), row('Taxi', '20.00'), row('Train', '45.00')];
  expect(compareRows(columns, before, after)).toEqual([
    { index: 0, cells: after[0] },
    { index: 1, cells: after[1], change: 'changed', old: before[3] },
    { index: 2, cells: after[2] },
    { index: 3, cells: after[3], change: 'added' },
    { index: 0, cells: before[0], change: 'removed' },
  ]);
});

test('a comparison accounts for every row of both rounds exactly once', () => {
  const cells = { what: fc.constantFrom('Taxi', 'Hotel'), cost: fc.constantFrom('1.00', '2.00') };
  const table = fc.array(fc.record(cells, { requiredKeys: [] }));
  const spelled = (rows) => rows.map(({ what, cost }) => `${what} ${cost}`).sort();
  fc.assert(
    fc.property(table, table, (before, after) => {
      const compared = compareRows(columns, before, after);
      expect(compared.filter(({ change }) => change !== 'removed').map((one) => one.cells)).toEqual(after);
      const earlier = compared.filter(({ change }) => change !== 'added').map((one) => one.old ?? one.cells);
      expect(spelled(earlier)).toEqual(spelled(before));
    }),
  );
});

test.each([
  [{ what: 'Chair', count: 2, unit: 'Each', price: '90.00' }, ['added', 'removed']],
  [{ what: 'Pens', count: 9, unit: 'Box', price: '4.00' }, ['changed']],
  [{ what: 'Blue pens', count: 2, unit: 'Each', price: '3.00' }, ['changed']],
])('beside two pens at 3.00, the row %j is %j', (after, changes) => {
  const order = fieldsOf(
    { key: 'what', type: 'text' },
    { key: 'count', type: 'number' },
    { key: 'unit', type: 'select' },
    { key: 'price', type: 'money' },
  );
  const before = { what: 'Pens', count: 2, unit: 'Each', price: '3.00' };
  expect(compareRows(order, [before], [after]).map(({ change }) => change)).toEqual(changes);
});
