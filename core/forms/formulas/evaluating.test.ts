import { describe, expect, test, vi } from 'vitest';
import {
  checkForm,
  checkValues,
  DEFAULT_CALENDAR,
  displayAnswer,
  emptyRowIndexes,
  NOBODY,
  REQUIRED_MESSAGE,
  resolveForm,
  shownAsSubmitted,
  withoutStaleRates,
} from '../..';
import { fieldsOf, formulaContext, standardRates } from '../../testing/fixtures';
import { calculated, holds, inputs, valueOf } from '../../testing/formulas';

const resolve = (fields, values, checks?) => resolveForm(fieldsOf(...fields), values, formulaContext, checks);
const tableOf = (...columns) => ({ key: 'rows', type: 'table', columns: fieldsOf(...columns) });
const times = ['from', 'to'].map((key) => ({ key, type: 'time' }));

test.each([
  ['1 + 2 * 3 - 4 / 8', {}, 6.5],
  ['=10 - 4 - -3', {}, 9],
  ['0.1 + .2', {}, 0.3],
  ['1 / 3 * 3', {}, 1],
  ['{per-night}-{a} × 2', { 'per-night': 7, a: 1e-7 }, 6.9999998],
  ['round(-2.5) + ROUND(1.005, 2) + ROUND(1250, -2)', {}, 1298.01],
  ['IF({a} = 0, 0, {cost} / {a})', { a: 0, cost: '90' }, 0],
  ['DAYS({trip.start}, {trip.end})', { trip: { start: '2028-02-28', end: '2028-03-01' } }, 3],
  ['DAYS(TODAY(), {day})', { day: '2027-02-28' }, -3],
  ['HOURS({from}, {to})', { from: '22:00', to: '06:30' }, 8.5],
  ['HOURS({from}, {to})', { from: '09:00', to: '09:00' }, 0],
  ['HOURS({left}, {back})', { left: '2027-03-27T22:00', back: '2027-03-29T06:00' }, 32],
  ['SUMIF({t.sort}, " taxi", {t.x})', { t: [{ sort: 'Taxi', x: 2 }, { sort: 'Meal', x: 5 }, { x: 9 }] }, 2],
  ['SUMIF({t.sort}, "Taxi", {t.x})', { t: [{ sort: 'Meal', x: 5 }] }, 0],
  ['COUNT({tags}, {photo}, {t.x}, {a})', { tags: ['Red', 'Blue'], photo: ['f'], t: [{ x: 0 }, {}] }, 4],
])('%s with %j is %s', (formula, values, expected) => {
  expect(valueOf(formula, values)).toBe(expected);
});

