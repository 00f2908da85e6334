import { expect, test } from 'vitest';
import { groupBySection, moveField, withoutField } from '..';
import { fieldsOf } from '../testing/fixtures';

const headings = { b: 'Trip', d: 'Costs', f: 'Notes' };
const fields = fieldsOf(...[...'abcdef'].map((key) => ({ key, type: 'text' as const, section: headings[key] })));
const outline = (list) =>
  groupBySection(list)
    .map(({ heading = '', fields: members }) => `${heading}(${members.map(({ key }) => key).join('')})`)
    .join(' ');

test.each([
  ['b', '(a) Trip(c) Costs(de) Notes(f)'],
  ['c', '(a) Trip(b) Costs(de) Notes(f)'],
  ['f', '(a) Trip(bc) Costs(de)'],
])('removing %s leaves %s', (key, expected) => {
  expect(outline(withoutField({ fields, route: [] }, { key }).fields)).toBe(expected);
});

test.each([
  [1, 2, '(a) Trip(cb) Costs(de) Notes(f)'],
  [2, 1, '(a) Trip(cb) Costs(de) Notes(f)'],
  [1, 3, '(a) Trip(c) Costs(dbe) Notes(f)'],
  [1, 0, '(ba) Trip(c) Costs(de) Notes(f)'],
  [0, 5, 'Trip(bc) Costs(de) Notes(fa)'],
  [5, 3, '(a) Trip(bc) Notes(f) Costs(de)'],
])('moving field %i to %i gives %s', (from, to, expected) => {
  expect(outline(moveField(fields, from, to))).toBe(expected);
});

test('a section of one field is moved past another section a step at a time', () => {
  expect(outline(moveField(moveField(fields, 5, 4), 4, 3))).toBe('(a) Trip(bc) Notes(f) Costs(de)');
});
