import { expect, test } from 'vitest';
import { checkValues, copyValues, emptyRowIndexes, resolveForm, withUntickedBoxes } from '.';
import { fieldsOf } from '../testing/fixtures';

const columns = fieldsOf(
  { key: 'what', type: 'text', required: true },
  { key: 'cost', type: 'money' },
  { key: 'hours', type: 'number' },
  { key: 'billable', type: 'checkbox' },
);
const fields = fieldsOf(
  { key: 'items', type: 'table', columns },
  { key: 'total', type: 'money', computed: { op: 'sum', field: 'items', column: 'cost' } },
  { key: 'balance', type: 'number', computed: { op: 'sum', field: 'items', column: 'hours' } },
);
const [table] = fields;

test('a total leaves out a negative amount, which is an error, and counts a negative number', () => {
  const items = [
    { what: 'Hotel', cost: '1500.00', hours: 8 },
    { what: 'Refund', cost: '-1000.00', hours: -3 },
  ];
  expect(resolveForm(fields, { items }).values).toMatchObject({ total: '1500.00', balance: 5 });
  expect(checkValues(fields, { items })['items.1.cost']).toBe('The amount cannot be negative.');
});

test('a row is empty until something is put in it, and a table that needs a row keeps its first', () => {
  const unreadable = { cost: { typed: 'ten', problem: 'malformed' } };
  const rows = [{}, { what: ' ', billable: false }, { hours: 0 }, unreadable, { billable: true }];
  const emptyOf = (items, required) => emptyRowIndexes(resolveForm(fields, { items }), { ...table, required });
  expect(emptyOf(rows, false)).toEqual([0, 1]);
  expect(emptyOf([{}, {}], false)).toEqual([0, 1]);
  expect(emptyOf([{}, {}], true)).toEqual([1]);
  expect(resolveForm(fields, { items: [{}, {}] }).values.items).toHaveLength(2);
});

test('a box that is left unticked in a row is sent as a no', () => {
  expect(withUntickedBoxes(fields, { items: [{ what: 'Taxi' }, { billable: true }] })).toEqual({
    items: [{ what: 'Taxi', billable: false }, { billable: true }],
  });
});

test('a copy keeps ticked answers, but no declaration', () => {
  const boxes = fieldsOf({ key: 'abroad', type: 'checkbox' }, { key: 'truthful', type: 'checkbox', required: true });
  expect(copyValues(boxes, { abroad: true, truthful: true })).toEqual({ abroad: true });
});