describe('blank and unknown', () => {
  const stateOf = (formula, values) =>
    valueOf(formula, values) ?? (holds(`ISBLANK(${formula})`, values) ? 'blank' : 'unknown');

  test.each([
    ['{a} + {b}', {}, 'blank'],
    ['{a} - {b}', { b: 2 }, -2],
    ['MAX(0, {a} * 2 - 8)', {}, 'blank'],
    ['{a} * {b} + {c}', { c: 5 }, 5],
    ['{a} * {b} + {c}', { a: 1, c: 5 }, 'unknown'],
    ['{a} / {b}', { a: 1, b: 0 }, 'unknown'],
    ['MIN({a}, {b}, {t.x})', { b: 4, t: [{}, { x: 6 }] }, 4],
    ['SUM({t.xy})', { t: [{}, {}] }, 'blank'],
    ['SUM({t.xy})', { t: [{}, { x: 2, y: 3 }] }, 6],
    ['SUM({t.xy})', { t: [{ x: 1 }, { x: 2, y: 3 }] }, 'unknown'],
    [
      'SUMIF({t.sort}, "Meal", {t.xy})',
      {
        t: [
          { x: 1, sort: 'Taxi' },
          { x: 2, y: 3, sort: 'Meal' },
        ],
      },
      6,
    ],
    ['COUNT({t.x}) + COUNTIF({t.sort}, "Taxi")', {}, 0],
    ['IF({a} = 0, 0, {b} / {a})', {}, 'blank'],
    ['IF({a} = 0, 0, {b} / {a})', { b: 1 }, 'unknown'],
    ['IF(ISBLANK({a}), 7, 1 / 0)', {}, 7],
  ])('%s with %j is %s', (formula, values, expected) => {
    expect(stateOf(formula, values)).toBe(expected);
  });

  test.each([
    ['{a} <> 1', {}, undefined],
    ['NOT({a} > {b})', { a: 1 }, undefined],
    ['AND({a} > 0, {box})', {}, false],
    ['AND({a} > 0, NOT({box}))', {}, undefined],
    ['OR({a} > 0, {box} = FALSE)', {}, true],
    ['OR({a} > 0, {box})', {}, undefined],
    ['HAS({tags}, "red")', { tags: ['Red'] }, true],
    ['HAS({tags}, "Red")', {}, undefined],
    ['{name} = "straße"', { name: ' STRASSE ' }, true],
    ['{name} = "7"', { name: '007' }, false],
    ['{kind} = “Driver’s meal”', { kind: "Driver's meal" }, true],
    ['{name} = "a ""b"" {c}"', { name: 'a "b" {c}' }, true],
    ['AND({day} <= TODAY(), {from} < "09:30")', { day: '2027-03-02', from: '09:00' }, true],
  ])('the condition %s with %j is %s', (formula, values, expected) => {
    expect(holds(formula, values)).toBe(expected);
  });

  test('an unknown condition hides a field, requires nothing and passes a check', () => {
    const rule = { formula: '{a} > 5' };
    const fields = [
      inputs[0],
      { key: 'why', type: 'text', showIf: rule },
      { key: 'note', type: 'text', requiredIf: rule },
    ];
    const checks = [{ formula: '{a} <= 5', message: 'Five at most.', field: 'a' }];
    expect(resolve(fields, { why: 'stale' }).values).toEqual({});
    expect(checkForm(resolve(fields, {}, checks))).toEqual({});
    expect(checkForm(resolve(fields, { a: 6 }, checks))).toEqual({ a: 'Five at most.', note: REQUIRED_MESSAGE });
  });
});

test('50 minutes at 12.51 are 10.43, and three times 20 minutes are a whole hour', () => {
  const fields = [
    { key: 'rate', type: 'money' },
    tableOf(
      ...times,
      calculated('hours', 'number', 'HOURS({from}, {to})'),
      calculated('pay', 'money', '{hours} * {rate}'),
    ),
    calculated('total', 'number', 'SUM({rows.hours})'),
  ];
  expect(resolve(fields, { rate: '12.51', rows: [{ from: '09:00', to: '09:50' }] }).values.rows[0].pay).toBe('10.43');
  const thirds = resolve(fields, { rows: Array(3).fill({ from: '09:00', to: '09:20' }) });
  expect([thirds.values.total, thirds.test({ field: 'total', op: 'lt', value: 1 })]).toEqual([1, false]);
});

test('what reads a rounded field gets the rounded value', () => {
  const thirds = [
    calculated('m', 'money', '1/3'),
    calculated('d', 'number', '-1/4', { decimals: 1 }),
    calculated('e', 'number', '1/3'),
  ];
  expect(resolve([...thirds, calculated('all', 'number', '3 * ({m} + {d} + {e})')], {}).values.all).toBe(1.09);
});

test('a calculated number whose decimals never end is shown with four of them', () => {
  const shown = (value) => displayAnswer(calculated('hours', 'number', '1'), value, { locale: 'en' });
  expect([25 / 3, 1 / 3000, 0.008125].map(shown)).toEqual(['8.3333', '0.0003333', '0.008125']);
});

test('money that works out below zero is an error on its field, unless it rounds to nothing', () => {
  const fields = fieldsOf(inputs[0], calculated('due', 'money', '{a}'));
  expect(checkValues(fields, { a: -0.005 }, formulaContext)).toEqual({ due: 'The amount cannot be negative.' });
  expect(valueOf('{a}', { a: -0.004 }, 'money')).toBe('0.00');
});

test('a text can be calculated, and an empty one is no value', () => {
  expect([60, 40].map((a) => valueOf('IF({a} >= 50, "Pass", "")', { a }, 'text'))).toEqual(['Pass', undefined]);
});

