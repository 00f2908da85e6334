import { expect, test } from 'vitest';
import {
  changedFields,
  checkTemplate,
  copyValues,
  putInOrder,
  renumber,
  shownAsSubmitted,
  startStepValues,
  startValues,
  withRoute,
} from '..';
import { fieldsOf } from '../testing/fixtures';
import { calculated, definitionOf } from '../testing/formulas';

const routeOf = (...steps) =>
  renumber(steps.map((step) => ({ approverType: 'role', approverRef: 'finance', rule: 'any', ...step })));
const table = (more, ...columns) => ({ key: 'rows', type: 'table', columns: fieldsOf(...columns), ...more });
const text = (key, more?) => ({ key, type: 'text', ...more });

const cost = { key: 'cost', type: 'money', step: 2 };
const twice = calculated('twice', 'money', '{cost} * 2');
const when = { formula: '{twice} > 10' };

test.each([
  ['a later step’s condition', [], [{}, {}, { when }], []],
  ['its own step’s condition', [], [{}, { when }], ['route.1.when']],
  ['an earlier step’s condition', [], [{ when }, {}], ['route.0.when']],
  ['a condition alongside', [], [{}, {}, { alongside: true }, { when, alongside: true }], ['route.3.when']],
  ['a step that needs everyone', [], [{ rule: 'all' }, { rule: 'all' }], ['route.1.rule']],
  ['a route without that step', [], [{}], ['fields.0.step']],
  ['the same step’s field that it shows', [text('why', { step: 2, showIf: when })], [{}, {}], []],
  ['the applicant’s field that it shows', [text('why', { showIf: when })], [{}, {}], ['fields.2.showIf']],
  [
    'an earlier field that it requires',
    [text('why', { step: 1, requiredIf: when })],
    [{}, {}],
    ['fields.2.requiredIf'],
  ],
  [
    'a column before its table',
    [table({ step: 2 }, text('a'), text('b', { step: 1 }))],
    [{}, {}],
    ['fields.2.columns.1.step'],
  ],
  ['a table with no column of its own', [table({}, text('a', { step: 1 }))], [{}, {}], ['fields.2.columns']],
  [
    'a currency chosen after its amount',
    [
      { key: 'unit', type: 'select', options: ['EUR'], required: true, step: 1 },
      { key: 'price', type: 'money', currencyField: 'unit' },
    ],
    [{}, {}],
    ['fields.3.currencyField'],
  ],
])('Publish judges a step’s field with %s', (_name, more, steps, paths) => {
  expect(Object.keys(checkTemplate(definitionOf([cost, twice, ...more], { route: routeOf(...steps) })))).toEqual(paths);
});

test('fields follow their step when steps are inserted or moved, and Publish points at those whose step is gone', () => {
  const definition = definitionOf([cost, table({}, text('a'), text('b', { step: 1 }))], { route: routeOf({}, {}) });
  const [first, second] = definition.route;
  const stepsIn = ({ fields }) => [fields[0].step, fields[1].columns[1].step];

  expect(stepsIn(putInOrder({ ...definition, route: [first, second, { ...first, order: -1 }] }))).toEqual([3, 2]);
  expect(stepsIn(withRoute(definition, [second, first]))).toEqual([1, 2]);
  expect(Object.keys(checkTemplate(putInOrder(withRoute(definition, [second]))))).toEqual(['fields.1.columns.1.step']);
});

test('a step’s answers are no part of what the applicant starts with, copies or is seen to have changed', () => {
  const preset = { step: 1, default: { value: 'Set' } };
  const fields = fieldsOf(cost, twice, text('code', preset), table({}, text('a'), text('b', preset)), {
    key: 'done',
    type: 'checkbox',
    step: 1,
  });
  const [facts, sent] = [{ lastAnswers: {} }, { rows: [{ a: 'Taxi' }] }];
  const filled = { cost: '5.00', twice: '10.00', code: 'X', rows: [{ a: 'Taxi', b: 'Y' }], done: false };

  expect(startValues(fields, facts)).toEqual({});
  expect(startStepValues(fields, 1, sent, facts)).toEqual({ code: 'Set', rows: [{ b: 'Set' }] });
  expect(copyValues(fields, filled)).toEqual(sent);
  expect(changedFields(fields, filled, sent)).toEqual([]);
  expect([sent, filled].map((values) => shownAsSubmitted(fields, values).includes(fields[4]))).toEqual([false, true]);
});
