import { createRequire } from 'node:module';
import { CATEGORIES, checkTemplate, EVERYONE, JOB_ROLES, NOBODY } from '@form-approval/core';
import { endpoints } from '@form-approval/core/api';
import { expect, test } from 'vitest';
import { catalog } from './index';

const icons = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json',
);

test('there are at least 110 forms, and more than 10 in each category', () => {
  expect(catalog.length).toBeGreaterThanOrEqual(110);
  for (const category of CATEGORIES)
    expect(catalog.filter((form) => form.category === category).length).toBeGreaterThan(10);
});

test('no form is another under a new name', () => {
  expect(new Set(catalog.map(({ name }) => name)).size).toBe(catalog.length);
  expect(
    new Set(
      catalog.map(({ fields }) =>
        fields
          .map(({ key }) => key)
          .sort()
          .join(),
      ),
    ).size,
  ).toBe(catalog.length);
});

test.each(catalog)('$name is complete, and can be published as it is', (form) => {
  const { fields, route, confidential, browseScope } = form;
  expect(endpoints['PUT /templates/:id'].body.parse(form)).toEqual(form);
  expect(checkTemplate(form)).toEqual({});
  expect(form.icon in icons, `the icon ${form.icon}`).toBe(true);
  expect(form.description).toMatch(/^.{20,75}\.$/);
  expect(fields.length).toBeGreaterThanOrEqual(6);
  expect(new Set(fields.map(({ label }) => label)).size, 'different labels').toBe(fields.length);
  expect(
    route.some(({ when }) => !when),
    'a step that is always asked',
  ).toBe(true);

  // A blank value keeps its step, so a step that tested an optional field would be asked by surprise.
  for (const tested of route.flatMap(({ when }) => fields.filter(({ key }) => key === when?.field))) {
    expect(!tested.showIf && (tested.required || !!tested.computed || tested.type === 'checkbox'), tested.key).toBe(
      true,
    );
  }

  expect(form.useScope).toEqual(EVERYONE);
  expect(browseScope).toEqual(confidential ? NOBODY : { ...NOBODY, roles: [expect.toBeOneOf([...JOB_ROLES])] });
});

test('confidential forms have no manager step, but a second choice and a list of the people concerned', () => {
  const confidential = catalog.filter((form) => form.confidential);
  expect(confidential.map(({ name }) => name)).toEqual(['Whistleblowing report', 'Grievance']);
  expect(confidential.flatMap(({ route }) => route.map(({ approverType }) => approverType))).not.toContain('manager');
  for (const { route, fields } of confidential) {
    expect(route.every(({ secondChoice, approverRef }) => secondChoice && secondChoice !== approverRef)).toBe(true);
    expect(fields.flatMap(({ columns = [] }) => columns.map(({ type }) => type))).toContain('user');
  }
});