test('working days follow the company’s week and holidays', () => {
  const calendar = { ...DEFAULT_CALENDAR, workdays: [7, 1, 2, 3, 4], holidays: ['2027-03-02', '2027-03-05'] };
  expect(valueOf('WORKDAYS("2027-03-01", {day})', { day: '2027-03-07' }, 'number', { calendar })).toBe(4);
});

test('LOOKUP reads its own field’s list, and an item without that column is unknown', () => {
  const lists = standardRates({ cars: 0.45, rooms: '80' });
  const values = { car: 'Standard', room: 'Standard', a: 1 };
  expect(valueOf('LOOKUP({car}, "rate") + LOOKUP({room}, "rate")', values, 'money', { lists })).toBe('80.45');
  expect(valueOf('LOOKUP({car}, "rate")', values, 'text', { lists })).toBe('0.45');
  expect(valueOf('LOOKUP({car}, "tax") + {a}', values, 'money', { lists })).toBeUndefined();
});

test('conditions combine, and can test the applicant', () => {
  const { test: check } = resolve(inputs, { a: 1 });
  const [inSales, isAdmin] = [{ departmentIds: ['sales'] }, { roles: ['admin'] }].map((scope) => ({
    applicantIn: { ...NOBODY, ...scope },
  }));
  const unknown = { field: 'b', op: 'gt', value: 0 };
  expect(check({ all: [inSales, { any: [isAdmin, { formula: '{a} = 1' }] }] })).toBe(true);
  expect([check({ all: [isAdmin, unknown] }), check({ any: [isAdmin, unknown] })]).toEqual([false, undefined]);
});

describe('in a table', () => {
  const fields = [
    { key: 'x', type: 'number' },
    { key: 'tax', type: 'number' },
    tableOf(
      calculated('share', 'number', '{gross} / {total}'),
      { key: 'x', type: 'number' },
      calculated('gross', 'number', '{x} * {tax}'),
    ),
    calculated('total', 'number', 'SUM({rows.gross})'),
  ];
  const rows = [{ x: 1 }, { x: 3 }];

  test('a row reads its own cell first, and follows the form and the other rows', () => {
    const before = resolve(fields, { x: 100, tax: 2, rows });
    expect(before.values.rows[0]).toEqual({ x: 1, gross: 2, share: 0.25 });
    expect(before.withValues({ tax: 3, rows }, formulaContext).values.rows[0].gross).toBe(3);
    expect(before.withValues({ tax: 2, rows: [rows[0], { x: 1 }] }, formulaContext).values.rows[0].share).toBe(0.5);
  });

  test('a keystroke works out its own row alone, and a new context all of them', () => {
    const context = { ...formulaContext, lists: standardRates({ cars: 2 }) };
    const lookUp = vi.spyOn(context.lists.get('cars'), 'lookUp');
    const mileage = fieldsOf(
      tableOf(
        { key: 'car', type: 'select', listId: 'cars' },
        inputs[0],
        calculated('due', 'money', '{a} * LOOKUP({car}, "rate")'),
      ),
    );
    const trips = Array.from({ length: 200 }, () => ({ car: 'Standard', a: 1 }));
    const before = resolveForm(mileage, { rows: trips }, context);
    const after = before.withValues({ rows: trips.with(7, { car: 'Standard', a: 2 }) }, context);
    expect(lookUp).toHaveBeenCalledTimes(201);
    expect(after.rows.rows.flatMap((row, index) => (row === before.rows.rows[index] ? [] : index))).toEqual([7]);
    after.withValues(after.typed, { ...context });
    expect(lookUp).toHaveBeenCalledTimes(401);
  });

  test('"required if" and a check on a column hold in each row', () => {
    const shifts = [tableOf(...times, { key: 'why', type: 'text', requiredIf: { formula: '{to} > "18:00"' } })];
    const checks = [{ formula: 'HOURS({from}, {to}) <= 10', message: 'Ten hours at most.', field: 'rows.to' }];
    const typed = { rows: ['17:00', '20:00'].map((to) => ({ from: '09:00', to })) };
    expect(checkForm(resolve(shifts, typed, checks))).toEqual({
      'rows.1.to': 'Ten hours at most.',
      'rows.1.why': REQUIRED_MESSAGE,
      rows: 'Check row 2.',
    });
  });

  test('a row that holds only calculated values is empty', () => {
    const form = resolve([tableOf(inputs[0], calculated('count', 'number', 'COUNT({a})'))], { rows: [{}, { a: 1 }] });
    expect(emptyRowIndexes(form, form.fields[0])).toEqual([0]);
  });
});

