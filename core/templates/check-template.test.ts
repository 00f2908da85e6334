import { expect, test } from 'vitest';
import { checkTemplate, EVERYONE, isInScope, NOBODY } from '..';
import { directoryOf, fieldsOf } from '../testing/fixtures';

const text = { key: 'a', type: 'text' };
const step = { order: 1, approverType: 'manager', rule: 'any' };
const good = { name: 'Form', fields: fieldsOf(text), route: [step], useScope: EVERYONE, browseScope: NOBODY };
const shownIf = (key, field) => ({ key, type: 'text', showIf: { field, op: 'eq', value: 'x' } });

test.each([
  [[], {}],
  [['fields.1.key'], { fields: fieldsOf(text, text) }],
  [['fields.0.min'], { fields: fieldsOf({ key: 'a', type: 'number', min: 2, max: 1 }) }],
  [['fields.0.options'], { fields: fieldsOf({ key: 'a', type: 'select' }) }],
  [['fields.0.showIf'], { fields: fieldsOf(shownIf('a', 'missing')) }],
  [['fields.0.showIf', 'fields.1.showIf'], { fields: fieldsOf(shownIf('a', 'b'), shownIf('b', 'a')) }],
  [
    ['fields.0.computed'],
    { fields: fieldsOf({ key: 'a', type: 'money', computed: { op: 'sum', field: 'x', column: 'y' } }) },
  ],
  [
    ['fields.0.columns.0.type'],
    { fields: fieldsOf({ key: 'a', type: 'table', columns: fieldsOf({ key: 'b', type: 'table' }) }) },
  ],
  [['route'], { route: [] }],
  [['route.0.approverRef'], { route: [{ ...step, approverType: 'role' }] }],
  [['route.0.when'], { route: [{ ...step, when: { field: 'a', op: 'gt', value: 5 } }] }],
  [['useScope'], { useScope: NOBODY }],
])('publishing is stopped by %j', (paths, change) => {
  expect(Object.keys(checkTemplate({ ...good, ...change }))).toEqual(paths);
});

test('a scope is the union of its lists, reaches down departments, and gives way to exclusions', () => {
  const directory = directoryOf(
    { top: {}, seller: { departmentId: 'export' }, clerk: { roles: ['hr'] } },
    { sales: { parentId: 'root' }, export: { parentId: 'sales' } },
  );
  const within = (scope) =>
    [...directory.people.values()]
      .filter((one) => isInScope({ ...NOBODY, ...scope }, one, directory))
      .map(({ id }) => id);
  expect(within({})).toEqual([]);
  expect(within({ departmentIds: ['sales'], roles: ['hr'] })).toEqual(['seller', 'clerk']);
  expect(within({ ...EVERYONE, userIds: ['seller'], excludeDepartmentIds: ['sales'] })).toEqual(['top', 'clerk']);
});
