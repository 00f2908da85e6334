import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addComment,
  allowedActions,
  decide,
  describeRound,
  isClosed,
  markViewed,
  newFlow,
  passTask,
  pendingApprovals,
  reassignTask,
  Refusal,
  renumber,
  rerouteTasks,
  submit,
  withdraw,
  withSteps,
} from '..';
import { directoryOf, fieldsOf } from '../testing/fixtures';

const IDS = ['ann', 'b', 'c', 'd', 'e', 'f'];
const NOW = '2027-01-05T09:00:00.000Z';
const someone = fc.constantFrom(...IDS);
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const person = fc.record({ managerId: maybe(someone), roles: fc.subarray(['admin', 'x', 'y']) });
const step = fc
  .tuple(
    fc.oneof(
      fc.constant({ approverType: 'manager' }),
      someone.map((approverRef) => ({ approverType: 'user', approverRef })),
      fc.constantFrom('x', 'y', 'employee').map((approverRef) => ({ approverType: 'role', approverRef })),
    ),
    fc.constantFrom('any', 'all'),
    maybe(fc.constant({ field: 'amount', op: 'gt', value: 5 })),
  )
  .map(([who, rule, when]) => ({ ...who, rule, when }));

const KINDS =
  'submit submit approve approve approve approve approve stale rejected returned withdraw comment view pass reassign leave away away back';
const move = fc.record({ kind: fc.constantFrom(...KINDS.split(' ')), pick: fc.nat(), a: someone, b: someone });
const world = fc.record({
  people: fc.record(Object.fromEntries(IDS.map((id) => [id, person]))),
  headId: maybe(someone),
  route: fc.array(step, { minLength: 1, maxLength: 4 }),
  confidential: fc.boolean(),
  moves: fc.array(move, { minLength: 10, maxLength: 40 }),
});

function play(flow, { kind, pick, a, b }, people, contextNow) {
  const tasks = kind === 'stale' ? flow.approvals : pendingApprovals(flow);
  const { id: approvalId = 'none', approverId: actorId = a } = tasks[pick % tasks.length] ?? {};
  if (kind === 'leave' && a !== 'ann') people[a].status = 'deactivated';
  if (kind === 'away') people[a].away = { from: '2027-01-01', to: '2027-01-31', delegateId: b };
  if (kind === 'back') for (const id of IDS) delete people[id].away;
  const context = contextNow();
  const deciding = (decision) => () => decide(flow, { actorId, approvalId, decision, comment: 'why' }, context);
  const moves = {
    submit: () => submit(flow, { actorId: 'ann', values: { amount: pick % 10 }, currency: 'USD' }, context),
    approve: deciding('approved'),
    stale: deciding('approved'),
    rejected: deciding('rejected'),
    returned: deciding('returned'),
    withdraw: () => withdraw(flow, a, context),
    comment: () => addComment(flow, { actorId: a, commentId: String(pick), body: 'hello' }, context),
    view: () => markViewed(flow, a, context),
    pass: () => passTask(flow, { actorId, approvalId, toId: b }, context),
    reassign: () =>
      reassignTask(flow, { actorId: a, approvalId: tasks.length ? approvalId : undefined, toId: b }, context),
    leave: () => rerouteTasks(flow, context),
    away: () => rerouteTasks(flow, context),
    back: () => rerouteTasks(flow, context),
  };
  try {
    return moves[kind]().flow;
  } catch (error) {
    if (error instanceof Refusal) return flow;
    throw error;
  }
}

function checkInvariants(before, flow, { template, directory, applicant }) {
  const pending = pendingApprovals(flow);
  if (isClosed(before)) expect(flow, 'closed is final').toEqual(before);
  expect(
    flow.approvals.map(({ approverId }) => approverId),
    'no self-approval',
  ).not.toContain('ann');
  expect(allowedActions(flow, 'ann', NOW, { template, directory, applicant })).not.toContain('approve');
  expect(flow.timeline.slice(0, before.timeline.length), 'history only grows').toEqual(before.timeline);
  expect(
    flow.timeline.every(({ seq }, index) => seq === index + 1),
    'no gaps',
  ).toBe(true);
  if (flow.status !== 'in_review') expect(pending, 'nothing waits on a form that is not in review').toEqual([]);
  expect(pending.every((one) => one.round === flow.round && one.step === flow.currentStep)).toBe(true);
  expect(withSteps(flow, template.route).steps, 'the steps agree with the events').toEqual(flow.steps);

  const steps = describeRound(flow);
  for (const { approvals, state, rule } of steps) {
    const people = approvals.flatMap((one) => [one.approverId, one.onBehalfOfId ?? []].flat());
    if (rule === 'all') expect(new Set(people).size, 'nobody counts twice').toBe(people.length);
    if (state === 'approved') expect(approvals.some(({ decision }) => decision === 'approved')).toBe(true);
  }
  if (flow.status === 'approved') {
    expect(
      steps.map(({ state }) => state),
      'someone approved',
    ).toContain('approved');
    expect(steps.every(({ state }) => ['approved', 'skipped', 'left_out'].includes(state))).toBe(true);
  }

  const wasOpen = before.status === 'in_review' && pendingApprovals(before).length > 0;
  const current = steps[before.currentStep - 1];
  if (wasOpen && current.rule === 'all' && ['current', 'approved'].includes(current.state)) {
    const needed = describeRound(before)[before.currentStep - 1].approvals.length;
    expect(current.approvals, 'an "all" step keeps its number of signatures').toHaveLength(needed);
  }
  if (template.confidential) {
    const barred = [applicant.managerId, directory.headOf(applicant)?.id];
    expect(flow.timeline.slice(before.timeline.length).filter(({ toId }) => toId && barred.includes(toId))).toEqual([]);
  }
}

test('random routes and random actions hold the invariants', () => {
  const seen = new Set();
  fc.assert(
    fc.property(world, ({ headId, route, confidential, moves, ...rest }) => {
      const people = structuredClone(rest.people);
      const template = { fields: fieldsOf({ key: 'amount', type: 'number' }), route: renumber(route), confidential };
      const contextNow = () => {
        const directory = directoryOf(people, { root: { headId } });
        return { template, directory, applicant: directory.people.get('ann'), now: NOW, today: '2027-01-05' };
      };
      let flow = newFlow('r', 'ann');
      for (const next of moves) {
        const before = structuredClone(flow);
        const after = play(flow, next, people, contextNow);
        expect(flow, 'an action leaves its input alone').toEqual(before);
        checkInvariants(flow, after, contextNow());
        flow = after;
      }
      for (const { type, reason, status } of flow.timeline) seen.add(reason ?? type).add(status);
    }),
    { seed: 20270105, numRuns: 800 },
  );
  const hardCases = [
    'approved',
    'rejected',
    'returned',
    'withdrawn',
    'step_skipped',
    'passed',
    'delegated',
    'back',
    'deactivated',
    'admin',
  ];
  expect([...seen]).toEqual(expect.arrayContaining(hardCases));
});
