import { describe, expect, test } from 'vitest';
import {
  checkValues,
  copyValues,
  describeCell,
  displayAnswer,
  FIELD_TYPES,
  keyValuesOf,
  kindOf,
  resolveForm,
  searchTextsOf,
  TEXT_FORMATS,
  textShapeOf,
  withinRow,
} from '..';
import { EVERYONE } from '../../access';
import { checkTemplate, withType } from '../../templates';
import { fieldsOf } from '../../testing/fixtures';

const ID = '0b1f8c1e-52a4-4a3e-9d2b-7f6a1c9e3d10';
const context = { locale: 'en', currency: 'USD', nameOf: () => 'Trip BUS-20270105-0001' };
const problemWith = (settings, value) => checkValues(fieldsOf({ key: 'a', ...settings }), { a: value }).a;
const publishProblems = (fields) => {
  const route = [{ order: 1, approverType: 'manager', rule: 'any' }];
  return Object.keys(checkTemplate({ name: 'Form', fields, route, useScope: EVERYONE } as any));
};

test.each([
  ...FIELD_TYPES.map((type) => ({ type })),
  ...TEXT_FORMATS.map((format) => ({ type: 'text' as const, format })),
  { type: 'text' as const, mask: 'AA-####' },
])('the sample of %o is valid', (settings) => {
  const [field] = fieldsOf({ key: 'a', required: true, options: ['One'], columns: [], ...settings });
  expect(checkValues([field], { a: kindOf(field.type).sample(field, ID) })).toEqual({});
});

test.each<[object, unknown[], unknown[]]>([
  [{ type: 'time' }, ['00:00', '23:59'], ['24:00', '8:30', '08:60', '08:30:00', 830]],
  [
    { type: 'datetime' },
    ['2027-03-28T02:30'],
    ['2027-02-30T08:30', '2027-01-05T08:30Z', '2027-01-05T', 'T08:30', '2027-01-05T08:30T'],
  ],
  [{ type: 'record' }, [ID], ['FIN-20270105-0001', [ID]]],
  [{ type: 'number', decimals: 0 }, [0, -3, 1e12], [1.5, 1e-7]],
  [{ type: 'number', decimals: 2 }, [1.1, 0.07], [1.005]],
  [{ type: 'text', format: 'email' }, [' Ann@Example.com '], ['ann', 'ann@example', 'a b@example.com']],
  [
    { type: 'text', format: 'phone' },
    ['+886 2 1234-5678', '(030) 123456', '\u202a+1 555\u20110100\u202c'],
    ['call me', '12', '1'.repeat(16)],
  ],
  [
    { type: 'text', format: 'url' },
    ['https://example.com/a?b=c', 'http://intranet:8080'],
    ['javascript:alert(1)', 'https://', 'example', 'https://bank.example@other.example'],
  ],
  [
    { type: 'text', format: 'iban' },
    ['de89 3704 0044 0532 0130 00', 'NO9386011117947'],
    ['DE89370400440532013001', 'DE89'],
  ],
  [{ type: 'text', mask: 'AA-##.#' }, ['Öx-12.3'], ['AB123', 'AB-12x3', 'A1-12.3', 'AB-12.34']],
])('%o takes and refuses the right values', (settings, good, bad) => {
  expect(good.filter((value) => problemWith(settings, value))).toEqual([]);
  expect(bad.filter((value) => !problemWith(settings, value))).toEqual([]);
});

test.each([
  ['AA-####', 'ab1234', 'ab-1234'],
  ['AA-####', 'AB 12 34', 'AB-1234'],
  ['PO-20##/###', '27001', 'PO-2027/001'],
  ['PO-20##/###', 'po-2027/001', 'PO-2027/001'],
  ['###-##', '１２３４５', '123-45'],
  ['###-##', '1234', '1234'],
  ['###-##', '123456', '123456'],
])('the mask %s completes %s as %s', (mask, typed, whole) => {
  expect(textShapeOf(fieldsOf({ key: 'a', type: 'text', mask })[0])?.complete?.(typed)).toBe(whole);
});

