import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addComment,
  allowedActions,
  canViewRecord,
  decide,
  describeRound,
  isClosed,
  markViewed,
  newFlow,
  noticesFor,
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

const IDS = ['ann', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const NOW = '2027-01-05T09:00:00.000Z';
const someone = fc.constantFrom(...IDS);
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const roles = fc.subarray(['admin', 'x', 'y']);
const person = fc.record({ managerId: maybe(someone), roles, standsIn: fc.constantFrom([], [], [], ['x', 'y']) });
const step = fc
  .tuple(
    fc.oneof(
      fc.constant({ approverType: 'manager' }),
      someone.map((approverRef) => ({ approverType: 'user', approverRef })),
      fc.constantFrom('x', 'y', 'employee').map((approverRef) => ({ approverType: 'role', approverRef })),
    ),
    fc.constantFrom('any', 'all'),
    maybe(fc.constant({ field: 'amount', op: 'gt', value: 5 })),
    maybe(fc.constantFrom('x', 'y')),
  )
  .map(([who, rule, when, secondChoice]) => ({ ...who, rule, when, secondChoice }));

const KINDS =
  'submit submit approve approve approve approve approve stale rejected returned withdraw comment view pass reassign leave rejoin away away back roles roles roles manager';
const move = fc.record({ kind: fc.constantFrom(...KINDS.split(' ')), pick: fc.nat(), a: someone, b: someone, roles });
const world = fc.record({
  people: fc.record(Object.fromEntries(IDS.map((id) => [id, person]))),
  headId: maybe(someone),
  route: fc.array(step, { minLength: 1, maxLength: 4 }),
  confidential: fc.boolean(),
  moves: fc.array(move, { minLength: 10, maxLength: 40 }),
});

function play(flow, { kind, pick, a, b, roles }, people, contextNow) {
  const tasks = kind === 'stale' ? flow.approvals : pendingApprovals(flow);
  const { id: approvalId = 'none', approverId: actorId = a } = tasks[pick % tasks.length] ?? {};
  if (kind === 'leave' && a !== 'ann') people[a].status = 'deactivated';
  if (kind === 'rejoin') people[a].status = 'active';
  if (kind === 'roles') people[pick % 2 ? a : actorId].roles = roles;
  if (kind === 'manager') people.ann.managerId = a;
  if (kind === 'away') people[a].away = { from: '2027-01-01', to: '2027-01-31', delegateId: b };
  if (kind === 'back') for (const id of IDS) delete people[id].away;
  const context = contextNow();
  const deciding = (decision) => () => decide(flow, { actorId, approvalId, decision, comment: 'why' }, context);
  const moves = {
    submit: () => submit(flow, { actorId: 'ann', values: { amount: pick % 10, about: b }, currency: 'USD' }, context),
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
  };
  try {
    return kind in moves ? moves[kind]() : rerouteTasks(flow, context);
  } catch (error) {
    if (error instanceof Refusal) return { flow, events: [] };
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
  expect(flow.steps, 'the steps agree with the events').toMatchObject(withSteps(flow, template.route).steps);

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

  const [was, is] = [describeRound(before)[before.currentStep - 1], steps[before.currentStep - 1]];
  const reasons = flow.timeline.slice(before.timeline.length).map(({ reason }) => reason);
  const hasKeptSomeone = was?.approvals.some(({ id }) => is?.approvals.some((approval) => approval.id === id));
  if (
    hasKeptSomeone &&
    is.rule === 'all' &&
    ['current', 'approved'].includes(is.state) &&
    !reasons.includes('excluded')
  ) {
    const places = ({ approvals, vacancies = 0 }) => approvals.length + vacancies;
    expect(places(is), 'an "all" step keeps its number of signatures').toBeGreaterThanOrEqual(places(was));
  }
  for (const { role, approverId, onBehalfOfId = approverId } of pending.filter((task) => task.role)) {
    expect(directory.people.get(onBehalfOfId).roles, 'a task goes with its role').toContain(role);
  }
}

/** The rules for a confidential form, stated apart from the engine. `chosen` is everyone whom a round has named. */
function mayReach(id, { round, step }, flow, { people, headId, route, chosen }) {
  const isPresent = (someoneId) => someoneId !== undefined && people[someoneId].status !== 'deactivated';
  const holds = (role) =>
    role === 'employee' || (people[id].roles.includes(role) && !people[id].standsIn.includes(role));
  const superiors = [people.ann.managerId, headId];
  const isManager = superiors.find(isPresent) === id;
  const { leftOutSteps } = flow.timeline.find((event) => event.type === 'submitted' && event.round === round);
  const isNamed = route.some(({ approverType, approverRef, secondChoice }, index) => {
    const isFirstChoice = { manager: isManager, user: approverRef === id, role: holds(approverRef) }[approverType];
    return !leftOutSteps.includes(index + 1) && (isFirstChoice || holds(secondChoice));
  });
  const isAskedAsManager = isManager && route[step - 1]?.approverType === 'manager';
  return isPresent(id) && isNamed && !chosen.has(id) && (!superiors.includes(id) || isAskedAsManager);
}

function checkConfidence(flow, notices, context, facts) {
  const reaches = (task) => mayReach(task.approverId, task, flow, facts);
  expect(
    pendingApprovals(flow).filter((task) => !reaches(task)),
    'nobody who is excluded holds it',
  ).toEqual([]);
  const allowed = ['ann', ...flow.approvals.filter(reaches).map(({ approverId }) => approverId)];
  const readers = IDS.filter((id) => canViewRecord(flow, id, context, true));
  const told = notices.flatMap(({ type, userIds }) => (type === 'approver_needed' ? [] : userIds));
  expect(allowed, 'or reads it, or hears of it').toEqual(expect.arrayContaining([...readers, ...told]));
}

function checkNobodyWaitsUnnoticed(before, flow, notices) {
  const lacksApprover = (some) =>
    describeRound(some).find(
      ({ state, vacancies }) => state === 'current' && (vacancies || !pendingApprovals(some).length),
    )?.id;
  const isNewlyStuck = lacksApprover(flow) !== undefined && lacksApprover(flow) !== lacksApprover(before);
  expect(
    notices.some(({ type }) => type === 'approver_needed'),
    'the admins are told',
  ).toBe(isNewlyStuck);
}

test('random routes, actions and changes to people hold the invariants', { timeout: 180_000 }, () => {
  const seen = new Map([true, false].map((confidential) => [confidential, new Set()]));
  fc.assert(
    fc.property(world, ({ headId, route, confidential, moves, ...rest }) => {
      const people = structuredClone(rest.people);
      const template = {
        fields: fieldsOf({ key: 'amount', type: 'number' }, { key: 'about', type: 'user' }),
        route: renumber(route),
        confidential,
      };
      const contextNow = () => {
        const directory = directoryOf(people, { root: { headId } });
        return { template, directory, applicant: directory.people.get('ann'), now: NOW, today: '2027-01-05' };
      };
      let flow = newFlow('r', 'ann');
      const chosen = new Set();
      for (const next of moves) {
        const before = JSON.stringify(flow);
        const outcome = play(flow, next, people, contextNow);
        expect(JSON.stringify(flow), 'an action leaves its input alone').toBe(before);
        if (outcome.flow.round > flow.round) chosen.add(next.b);
        if (outcome.flow.round === 0) continue;

        const context = contextNow();
        const notices = noticesFor(flow, outcome, context);
        checkInvariants(flow, outcome.flow, context);
        if (context.directory.holdersOf('admin').length > 0) checkNobodyWaitsUnnoticed(flow, outcome.flow, notices);
        if (confidential) checkConfidence(outcome.flow, notices, context, { people, headId, route, chosen });
        flow = outcome.flow;
      }
      for (const { type, reason, status } of flow.timeline) seen.get(confidential).add(reason).add(type).add(status);
    }),
    { seed: 20270105, numRuns: 1500 },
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
    'role_lost',
    'task_cancelled',
    'assigned',
  ];
  expect([...seen.get(false)]).toEqual(expect.arrayContaining(hardCases));
  expect([...seen.get(true)]).toEqual(expect.arrayContaining([...hardCases, 'excluded']));
});
