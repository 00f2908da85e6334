import { expect, test } from 'vitest';
import { ListIndex } from '../lists';
import { lastAnswersIn, startFromCopy, startRow, startValues } from './index';

const field = (key, type, rest = {}): any => ({ key, label: key, type, required: false, order: 1, ...rest });
const LAST = { default: { from: 'last' } };
const factsWith = (lastAnswers, lists?) => ({
  now: '2027-03-02T07:30',
  me: { id: 'ann', name: 'Ann' },
  departmentName: 'Sales',
  lastAnswers,
  lists,
});
const startAfter = (fields, submitted) => startValues(fields, factsWith(lastAnswersIn(fields, submitted)));

test('no default chooses an item that its list does not offer', () => {
  const projects = new ListIndex([
    { name: 'Apollo', active: false },
    { name: 'Gemini', active: true },
  ]);
  const listed = (key, preset) => field(key, 'select', { listId: 'projects', default: preset });
  const fields = [
    listed('closed', { from: 'last' }),
    listed('open', { from: 'last' }),
    listed('set', { value: 'Apollo' }),
    listed('own', { from: 'department' }),
  ];
  const facts = factsWith({ closed: 'Apollo', open: 'Gemini' }, new Map([['projects', projects]]));
  expect(startValues(fields, facts)).toEqual({ open: 'Gemini' });
});

test('the last rate is repeated only with its currency, on a form and in a row', () => {
  const claim = (currency = {}) => [
    field('currency', 'select', { options: ['JPY', 'GBP'], ...currency }),
    field('cost', 'money', { currencyField: 'currency' }),
    field('rate', 'number', LAST),
    field('due', 'money', { computed: { op: 'formula', formula: '{cost} * {rate}' } }),
  ];
  const yen = { currency: 'JPY', rate: 0.0065 };
  expect(startAfter(claim(LAST), yen)).toEqual(yen);
  expect(startAfter(claim(), yen)).toEqual({});
  expect(startAfter(claim({ default: { value: 'GBP' } }), yen)).toEqual({ currency: 'GBP' });
  expect(startRow(field('costs', 'table', { columns: claim(LAST) }), factsWith({}), yen)).toEqual(yen);
  expect(startRow(field('costs', 'table', { columns: claim() }), factsWith({}), yen)).toEqual({});
});

test('each line of a checklist starts with its own last answer', () => {
  const meters = field('meters', 'table', {
    fixedRows: true,
    default: { value: [{ meter: 'Gas' }, { meter: 'Power' }, { meter: 'Water' }] },
    columns: [field('meter', 'text'), field('reading', 'number', LAST)],
  });
  const [gas, water] = [
    { meter: 'Gas', reading: 11 },
    { meter: 'Water', reading: 99 },
  ];
  expect(startAfter([meters], { meters: [gas, water] })).toEqual({
    meters: [gas, { meter: 'Power' }, water],
  });
});

test('a copy of a form is dated when it is started', () => {
  const fields = [
    field('day', 'date', { default: { from: 'today' } }),
    field('at', 'time', { default: { from: 'now' } }),
    field('due', 'date'),
    field('cleared', 'text', { default: { value: 'Usual' } }),
  ];
  const copy = startFromCopy(fields, { day: '2027-01-05', at: '16:00', due: '2027-06-01' }, factsWith({}));
  expect(copy).toEqual({ day: '2027-03-02', at: '07:30', due: '2027-06-01' });
});