test('a submitted round shows what it stored, whatever its conditions would say today', () => {
  const fields = fieldsOf(
    calculated('days', 'number', 'DAYS("2027-01-01", TODAY())'),
    { key: 'why', type: 'text', showIf: { applicantIn: NOBODY } },
    { key: 'late', type: 'checkbox', showIf: { field: 'days', op: 'eq', value: 5 } },
    { key: 'never', type: 'checkbox', showIf: { field: 'days', op: 'gt', value: 5 } },
  );
  expect(shownAsSubmitted(fields, { days: 5, why: 'Ill' }).map(({ key }) => key)).toEqual(['days', 'why', 'late']);
});

describe('a typed rate', () => {
  const currency = { key: 'currency', type: 'select', options: ['JPY', 'GBP'] };
  const line = [
    { key: 'price', type: 'money', currencyField: 'currency' },
    { key: 'rate', type: 'number' },
    { key: 'count', type: 'number' },
    calculated('sum', 'money', '{price} * {count}', { currencyField: 'currency' }),
    calculated('home', 'money', 'ROUND({price} * {rate} * {count}, 2)'),
  ];
  const yen = { price: '900', rate: 0.0065, count: 2 };
  const { rate: _rate, ...cleared } = yen;

  test('is cleared when its row’s currency changes, but not when that is first chosen', () => {
    const fields = fieldsOf(tableOf(currency, ...line));
    const [before, after] = [
      { ...yen, currency: 'JPY' },
      { ...yen, currency: 'GBP' },
    ];
    expect(withoutStaleRates(fields, { rows: [before, before] }, { rows: [before, after] }).rows).toEqual([
      before,
      { ...cleared, currency: 'GBP' },
    ]);
    expect(withoutStaleRates(fields, { rows: [yen] }, { rows: [after] }).rows).toEqual([after]);
  });

  test('is cleared on the form and in every row when the form’s currency changes', () => {
    const fields = fieldsOf(currency, ...line, tableOf(...line));
    const before = { ...yen, currency: 'JPY', rows: [yen, yen] };
    expect(withoutStaleRates(fields, before, { ...before, currency: 'GBP' })).toEqual({
      ...cleared,
      currency: 'GBP',
      rows: [cleared, cleared],
    });
  });
});

describe('effort', () => {
  const squares = Array.from({ length: 199 }, (_, at) => calculated(`n${at + 1}`, 'number', `{n${at}} * {n${at}}`));
  const unlike = Array.from({ length: 200 }, (_, at) => ({ a: 1_000_003 + 2 * at }));

  test('a chain of squares ends as unknown or as nothing, and never grows without bound', () => {
    const chain = [{ key: 'n0', type: 'number' }, ...squares];
    expect(resolve(chain, { n0: 1.1 }).values.n199).toBeUndefined();
    expect(resolve(chain, { n0: 0.9 }).values.n199).toBe(0);
  });

  test('200 unlike quotients add up to the nearest number that can be stored', () => {
    const form = resolve(
      [tableOf(inputs[0], calculated('q', 'number', '1 / {a}')), calculated('total', 'number', 'SUM({rows.q})')],
      { rows: unlike },
    );
    const scaled = unlike.reduce((sum, { a }) => sum + 10n ** 50n / BigInt(a), 0n);
    expect([form.values.total, checkForm(form)]).toEqual([Number(`${scaled}e-50`), {}]);
  });

  test('a form with too many long fractions is refused, and not passed as unknown', () => {
    const slow = Array.from({ length: 60 }, (_, at) => `1/({a}+${at})`).join('+');
    expect(checkForm(resolve([tableOf(inputs[0], calculated('q', 'number', slow))], { rows: unlike })).rows).toMatch(
      /too long/,
    );
  });
});
