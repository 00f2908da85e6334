import { describe, expect, test } from 'vitest';
import { addApprover, reassignTask, removeApprover, tasksAddedBy } from '..';
import { gone, role, submitted, user } from '../testing/submitted-form';

const finance = { roles: ['finance'] };
const people = { lee: {}, fay: finance, fred: finance, tess: {}, uma: {}, boss: { roles: ['admin'] } };
const add = (form, actorId, userId, when) =>
  form.run(addApprover, { actorId, approvalId: form.taskOf(actorId), userId, when });

test('a distinct "all" step closes when the last person whom it waited for approves the step alongside', () => {
  const route = [role('legal'), { ...role('finance', 'all'), alongside: true, distinct: true }];
  const form = submitted(route, { ...people, lee: { roles: ['legal'] }, fay: { roles: ['legal', 'finance'] } });
  expect(form.approve('fred').approve('fay').flow.status).toBe('approved');
});

describe('when an added approver leaves and no fallback reviewer may follow them', () => {
  const withoutTess = (step, adderId) =>
    add(submitted([{ ...step, distinct: true }], people), adderId, 'tess', 'before').change('tess', gone);

  test('another of the step’s own approvers signs in their place', () => {
    const form = withoutTess(role('finance'), 'fay').approve('fred');
    expect(form.holders()).toEqual(['fay']);
    expect(form.approve('fay').flow.status).toBe('approved');
  });

  test('with nobody else the admins are told, and can give the place to someone', () => {
    const form = withoutTess(user('lee'), 'lee').approve('lee');
    expect(form.notices).toMatchObject([{ type: 'approver_needed', userIds: ['boss'] }]);
    expect(form.run(reassignTask, { actorId: 'boss', toId: 'uma' }).approve('uma').flow.status).toBe('approved');
  });

  test.each(['any', 'all'])('whoever added them to a confidential "%s" step can still take that back', (rule) => {
    const form = submitted([user('tess'), { ...user('lee'), rule }], people, { confidential: true }).approve('tess');
    add(form, 'lee', 'tess', 'after').approve('lee').change('tess', gone);
    expect([form.flow.status, form.holders()]).toEqual(['in_review', []]);
    form.run(removeApprover, { actorId: 'lee', approvalId: tasksAddedBy(form.flow, 'lee')[0].id });
    expect(form.flow.status).toBe('approved');
  });
});
