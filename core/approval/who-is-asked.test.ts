import { expect, test } from 'vitest';
import {
  checkTemplate,
  EVERYONE,
  fieldsBehindRoute,
  newFlow,
  NOBODY,
  planNextRound,
  renumber,
  resolveForm,
  routingOf,
} from '..';
import { directoryOf, fieldsOf, formulaContext } from '../testing/fixtures';
import { gone, manager, role, submitted, user } from '../testing/submitted-form';

const head = { approverType: 'head', rule: 'any' };
const chosen = { approverType: 'field', approverRef: 'owner', rule: 'any' };
const fields = fieldsOf({ key: 'owner', type: 'user', required: true }, { key: 'about', type: 'user' });
const sites = { north: { parentId: 'root' }, plant: { parentId: 'north' }, south: { parentId: 'root' } };
const financeFor = (...departmentIds) => ({ roles: ['finance'], roleScopes: { finance: departmentIds } });
const definitionOf = (route, someFields = fields) => ({
  name: 'Form',
  fields: someFields,
  route: renumber(route),
  useScope: EVERYONE,
  browseScope: NOBODY,
});

test('a role step asks the nearest holders other than the applicant, and is skipped only with none at any level', () => {
  const send = (people, ann = {}) =>
    submitted(
      [role('finance'), user('last')],
      { ann: { departmentId: 'plant', ...ann }, sue: financeFor('south'), last: {}, ...people },
      { departments: sites },
    );
  const above = { nora: financeFor('north'), all: { roles: ['finance'] } };
  expect(send({ ...above, pat: financeFor('south', 'plant') }).holders()).toEqual(['pat']);
  expect(send(above, financeFor('plant')).holders()).toEqual(['nora']);
  expect(send({ all: above.all }).holders()).toEqual(['all']);
  expect(send({}, financeFor('plant', 'north')).states()).toEqual(['skipped', 'current']);
  expect(() => send({})).toThrow('No approver for step 1');
});

test('a form under way stays with the site that it was sent from', () => {
  const people = { ann: { departmentId: 'north' }, first: {}, nora: financeFor('north'), sue: financeFor('south') };
  const form = submitted([user('first'), role('finance')], people, { departments: sites });
  expect(form.change('ann', { departmentId: 'south' }).approve('first').holders()).toEqual(['nora']);
});

test('a manager step climbs to its level or to the top, past anyone who has left', () => {
  const chain = { ann: { managerId: 'm1' }, m1: { managerId: 'm2' }, m2: { managerId: 'm3' }, m3: {} };
  const askedAt = (level, people = chain) => submitted([{ ...manager, level }], people).holders();
  expect([1, 2, 3, 5].flatMap((level) => askedAt(level))).toEqual(['m1', 'm2', 'm3', 'm3']);
  expect(askedAt(2, { ...chain, m2: { ...chain.m2, ...gone } })).toEqual(['m3']);
});

test('a head step asks the nearest head who is someone else', () => {
  const send = (plant, root) =>
    submitted(
      [head, user('last')],
      { ann: { departmentId: 'plant' }, pat: {}, ceo: {}, last: {} },
      { departments: { ...sites, plant: { ...sites.plant, headId: plant }, root: { headId: root } } },
    );
  expect(
    [send('pat', 'ceo'), send('ann', 'ceo'), send(undefined, 'ceo'), send('ann')].flatMap((form) => form.holders()),
  ).toEqual(['pat', 'ceo', 'ceo', 'last']);
  expect(() => send()).toThrow('No approver for step 1');
});

test('a step asks the person in a field, who may be neither the applicant nor a leaver', () => {
  const send = (owner) => submitted([chosen], { olga: {}, left: gone }, { fields, values: { owner } });
  expect(send('olga').holders()).toEqual(['olga']);
  for (const owner of ['ann', 'left', undefined]) {
    expect(() => send(owner)).toThrow(expect.objectContaining({ details: { fields: { owner: expect.any(String) } } }));
  }
});

test('a preview does not hold an approver who is yet to be chosen against the form', () => {
  const flow = newFlow('r', 'ann');
  const routing = routingOf(flow, definitionOf([chosen]), directoryOf({ ann: {} }));
  const plan = planNextRound(flow, resolveForm(fields, {}, formulaContext), routing);
  expect(plan).toEqual({ steps: [expect.objectContaining({ outcome: 'asked', people: [] })] });
});

test('a confidential form reaches a chosen approver and a head step’s head, but nobody whom it is kept from', () => {
  const send = (route, values) =>
    submitted(
      route,
      { ann: { managerId: 'boss' }, boss: {}, ceo: {}, olga: {} },
      { confidential: true, departments: { root: { headId: 'ceo' } }, fields, values },
    );
  const form = send([chosen, head], { owner: 'olga' });
  expect(() => form.pass('olga', 'ceo')).toThrow('confidential');
  expect(form.approve('olga').holders()).toEqual(['ceo']);
  expect(() => send([chosen], { owner: 'olga', about: 'olga' })).toThrow('No approver');
  expect(() => send([chosen], { owner: 'boss' })).toThrow('No approver');
});

test.each([
  ['route.0.alongside', [{ ...manager, alongside: true }]],
  ['route.0.level', [{ ...head, level: 2 }]],
  ['route.0.passTo', [{ ...manager, passTo: 'holders' }]],
  ['route.0.approverRef', [{ ...chosen, approverRef: 'removed' }]],
  ['route.0.approverRef', [{ ...chosen, approverRef: 'about' }]],
  ['route.1.distinct', [user('olga'), { ...user('olga'), distinct: true }]],
])('Publish points at %s', (path, route) => {
  expect(Object.keys(checkTemplate(definitionOf([...route, chosen, { ...head, alongside: true }])))).toEqual([path]);
});

test('a trial asks for the answers that the route reads, through any calculation', () => {
  const claim = fieldsOf(
    { key: 'purpose', type: 'text' },
    { key: 'nights', type: 'number' },
    { key: 'total', type: 'money', computed: { op: 'formula', formula: '{nights} * 90' } },
    fields[0],
  );
  const route = [{ ...chosen, when: { field: 'total', op: 'gt', value: 500 } }];
  expect(fieldsBehindRoute(definitionOf(route, claim)).map(({ key }) => key)).toEqual(['nights', 'total', 'owner']);
});
