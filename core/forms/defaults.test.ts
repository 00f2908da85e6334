import { expect, test } from 'vitest';
import { followOption, withoutField, withType } from '../templates';
import { checkDefault } from '../templates/check-default';
import { copyValues, describeKeyValues, keyValuesOf, moveToVersion, startRow, startValues } from './index';

const field = (key, type, rest = {}): any => ({ key, label: key, type, required: false, order: 1, ...rest });
const from = (key, type, source, rest = {}) => field(key, type, { default: { from: source }, ...rest });

const facts = {
  now: '2027-03-02T07:30',
  me: { id: 'ann', name: 'Ann', staffNo: 'E17' },
  manager: { id: 'bo', name: 'Bo' },
  departmentName: 'Sales',
  lastAnswers: { plate: 'AB 123', seats: 9, lines: [{ project: 'Old' }, { project: 'Apollo' }] },
};

const checklist = (...items) =>
  field('checks', 'table', {
    fixedRows: true,
    default: { value: items.map((item) => ({ item })) },
    columns: [field('item', 'text'), field('result', 'select', { options: ['Pass', 'Fail'] })],
  });

test('a form starts with each default that has an answer which fits', () => {
  const fields = [
    from('day', 'date', 'today'),
    from('time', 'time', 'now'),
    from('moment', 'datetime', 'now'),
    from('who', 'user', 'me'),
    from('boss', 'user', 'manager'),
    from('department', 'text', 'department'),
    from('number', 'text', 'staffNo'),
    from('plate', 'text', 'last'),
    field('count', 'number', { default: { value: 0 } }),
    from('title', 'text', 'jobTitle'),
    from('site', 'select', 'department', { options: ['Plant'] }),
    from('seats', 'number', 'last', { max: 5 }),
  ];
  expect(startValues(fields, facts)).toEqual({
    day: '2027-03-02',
    time: '07:30',
    moment: '2027-03-02T07:30',
    who: 'ann',
    boss: 'bo',
    department: 'Sales',
    number: 'E17',
    plate: 'AB 123',
    count: 0,
  });
});

test('a row takes its first date and its last answers from the row above, and a first row from its defaults', () => {
  const columns = [
    from('day', 'date', 'today'),
    field('due', 'date'),
    from('project', 'text', 'last', { required: true }),
  ];
  const table = field('lines', 'table', { required: true, columns });
  expect(startValues([table], facts)).toEqual({ lines: [{ day: '2027-03-02', project: 'Apollo' }] });
  const above = { day: '2027-02-10', due: '2027-02-20', project: 'Zeus' };
  expect(startRow(table, facts, above)).toEqual({ day: '2027-02-10', project: 'Zeus' });
});

test.each([
  ['a source of another type', from('a', 'number', 'today')],
  ['a value of another type', field('a', 'date', { default: { value: 'soon' } })],
  ['no value', field('a', 'text', { default: { value: null } })],
  ['an unknown option', field('a', 'select', { options: ['Air'], default: { value: 'Rail' } })],
  ['a value out of range', field('a', 'money', { max: 10, default: { value: '11.00' } })],
  ['a ticked declaration', field('a', 'checkbox', { required: true, default: { value: true } })],
  ['a signature', from('a', 'signature', 'last')],
  ['a calculated field', from('a', 'number', 'last', { computed: { op: 'formula', formula: '1' } })],
  ['a checklist with no lines', checklist()],
  ['a line with a bad cell', checklist(7)],
  ['a line with an unknown column', { ...checklist(), default: { value: [{ what: 'Horn' }] } }],
])('%s is a bad default', (_case, bad) => {
  expect(checkDefault(bad)).toEqual(expect.any(String));
});

test('answers follow their lines into a new version of a checklist, and never into a copy', () => {
  const [before, after] = [checklist('Horn', 'Brakes'), checklist('Lights', 'Brakes')];
  const values = {
    checks: [
      { item: 'Horn', result: 'Pass' },
      { item: 'Brakes', result: 'Fail' },
    ],
  };
  expect(moveToVersion({ version: 1, fields: [before] }, { version: 2, fields: [after] }, values)).toEqual({
    values: { checks: [{ item: 'Lights' }, { item: 'Brakes', result: 'Fail' }] },
    changes: ['The lines of “checks” have changed.'],
  });
  expect(copyValues([before], values)).toEqual({});
});

test('a default follows a reworded option, and goes with its column or its type', () => {
  const way = field('way', 'select', { options: ['Train'], default: { value: 'Rail' } });
  const definition: any = { fields: [way, checklist('Horn')], route: [] };
  expect(followOption(definition, { key: 'way' }, 'Rail', 'Train').fields[0].default).toEqual({ value: 'Train' });
  expect(withoutField(definition, { table: 'checks', key: 'item' }).fields[1].default).toEqual({ value: [{}] });
  expect(withType(way, 'number').default).toBeUndefined();
});

test('a list row shows the answers that the admin picked, labelled where they need it', () => {
  const picked = (key, type) => field(key, type, { inSummary: true });
  const fields = [field('cost', 'money'), picked('Nights', 'number'), picked('guest', 'user'), picked('blank', 'text')];
  const keyValues = keyValuesOf(fields, { cost: '5.00', Nights: 3, guest: 'bo' }, { bo: 'Bo' });
  expect(describeKeyValues(keyValues, { locale: 'en', currency: 'USD', nameOf: () => undefined })).toBe(
    'Nights 3 · Bo',
  );
});
