import { describe, expect, test } from 'vitest';
import {
  checkTemplate,
  dependentsOf,
  FieldNames,
  findMistake,
  followOption,
  NOBODY,
  sampleFormula,
  translateSpan,
  withoutField,
} from '..';
import { fieldsOf, formulaContext, standardRates } from '../testing/fixtures';
import { calculated, definitionOf, inputs, problemsOf } from '../testing/formulas';

const problemWith = (formula, type = 'number', fields = inputs, more = {}) =>
  problemsOf([calculated('result', type, formula, more), ...fields])['fields.0.computed'];
const nested = (levels) => `${'ABS('.repeat(levels)}1${')'.repeat(levels)}`;

test.each([
  ['', 'Enter a formula', 1],
  ['{a} + * 2', 'is needed here', 7],
  ['{a} {b}', 'A sign such as', 5],
  ['2 * ({a} + 1', 'never closed', 5],
  ['{a})', 'closes nothing', 4],
  ['1 + {a', 'no closing brace', 5],
  ['IF({name} = "x, 1, 2)', 'no closing quote', 13],
  ['constructor("x")', 'no function called', 1],
  ['a + 1', 'in {braces}', 1],
  ['1 + DAYS({day})', 'DAYS(from, to)', 5],
  ['MIN({a}, 5,000)', 'without commas', 12],
  ['1 + {nights}', 'no field called “nights”', 5],
  ['{__proto__}', 'no field called', 1],
  ['{a.start}', 'no field called', 1],
  ['{x}', 'no field called', 1],
  ['{a} + {name}', 'should be a number, but it is text', 7],
  ['{day} + 1', 'but it is a date', 1],
  ['{a} > 1', 'but it is a yes or no', 1],
  ['{t.x} + 1', 'whole column', 1],
  ['IF({a}, 1, 2)', 'should be a yes or no', 4],
  ['IF({box}, 1, "no")', 'but it is text', 14],
  ['IF({day} < "soon", 1, 2)', 'should be a date', 12],
  ['IF({day} < {from}, 1, 2)', 'but it is a time', 12],
  ['HOURS({from}, {back})', 'should be a time', 15],
  ['COUNTIF({a}, 1)', 'should be a column', 9],
  ['COUNTIF({t.sort}, "Bus")', 'no option “Bus”', 19],
  ['LOOKUP({kind}, "rate")', 'shared list', 8],
  ['1 + {result}', 'depends on itself', 5],
  [nested(33), '32 levels', 132],
  ['1+'.repeat(500) + '1', '1,000 characters', 1001],
])('Publish refuses %s, and points at the place', (formula, words, character) => {
  expect(problemWith(formula)).toContain(words);
  expect(problemWith(formula)).toContain(`See character ${character}.`);
});

test.each([
  [nested(32), 'number'],
  ['1+'.repeat(499) + '11', 'number'],
  [
    'IF(AND({day} <= "2027-01-31", HAS({tags}, "red"), NOT(ISBLANK({photo}))), {cost} * LOOKUP({car}, "rate"), 0)',
    'money',
  ],
  ['WORKDAYS(MAX({trip.start}, TODAY()), {trip.end}) + HOURS({from}, "17:00")', 'number'],
  ['IF({who} = {who}, LOOKUP({car}, "plate"), {kind})', 'text'],
])('Publish accepts %s', (formula, type) => {
  expect(problemWith(formula, type)).toBeUndefined();
});

test('every kind of rule is checked, each at its own path', () => {
  const bad = { formula: '{a} + 1' };
  const field = { key: 'z', type: 'text', showIf: { any: [] }, requiredIf: { all: [{ applicantIn: NOBODY }] } };
  const problems = problemsOf([field, ...inputs], {
    when: { all: [{ any: [bad] }] },
    checks: [{ ...bad, message: ' ', field: 'gone' }],
  });
  expect(Object.keys(problems)).toEqual([
    'fields.0.showIf',
    'fields.0.requiredIf',
    'route.0.when',
    'checks.0.formula',
    'checks.0.message',
    'checks.0.field',
  ]);
});

test('a list’s missing column is refused where the lists are known', () => {
  const definition = definitionOf([calculated('due', 'money', 'LOOKUP({car}, "rat")'), ...inputs]);
  expect(checkTemplate(definition, standardRates({ cars: 1 }))['fields.0.computed']).toContain(
    'no column called “rat”',
  );
});

test('a cycle through a table is marked on its members, and a share of a total is no cycle', () => {
  const formOf = (totalled) => [
    { key: 't', type: 'table', columns: fieldsOf(inputs[0], calculated('share', 'number', '{a} / {total}')) },
    calculated('total', 'number', `SUM({t.${totalled}})`),
    calculated('twice', 'number', '2 * {total}'),
  ];
  expect(problemsOf(formOf('a'))).toEqual({});
  expect(Object.keys(problemsOf(formOf('share')))).toEqual(['fields.0.columns.1.computed', 'fields.1.computed']);
});

test('tables whose formulas would take long in 200 rows are refused', () => {
  const columns = fieldsOf(...['p', 'q'].map((key) => calculated(key, 'number', '1+'.repeat(400) + '1')));
  expect(problemsOf([{ key: 't', type: 'table', columns }])).toEqual({
    'fields.0.columns.1.computed': expect.stringContaining('more formulas'),
  });
});

