import { expect, test } from 'vitest';
import { guessLayout, mergeItems, readRows } from '.';

const read = (rows, locale = 'en') => readRows(rows, guessLayout(rows), locale);
const ratesIn = (texts, locale?) =>
  read([['Name', 'Rate'], ...texts.map((text, index) => [`Item ${index}`, text])], locale);
const rates = (...given: Parameters<typeof ratesIn>) => ratesIn(...given).items.map(({ columns }) => columns?.Rate);

test('a title, empty rows, repeated headings and an Active column are understood', () => {
  const headings = ['', 'Code', 'Name', 'Active'];
  const { items, notes, problems } = read([
    ['Cost centres 2027'],
    [],
    headings,
    ['', '0042', 'Plant', 'yes'],
    headings,
    ['', '', 'Old mill', 'No'],
  ]);
  expect(items).toEqual([
    { name: 'Plant', active: true, columns: { Code: '0042' } },
    { name: 'Old mill', active: false },
  ]);
  expect([notes, problems]).toEqual([['Left out: 1 row above the headings.'], []]);
});

test('rows with no headings lose none', () => {
  expect(read([['Apollo'], ['Gemini']]).items.map(({ name }) => name)).toEqual(['Apollo', 'Gemini']);
  expect(read([['On foot'], ['Car', '0.45']]).items).toEqual([
    { name: 'On foot', active: true },
    { name: 'Car', active: true, columns: { 'Column 2': 0.45 } },
  ]);
});

test('a column says which decimal mark it uses, and a doubt is pointed out', () => {
  expect(rates(['0,45', '1,234', '1.200,50', 'free'])).toEqual([0.45, 1.234, 1200.5, 'free']);
  expect(rates(['0.45', '1.234'], 'de')).toEqual([0.45, 1.234]);
  expect(ratesIn(['0,45', '1,234']).notes).toEqual([]);
  expect(ratesIn(['1,234', '7']).notes).toEqual(['In “Rate”, 1,234 is read as 1234.']);
});

test('numbers are read as a spreadsheet shows them, and codes stay text', () => {
  expect(rates(['$0.45', '£1,200.50', '19%', '0.7 %', '6.5E-05', '０．４５'])).toEqual([
    0.45, 1200.5, 0.19, 0.007, 0.000065, 0.45,
  ]);
  expect(rates(['0,30 €', '1,125 €'])).toEqual([0.3, 1.125]);
  const codes = ['12E3', '$', '0042', '4-5', '10 km'];
  expect(rates(codes)).toEqual(codes);
});

test('headings under a row of groups are found, and a total or a text among numbers is pointed out', () => {
  const { items, notes } = read([
    ['Details', 'Values'],
    ['Name', 'Rate'],
    ['Car', 1],
    ['Van', '#DIV/0!'],
    ['Total', 1],
  ]);
  expect(items[0]).toEqual({ name: 'Car', active: true, columns: { Rate: 1 } });
  expect(notes.slice(1)).toEqual([
    expect.stringContaining('“#DIV/0!” is not a number'),
    expect.stringContaining('“Total”'),
  ]);
});

test('each faulty row is named as the spreadsheet numbers it', () => {
  const rows = [['Name', 'Active'], ['Car'], [], ['car'], ['', 'yes'], ['Van', 'maybe']];
  expect(read(rows).problems).toEqual([
    'Row 4: “car” is in row 2 too.',
    'Row 5: It has no name.',
    'Row 6: Write yes or no under Active, in place of “maybe”.',
  ]);
});

test('an import updates items by name, and keeps the columns that it does not have', () => {
  const current = [
    { name: 'Car', active: true, columns: { rate: 0.4, code: 'C' } },
    { name: 'Van', active: true, columns: { rate: 0.5 } },
    { name: 'Horse', active: true },
  ];
  const imported = read([
    ['Name', 'Rate'],
    ['CAR', 0.45],
    ['Van', 0.5],
    ['Bicycle', 0.2],
  ]);
  expect(mergeItems(current, imported, true)).toEqual({
    items: [
      { name: 'Car', active: true, columns: { rate: 0.45, code: 'C' } },
      current[1],
      { name: 'Horse', active: false },
      { name: 'Bicycle', active: true, columns: { rate: 0.2 } },
    ],
    added: 1,
    changed: 1,
    missing: 1,
  });
  expect(mergeItems(current, imported, false).items[2].active).toBe(true);
});
