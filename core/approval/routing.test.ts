import { describe, expect, test } from 'vitest';
import {
  estimateDuration,
  findLeftOutSteps,
  resolveForm,
  pendingApprovals,
  readSerialSearch,
  reassignTask,
  remind,
  renumber,
  serialNumber,
  serialSeries,
} from '..';
import { fieldsOf } from '../testing/fixtures';
import { awayTo, gone, manager, role, submitted, user } from '../testing/submitted-form';

describe('who is asked', () => {
  const headed = { departments: { root: { headId: 'head' }, team: { parentId: 'root' } } };

  test('a manager step falls to the department head, but never climbs further', () => {
    expect(submitted([manager], { ann: { managerId: 'bob' }, bob: { status: 'invited' } }).holders()).toEqual(['bob']);
    expect(submitted([manager], { ann: { managerId: 'bob' }, bob: gone, head: {} }, headed).holders()).toEqual([
      'head',
    ]);
    expect(() => submitted([user('head'), manager], { ann: { departmentId: 'team' }, head: {} }, headed)).toThrow(
      'No approver for step 2; contact your administrator.',
    );
  });

  test('if every step would be skipped, the fallback reviewer gets an added last step', () => {
    const form = submitted([user('ann')], { old: { roles: ['admin'] }, young: { roles: ['admin'] } });
    expect(form.holders()).toEqual(['old']);
    expect(form.approve('old').states()).toEqual(['skipped', 'approved']);
    expect(() => submitted([user('ann')], { ann: { roles: ['admin'] } })).toThrow('No approver for step 1');
  });

  test('a step whose condition is false keeps its number, and a blank or hidden value keeps the step', () => {
    const fields = fieldsOf(
      { key: 'paid', type: 'checkbox' },
      { key: 'amount', type: 'money', showIf: { field: 'paid', op: 'eq', value: true } },
    );
    const route = [{ ...user('ceo'), when: { field: 'amount', op: 'gt', value: 5000 } }, user('bob')];
    const leftOut = (values) => findLeftOutSteps(renumber(route), resolveForm(fields, values));
    expect([leftOut({ paid: true }), leftOut({ amount: '1' }), leftOut({ paid: true, amount: '5000.01' })]).toEqual([
      [],
      [],
      [],
    ]);

    const form = submitted(route, { ceo: {}, bob: {} }, { fields, values: { paid: true, amount: '5000' } });
    expect([form.flow.currentStep, form.states()]).toEqual([2, ['left_out', 'current']]);
  });

  test('a step that has lost its approvers goes to the fallback reviewer, or else waits for an admin', () => {
    const route = [user('bob'), user('cat')];
    const covered = submitted(route, { bob: {}, cat: {}, head: {} }, headed);
    expect(covered.change('cat', gone).approve('bob').holders()).toEqual(['head']);

    const vacant = submitted(route, { bob: {}, cat: {}, dan: {} }).change('cat', gone).approve('bob');
    vacant.change('bob', { roles: ['admin'] });
    expect([vacant.flow.status, vacant.holders()]).toEqual(['in_review', []]);
    expect(vacant.run(reassignTask, { actorId: 'bob', toId: 'dan' }).approve('dan').flow.status).toBe('approved');
  });
});

describe('moving a task', () => {
  const board = { bob: { roles: ['board'], managerId: 'cat' }, cat: { roles: ['board'] }, dan: {} };

  test('an "all" step never closes because someone left, while an "any" step needs only those who remain', () => {
    const all = submitted([role('board', 'all')], board)
      .approve('cat')
      .change('bob', gone);
    expect([all.flow.status, all.holders()]).toEqual(['in_review', ['bob']]);
    expect(
      submitted([role('board')], board)
        .change('bob', gone)
        .holders(),
    ).toEqual(['cat']);
  });

  test('a delegate takes waiting tasks and acts on behalf of the holder, until the holder is back', () => {
    const form = submitted([user('bob')], board).change('bob', awayTo('dan'));
    expect(form.notices).toEqual([{ userIds: ['dan'], type: 'approval_requested', actorId: 'ann' }]);
    expect(pendingApprovals(form.flow)).toMatchObject([{ approverId: 'dan', onBehalfOfId: 'bob' }]);
    expect(form.change('eve', {}).change('bob', awayTo('eve')).holders()).toEqual(['eve']);
    expect(form.change('bob', { away: undefined }).notices).toMatchObject([{ userIds: ['bob'] }]);
    expect(pendingApprovals(form.flow).map(({ onBehalfOfId }) => onBehalfOfId)).toEqual([undefined]);
  });

  test.each([
    ['the applicant', 'ann', {}],
    ['deactivated', 'dan', { dan: gone }],
    ['away', 'dan', { dan: awayTo('eve') }],
    ['already on the step', 'cat', {}],
  ])('a task is neither delegated nor passed to someone who is %s', (_why, target, changes) => {
    const form = submitted([role('board', 'all')], { ...board, eve: {}, ...changes });
    expect(() => form.pass('bob', target)).toThrow(expect.objectContaining({ code: 'invalid' }));
    expect(form.change('bob', awayTo(target)).holders()).toEqual(['bob', 'cat']);
  });

  test('an admin reassigns neither their own form nor to themselves', () => {
    const form = submitted([user('bob')], board);
    const approvalId = form.taskOf('bob');
    expect(() => form.run(reassignTask, { actorId: 'ann', approvalId, toId: 'dan' })).toThrow('your own form');
    expect(() => form.run(reassignTask, { actorId: 'dan', approvalId, toId: 'dan' })).toThrow('to yourself');
  });
});

test('the applicant can remind the approvers once an hour', () => {
  const form = submitted([user('bob')], { bob: {} }).run(remind, 'ann');
  form.now = '2027-01-05T09:59:59.000Z';
  expect(() => form.run(remind, 'ann')).toThrow('less than an hour');
  form.now = '2027-01-05T10:00:00.000Z';
  expect(form.run(remind, 'ann').notices).toEqual([{ userIds: ['bob'], type: 'reminder', actorId: 'ann' }]);
});

test('a serial number grows a digit past 9999, and is found however it is typed', () => {
  const series = serialSeries('finance', '2026-01-05');
  expect([serialNumber(series, 7), serialNumber(series, 10000)]).toEqual(['FIN-20260105-0007', 'FIN-20260105-10000']);
  for (const typed of ['FIN-20260105-0007', ' fin202601050007', 'Fin 20260105 0007']) {
    expect(readSerialSearch(typed).serialStart).toBe('FIN-20260105-0007');
  }
  expect(['Per', 'Per Olsson', 'ABC-1'].map(readSerialSearch)).toEqual([undefined, undefined, undefined]);
});

test('the estimate is the 80th percentile, from ten rounds on', () => {
  const durations = [10, 1, 9, 2, 8, 3, 7, 4, 6, 5];
  expect([estimateDuration(durations), estimateDuration(durations.slice(1))]).toEqual([8, null]);
});
