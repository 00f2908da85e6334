import { expect, test } from 'vitest';
import { catalog } from '../../catalog';
import {
  checkTemplate,
  dependentsOf,
  fieldsIn,
  followOption,
  keyFromLabel,
  moveItem,
  withField,
  withoutField,
  withType,
} from './index';
import { fieldSchema } from '../forms/schema';

const named = (wanted) => catalog.find(({ name }) => name === wanted)!;

test.each([
  ['Cost center', [], 'cost_center'],
  ['Cost center', ['cost_center', 'cost_center_2'], 'cost_center_3'],
  ['2nd résumé', [], 'nd_resume'],
  ['VAT 20%', [], 'vat_20'],
  ['書名', [], 'field_kc8glp'],
  ['Constructor', [], 'constructor_2'],
  ['x'.repeat(200), [], 'x'.repeat(40)],
])('the label %s gets a valid key that is free', (label, taken, key) => {
  expect(keyFromLabel(label, taken)).toBe(key);
  expect(fieldSchema.shape.key.safeParse(key).success).toBe(true);
});

test('a new type keeps the settings that still apply, and no others', () => {
  const common = { key: 'a', label: 'A', required: true, order: 1, help: 'Help' };
  const amount = { ...common, type: 'money', min: 1, max: 9 } as const;
  expect(withType(amount, 'number')).toEqual({ ...amount, type: 'number' });
  expect(withType(amount, 'select')).toEqual({ ...common, type: 'select', options: [] });
  expect(withType({ ...common, type: 'select', options: ['x'] }, 'date')).toEqual({ ...common, type: 'date' });
});

test('removing a column frees its total, and removing the total frees its step', () => {
  const claim = named('Expense claim');
  const column = { table: 'items', key: 'amount' };
  expect(dependentsOf(claim, column)).toMatchObject([{ rule: { field: { key: 'total' } }, fate: 'dropped' }]);
  expect(withoutField(claim, column).fields.find(({ key }) => key === 'total')?.computed).toBeUndefined();
  expect(withoutField(claim, column).route).toEqual(claim.route);
  expect(withoutField(claim, { key: 'total' }).route.map(({ when }) => when)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('any field or column can be removed from any ready-made form, and only a formula that read it then stops Publish', () => {
  for (const form of catalog) {
    const places = form.fields.flatMap(({ key: table, columns = [] }) => [
      { key: table },
      ...columns.map(({ key }) => ({ key, table })),
    ]);
    for (const place of places) {
      const problems = Object.values(checkTemplate(withoutField(form, place)));
      expect(
        problems.filter((problem) => !problem.includes('(removed)')),
        form.name,
      ).toEqual([]);
    }
  }
});

test('any option of any ready-made form can be reworded, and its conditions follow', () => {
  let neededFollowing = 0;
  for (const form of catalog) {
    for (const table of [undefined, ...form.fields.map(({ key }) => key)]) {
      for (const field of fieldsIn(form, table)) {
        for (const [index, option] of (field.options ?? []).entries()) {
          const reworded = withField(form, { ...field, options: field.options!.with(index, 'Reworded') }, table);
          neededFollowing += Object.keys(checkTemplate(reworded)).length;
          expect(checkTemplate(followOption(reworded, { key: field.key, table }, option, 'Reworded'))).toEqual({});
        }
      }
    }
  }
  expect(neededFollowing).toBeGreaterThan(0);
});

test('a moved item keeps its old number', () => {
  const items = ['a', 'b', 'c'].map((name, index) => ({ name, order: index + 1 }));
  expect(moveItem(items, 0, 2).map(({ name, order }) => name + order)).toEqual(['b2', 'c3', 'a1']);
});
