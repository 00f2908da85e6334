import { expect, test } from 'vitest';
import { reassignTask } from '..';
import { awayTo, role, submitted } from '../testing/submitted-form';

const finance = { roles: ['finance'], managerId: 'cfo' };
const none = { roles: [] };
const staff = { fay: finance, fred: finance, cfo: {}, dan: {} };

test('a task is only cancelled while others hold the step, and the last one goes to the fallback reviewer', () => {
  const form = submitted([role('finance')], staff);
  expect([form.change('fay', none).holders(), form.notices]).toEqual([['fred'], []]);
  expect(form.change('fred', none).holders()).toEqual(['cfo']);
});

test("the role's new holders and its second choice come before the fallback reviewer", () => {
  const form = submitted([{ ...role('finance'), secondChoice: 'audit' }], { ...staff, fred: { roles: ['audit'] } });
  expect(form.change('dan', finance).change('fay', none).holders()).toEqual(['dan']);
  expect(form.change('dan', none).holders()).toEqual(['fred']);
});

test('a task that has not moved yet cannot be decided or passed on', () => {
  const form = submitted([role('finance')], staff);
  form.staff.fay = none;
  expect(() => form.approve('fay')).toThrow(expect.objectContaining({ code: 'conflict' }));
  expect(() => form.pass('fay', 'dan')).toThrow(expect.objectContaining({ code: 'conflict' }));
});

test("a delegate's task lapses with its owner's role, while a task that was passed on stays", () => {
  const people = { ...staff, fred: {} };
  const delegated = submitted([role('finance')], people).change('fay', awayTo('dan'));
  expect(delegated.change('fay', none).holders()).toEqual(['cfo']);
  const passed = submitted([role('finance')], people).pass('fay', 'dan');
  expect(passed.change('fay', none).holders()).toEqual(['dan']);
});

test('an "all" step keeps a place that nobody could take, until an admin fills it', () => {
  const form = submitted([role('finance', 'all')], {
    fay: { roles: ['finance'] },
    fred: { roles: ['finance', 'admin'] },
    dan: {},
  });
  expect(form.change('fay', none).approve('fred').flow.status).toBe('in_review');
  const fill = { actorId: 'fred', toId: 'dan' };
  expect(form.run(reassignTask, fill).run(reassignTask, fill).approve('dan').flow.status).toBe('approved');
});