test('an IBAN is stored without spaces, shown in fours, and found by either', () => {
  const fields = fieldsOf({ key: 'iban', type: 'text', format: 'iban' });
  const { values } = resolveForm(fields, { iban: 'no93 8601 1117 947' });
  expect(values).toEqual({ iban: 'NO9386011117947' });
  expect(displayAnswer(fields[0], values.iban, context)).toBe('NO93 8601 1117 947');
  expect(searchTextsOf(fields, values, context)).toEqual(['NO9386011117947 NO93 8601 1117 947']);
});

test('a note is never required and keeps no value', () => {
  const fields = fieldsOf({ key: 'terms', type: 'note', required: true });
  expect(checkValues(fields, { terms: 'sent anyway' })).toEqual({});
  expect(resolveForm(fields, { terms: 'sent anyway' }).values).toEqual({});
});

describe('an amount in a chosen currency', () => {
  const currency = { key: 'currency', type: 'select' as const, options: ['EUR', 'GBP'] };
  const cost = { key: 'cost', type: 'money' as const, currencyField: 'currency' };

  test('takes it from its row, or else from the form, or else is in the form’s own', () => {
    const [own, shared] = fieldsOf(
      { key: 'own', type: 'table', columns: fieldsOf(cost, currency) },
      { key: 'shared', type: 'table', columns: fieldsOf(cost) },
    );
    const inForm = { ...context, answers: { currency: 'EUR' } };
    const shownIn = (table, row) => describeCell(table.columns[0], '9.00', withinRow(inForm, table, row));
    expect(shownIn(own, { currency: 'GBP' })).toBe('cost £9.00');
    expect(shownIn(shared, {})).toBe('cost €9.00');
    expect(shownIn(own, {})).toBe('cost $9.00');
    expect(shownIn(own, { currency: 'not a code' })).toBe('cost $9.00');
  });

  test('brings it to a list row, which does not repeat the choice', () => {
    const keyValues = keyValuesOf(fieldsOf(currency, cost), { currency: 'GBP', cost: '9.00' });
    expect(keyValues).toMatchObject([{ value: '9.00', currency: 'GBP' }]);
  });

  test('is published only with a choice of currency codes', () => {
    expect(publishProblems(fieldsOf(currency, { key: 'lines', type: 'table', columns: fieldsOf(cost) }))).toEqual([]);
    expect(publishProblems(fieldsOf(cost))).toEqual(['fields.0.currencyField']);
    expect(publishProblems(fieldsOf(cost, { ...currency, options: ['Euro'] }))).toEqual(['fields.0.currencyField']);
  });
});

test('a mask with nothing to fill in, or beside a format, is not published', () => {
  const fields = fieldsOf({ key: 'a', type: 'text', mask: '--' }, { key: 'b', type: 'text', mask: '#', format: 'url' });
  expect(publishProblems(fields)).toEqual(['fields.0.mask', 'fields.1.mask']);
});

test('a type from a newer server keeps its value, shows it if it is plain, and is never valid', () => {
  const fields = fieldsOf({ key: 'stars', type: 'rating' as any });
  expect(resolveForm(fields, { stars: { of: 5 } }).values).toEqual({ stars: { of: 5 } });
  expect(displayAnswer(fields[0], 4, context)).toBe('4');
  expect(displayAnswer(fields[0], { of: 5 }, context)).toBe('Update the app to see this.');
  expect(checkValues(fields, { stars: 4 })).toHaveProperty('stars');
  expect(copyValues(fields, { stars: 4 })).toEqual({});
});

test('a change of type drops the old type’s settings, and keeps one from a newer server', () => {
  const [field] = fieldsOf({ key: 'a', type: 'text', mask: '##', glow: true } as any);
  expect(withType(field, 'time')).toEqual({
    key: 'a',
    label: 'a',
    type: 'time',
    required: false,
    order: 1,
    glow: true,
  });
});
