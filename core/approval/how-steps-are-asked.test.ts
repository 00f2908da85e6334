import { describe, expect, test } from 'vitest';
import { addApprover, decide, describeRound, removeApprover, shareDoneOf, tasksAddedBy } from '..';
import { fieldsOf } from '../testing/fixtures';
import { awayTo, gone, role, submitted, user } from '../testing/submitted-form';

const alongside = (step) => ({ ...step, alongside: true });
const distinct = (step) => ({ ...step, distinct: true });
const finance = { roles: ['finance'] };
const people = { lee: {}, fay: finance, fred: finance, tess: {}, uma: {}, boss: { roles: ['admin'] } };
const told = (form, type) => form.notices.find((notice) => notice.type === type)?.userIds;
const add = (form, actorId, userId, when) =>
  form.run(addApprover, { actorId, approvalId: form.taskOf(actorId), userId, when });
const takeBack = (form, actorId, addedById = actorId) =>
  form.run(removeApprover, { actorId, approvalId: tasksAddedBy(form.flow, addedById)[0].id });

describe('steps alongside', () => {
  const route = [user('lee'), alongside(role('finance')), user('boss')];

  test('open together, and the route goes on when all have closed', () => {
    const form = submitted(route, people);
    expect([form.holders(), form.flow.currentStep]).toEqual([['lee', 'fay', 'fred'], 1]);
    expect([form.approve('lee').holders(), form.flow.currentStep]).toEqual([['fay', 'fred'], 2]);
    expect([form.approve('fay').holders(), form.flow.currentStep]).toEqual([['boss'], 3]);
  });

  test('a return on one stops the other, without being laid to it', () => {
    const form = submitted(route, people);
    form.run(decide, { actorId: 'fay', approvalId: form.taskOf('fay'), decision: 'returned', comment: 'No' });
    expect([form.states(), form.holders()]).toEqual([['stopped', 'returned', 'not_reached'], []]);
  });

  test('one person on two is asked for one after the other, and an "all" step waits for them', () => {
    const form = submitted([user('fay'), alongside(role('finance', 'all'))], people).approve('fred');
    expect([form.states(), form.holders(), form.notices]).toEqual([['current', 'current'], ['fay'], []]);
    expect(told(form.approve('fay'), 'approval_requested')).toEqual(['fay']);
    expect(form.approve('fay').flow.status).toBe('approved');
  });

  test('one whose partner is left out does not join the step before that', () => {
    const leftOut = { ...user('tess'), when: { field: 'amount', op: 'gt', value: 5 } };
    const answers = { fields: fieldsOf({ key: 'amount', type: 'number' }), values: { amount: 1 } };
    expect(submitted([user('lee'), leftOut, alongside(user('fay'))], people, answers).holders()).toEqual(['lee']);
  });
});

describe('a distinct step', () => {
  const twice = [role('finance'), distinct(role('finance'))];

  test('asks nobody who has approved, in person or through a delegate, and is not passed to them', () => {
    const form = submitted(twice, { ...people, fay: { ...finance, ...awayTo('tess') } }).approve('tess');
    expect(form.holders()).toEqual(['fred']);
    expect(() => form.pass('fred', 'tess')).toThrow('needs a different person');
  });

  test.each([
    [2, twice, { fred: {} }],
    [2, twice, { fred: {}, ann: finance }],
    [2, [user('lee'), distinct(user('ann'))], {}],
    [2, [role('finance', 'all'), twice[1]], {}],
    [3, [...twice, twice[1]], {}],
  ])('blocks the submit at step %i when nobody would be left', (order, route, changes) => {
    expect(() => submitted(route, { ...people, ...changes })).toThrow(`No approver for step ${order}`);
  });

  test.each(['before', 'after'])('waits when its last person leaves %s it opens, and the admins are told', (when) => {
    const form = submitted(twice, { ...people, ann: { managerId: 'lee' }, fred: { ...finance, managerId: 'lee' } });
    if (when === 'before') form.change('fred', gone).approve('fay');
    else form.approve('fay').change('fred', gone);
    expect([form.holders(), told(form, 'approver_needed')]).toEqual([[], ['boss']]);
    expect(form.change('tess', finance).holders()).toEqual(['tess']);
  });

  test('alongside another takes two people, whichever is decided first', () => {
    const route = [twice[0], alongside(twice[1])];
    expect(submitted(route, people).approve('fay').holders()).toEqual(['fred']);
    const secondFirst = add(submitted(route, people), 'fay', 'tess', 'before').approve('fay').approve('tess');
    expect([secondFirst.states(), secondFirst.holders()]).toEqual([['current', 'approved'], ['fred']]);
  });
});

test('a step says whom it may be passed to, and who may be added', () => {
  const send = (passTo) => submitted([{ ...role('finance'), passTo }], people).change('uma', finance);
  expect(send('holders').pass('fay', 'uma').holders()).toEqual(['fred', 'uma']);
  expect(() => send('holders').pass('fay', 'tess')).toThrow('holds the role Finance');
  expect(() => add(send('holders'), 'fay', 'tess', 'after')).toThrow('holds the role Finance');
  expect(() => send('nobody').pass('fay', 'uma')).toThrow('cannot be given');
  expect(() => add(send('nobody'), 'fay', 'uma', 'before')).toThrow('cannot be given');
});

describe('an added approver', () => {
  const withTess = (when, staff = people) => add(submitted([user('lee')], staff), 'lee', 'tess', when);

  test('hands the form back when added before, once those whom they added have approved too', () => {
    const form = add(withTess('before'), 'tess', 'uma', 'after');
    expect([form.holders(), form.approve('tess').holders(), form.approve('uma').holders()]).toEqual([
      ['tess'],
      ['uma'],
      ['lee'],
    ]);
    expect(told(form, 'approval_requested')).toEqual(['lee']);
  });

  test('counts in how far the step has come', () => {
    const shareOf = ({ flow }) => shareDoneOf(describeRound(flow)[0]);
    expect([shareOf(withTess('after')), shareOf(withTess('after').approve('lee'))]).toEqual([0.25, 0.75]);
  });

  test('keeps their place after a task that is passed on', () => {
    const form = withTess('after').pass('lee', 'uma');
    expect([form.holders(), form.approve('uma').holders()]).toEqual([['uma'], ['tess']]);
    expect(form.approve('tess').flow.status).toBe('approved');
  });

  test.each(['before', 'after'])('%s is still asked when another holder of an "any" step approves', (when) => {
    const form = add(submitted([role('finance')], people), 'fay', 'tess', when).approve('fred');
    expect(form.holders()).toEqual(['tess']);
    expect(form.approve('tess').flow.status).toBe('approved');
  });

  test('is taken back only by whoever added them', () => {
    expect(() => takeBack(withTess('before'), 'tess', 'lee')).toThrow('Only whoever added');
    expect(takeBack(add(withTess('before'), 'tess', 'uma', 'before'), 'lee').holders()).toEqual(['lee']);
    expect(takeBack(withTess('after').approve('lee'), 'lee').flow.status).toBe('approved');
  });

  test('who has left or gone away by their turn is stood in for', () => {
    const staff = { ...people, tess: { managerId: 'uma' } };
    expect(withTess('after', staff).change('tess', gone).approve('lee').holders()).toEqual(['uma']);
    expect(withTess('after').change('tess', awayTo('fay')).approve('lee').holders()).toEqual(['fay']);
  });
});