describe('amounts in a chosen currency', () => {
  const foreign = [
    { key: 'currency', type: 'select', options: ['JPY', 'GBP'] },
    ...['amount', 'tip'].map((key) => ({ key, type: 'money', currencyField: 'currency' })),
    { key: 'rate', type: 'number' },
  ];
  const fields = [
    ...foreign,
    { key: 'home', type: 'money' },
    { key: 'count', type: 'number', decimals: 0 },
    { key: 't', type: 'table', columns: fieldsOf(...foreign) },
  ];

  test.each([
    '{amount}',
    '{amount} + {home}',
    '{amount} * 2',
    '{amount} * {count}',
    'SUM({t.amount}) * {rate}',
    'MAX({amount}, 100) * {rate}',
    'IF({amount} > {home}, 1, 2)',
  ])('%s is refused', (formula) => {
    expect(problemWith(formula, 'money', fields)).toContain('Multiply it by a rate');
  });

  test('they add up within one currency, and anywhere once multiplied by a rate', () => {
    expect(problemWith('({amount} + {tip}) * {rate} - {home}', 'money', fields)).toBeUndefined();
    expect(
      problemWith('MAX(0, {amount} * {count} - {tip})', 'money', fields, { currencyField: 'currency' }),
    ).toBeUndefined();
    expect(problemWith('{home}', 'money', fields, { currencyField: 'currency' })).toContain('Multiply it by a rate');
  });

  test('a simple total and a simple threshold are refused too', () => {
    const total = { key: 'total', type: 'money', computed: { op: 'sum', field: 't', column: 'amount' } };
    const problems = problemsOf([total, ...fields], { when: { field: 'amount', op: 'gt', value: 500 } });
    expect(Object.keys(problems)).toEqual(['fields.0.computed', 'route.0.when']);
  });
});

describe('editing', () => {
  test('a reworded option is followed, brackets and quotes intact, and no other text is', () => {
    const formula = 'IF( ({kind}=“hotel”) , IF({name} = "Hotel", (1 + 2) * 3, 0), 0)';
    const when = { any: [{ field: 'kind', op: 'in', value: ['Hotel'] }] };
    const { fields, route } = followOption(
      definitionOf([calculated('n', 'number', formula), ...inputs], { when }),
      { key: 'kind' },
      'Hotel',
      'B&B ("$&")',
    );
    expect(fields[0].computed.formula).toBe('IF( ({kind}="B&B (""$&"")") , IF({name} = "Hotel", (1 + 2) * 3, 0), 0)');
    expect(route[0].when.any[0].value).toEqual(['B&B ("$&")']);
  });

  test('removing a column names the formulas that it breaks, which do not take the form’s field of that key', () => {
    const showIf = {
      all: [
        { field: 'a', op: 'gt', value: 1 },
        { field: 'b', op: 'gt', value: 1 },
      ],
    };
    const columns = fieldsOf({ ...inputs[0], label: 'Rate' }, calculated('due', 'number', '{a} * 2', { showIf }));
    const checks = [{ formula: '{b} > 0', message: 'No.', field: 't.a' }];
    const definition = definitionOf([{ key: 't', type: 'table', columns }, inputs[0], inputs[1]], { checks });
    const place = { table: 't', key: 'a' };
    expect(dependentsOf(definition, place).map(({ rule, fate }) => `${rule.setting} ${fate}`)).toEqual([
      'showIf reduced',
      'computed broken',
      'check dropped',
    ]);
    expect(checkTemplate(withoutField(definition, place))).toEqual({
      'fields.0.columns.0.computed': expect.stringContaining('“Rate (removed)”'),
    });
  });

  test('a formula is shown and typed with labels, even ones that repeat or hold braces', () => {
    const fields = fieldsOf(
      { key: 'a', label: 'No. of {nights}', type: 'number' },
      { key: 'b', label: 'no. of nights', type: 'number' },
      { key: 'trip', label: '出張', type: 'daterange' },
    );
    const names = new FieldNames({ fields });
    const [stored, shown] = [
      '{a} + {b} + {trip.end} + "{a}"',
      '{No. of nights} + {no. of nights (2)} + {出張.end} + "{a}"',
    ];
    expect([names.toLabels(stored), names.toKeys(shown)]).toEqual([shown, stored]);
    const { start, end } = translateSpan(findMistake({ formula: stored }, { fields }).span, stored, shown);
    expect(shown.slice(start, end)).toBe('{出張.end}');
  });

  test('a quote in a label does not close a text that was only begun', () => {
    const names = new FieldNames({ fields: fieldsOf({ key: 'a', label: 'Pipe, 2" wide', type: 'number' }) });
    expect(names.toKeys(names.toLabels('"x + {a}'))).toBe('"x + {a}');
  });

  test('a sample names the answers that it made up', () => {
    const fields = fieldsOf(...inputs);
    const sample = sampleFormula(
      'HOURS({from}, {to}) * SUM({t.x}) * DAYS({trip.start}, {trip.end})',
      { fields },
      formulaContext,
      fields[4],
    );
    expect(sample).toMatchObject({
      result: '595.00',
      answers: [{ values: ['09:00'] }, { values: ['17:30'] }, { values: [10, 4] }, { path: 'trip' }],
    });
  });
});
