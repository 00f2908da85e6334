import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addApprover,
  addComment,
  allowedActions,
  canViewRecord,
  decide,
  describeRound,
  isClosed,
  isOpenTask,
  markViewed,
  newFlow,
  noticesFor,
  passTask,
  pendingApprovals,
  reassignTask,
  Refusal,
  removeApprover,
  renumber,
  rerouteTasks,
  setAside,
  stageAt,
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
const site = fc.constantFrom('north', 'south');
const seldom = (value) => fc.constantFrom(undefined, undefined, value);
const roleScopes = fc.constantFrom(undefined, undefined, { x: ['north'] }, { x: ['south'], y: ['root'] });
const person = fc.record({
  managerId: maybe(someone),
  departmentId: site,
  roleScopes,
  roles,
  standsIn: fc.constantFrom([], [], [], ['x', 'y']),
});
const step = fc
  .tuple(
    fc.oneof(
      fc.constantFrom(1, 1, 2, 5).map((level) => ({ approverType: 'manager', level })),
      fc.constantFrom({ approverType: 'head' }, { approverType: 'field', approverRef: 'owner' }),
      someone.map((approverRef) => ({ approverType: 'user', approverRef })),
      fc.constantFrom('x', 'y', 'employee').map((approverRef) => ({ approverType: 'role', approverRef })),
    ),
    fc.constantFrom('any', 'all'),
    maybe(fc.constant({ field: 'amount', op: 'gt', value: 5 })),
    maybe(fc.constantFrom('x', 'y')),
    fc.record({
      alongside: fc.boolean(),
      distinct: seldom(true),
      passTo: fc.constantFrom(undefined, 'anyone', 'anyone', 'holders', 'nobody'),
    }),
  )
  .map(([who, rule, when, secondChoice, how]) => ({ ...who, ...how, rule, when, secondChoice }));

const KINDS =
  'submit submit approve approve approve approve approve stale rejected returned withdraw comment view pass reassign leave rejoin away away back roles roles roles manager sites before before after after remove remove aside';
const move = fc.record({
  kind: fc.constantFrom(...KINDS.split(' ')),
  pick: fc.nat(),
  a: someone,
  b: someone,
  roles,
  roleScopes,
  lag: fc.constantFrom(0, 0, 0, 1, 2),
});
const world = fc.record({
  people: fc.record(Object.fromEntries(IDS.map((id) => [id, person]))),
  heads: fc.record({ root: maybe(someone), north: maybe(someone), south: maybe(someone) }),
  route: fc.array(step, { minLength: 1, maxLength: 4 }),
  confidential: fc.boolean(),
  moves: fc.array(move, { minLength: 10, maxLength: 40 }),
});

/** Starts with a submit, and has half of those who go away come straight back, which chance alone seldom gives. */
function storyOf(moves) {
  const withReturns = moves.flatMap((one) =>
    one.kind === 'away' && one.pick % 2 ? [one, { ...one, kind: 'back' }] : one,
  );
  return [{ ...moves[0], kind: 'submit' }, ...withReturns];
}

/** `onScreen` is the flow as the actor last saw it. When that is an older one, their action has lost a race. */
function play(flow, onScreen, { kind, pick, a, b, roles, roleScopes }, people, contextNow) {
  const tasks =
    { stale: flow.approvals, remove: onScreen.approvals.filter((task) => task.added && isOpenTask(task)) }[kind] ??
    pendingApprovals(onScreen);
  const { id: approvalId = 'none', approverId: actorId = a, added } = tasks[pick % tasks.length] ?? {};
  if (kind === 'leave' && a !== 'ann') people[a].status = 'deactivated';
  if (kind === 'rejoin') people[a].status = 'active';
  if (kind === 'roles') people[pick % 2 ? a : actorId].roles = roles;
  if (kind === 'sites') people[actorId].roleScopes = roleScopes;
  if (kind === 'manager') people.ann.managerId = a;
  if (kind === 'away') people[pick % 3 ? actorId : a].away = { from: '2027-01-01', to: '2027-01-31', delegateId: b };
  if (kind === 'back') for (const id of IDS) delete people[id].away;
  const context = contextNow();
  const deciding = (decision) => () => decide(flow, { actorId, approvalId, decision, comment: 'why' }, context);
  const moves = {
    submit: () =>
      submit(flow, { actorId: 'ann', values: { amount: pick % 10, about: b, owner: a }, currency: 'USD' }, context),
    approve: deciding('approved'),
    stale: deciding('approved'),
    rejected: deciding('rejected'),
    returned: deciding('returned'),
    withdraw: () => withdraw(flow, a, context),
    comment: () => addComment(flow, { actorId: a, commentId: String(pick), body: 'hello' }, context),
    view: () => markViewed(flow, a, context),
    pass: () => passTask(flow, { actorId, approvalId, toId: b }, context),
    before: () => addApprover(flow, { actorId, approvalId, userId: b, when: 'before' }, context),
    after: () => addApprover(flow, { actorId, approvalId, userId: b, when: 'after' }, context),
    remove: () => removeApprover(flow, { actorId: added?.byId ?? a, approvalId }, context),
    aside: () => setAside(flow, 'ann', context),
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

function holdsFor({ roles, roleScopes }, role, departmentId) {
  const sites = roleScopes?.[role] ?? ['root'];
  return ['employee', ...roles].includes(role) && (sites.includes('root') || sites.includes(departmentId));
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
  if (!template.route.some(({ alongside }) => alongside) && !flow.approvals.some(({ added }) => added)) {
    expect(flow.steps, 'the steps agree with the events').toMatchObject(withSteps(flow, template.route).steps);
  }

  const steps = describeRound(flow);
  for (const { approvals, state, rule } of steps) {
    const people = approvals.flatMap((one) => [one.approverId, one.onBehalfOfId ?? []].flat());
    if (rule === 'all') expect(new Set(people).size, 'nobody counts twice').toBe(people.length);
    if (state === 'approved')
      expect(approvals.some(({ decision, added }) => decision === 'approved' && !added)).toBe(true);
  }
  if (flow.status === 'approved') {
    expect(
      steps.map(({ state }) => state),
      'someone approved',
    ).toContain('approved');
    expect(steps.every(({ state }) => ['approved', 'skipped', 'left_out'].includes(state))).toBe(true);
  }

  const [was, is] = [describeRound(before)[before.currentStep - 1], steps[before.currentStep - 1]];
  const reasons = flow.timeline.slice(before.timeline.length).map(({ reason, type }) => reason ?? type);
  const hasKeptSomeone = was?.approvals.some(({ id }) => is?.approvals.some((approval) => approval.id === id));
  if (
    hasKeptSomeone &&
    is.rule === 'all' &&
    ['current', 'approved'].includes(is.state) &&
    !['excluded', 'has_approved', 'approver_removed'].some((reason) => reasons.includes(reason))
  ) {
    const places = ({ approvals, vacancies = 0 }) => approvals.length + vacancies;
    expect(places(is), 'an "all" step keeps its number of signatures').toBeGreaterThanOrEqual(places(was));
  }
  for (const { role, approverId, onBehalfOfId = approverId } of pending.filter((task) => task.role)) {
    const owner = directory.people.get(onBehalfOfId);
    expect(holdsFor(owner, role, applicant.departmentId), 'a task goes with its role and site').toBe(true);
  }
}

function checkOpenSteps(flow) {
  const steps = describeRound(flow);
  const open = steps.filter(({ state }) => state === 'current');
  const holderIds = pendingApprovals(flow).map(({ approverId }) => approverId);
  expect(new Set(holderIds).size, 'nobody is asked twice at once').toBe(holderIds.length);
  expect(flow.approvals.filter(isOpenTask).every(({ stepId }) => open.some(({ id }) => id === stepId))).toBe(true);
  if (flow.status !== 'in_review') return;
  expect(flow.currentStep, 'the lowest open step is the current one').toBe(open[0].order);
  expect(
    open.every((one) => stageAt(steps, flow.currentStep).includes(one)),
    'only steps alongside are open together',
  ).toBe(true);
}

function checkSignatures(before, { flow, events }, route) {
  const steps = describeRound(flow);
  const signersOf = ({ approvals }) =>
    approvals.flatMap(({ decision, approverId, onBehalfOfId = approverId }) =>
      decision === 'approved' ? [approverId, onBehalfOfId] : [],
    );
  for (const one of steps.filter(({ distinct }) => distinct)) {
    const rivals = steps.filter((other) => other !== one && other.order <= stageAt(steps, one.order).at(-1).order);
    expect(
      rivals.flatMap(signersOf).filter((id) => signersOf(one).includes(id)),
      'a second person signs',
    ).toEqual([]);
    expect(one.state).not.toBe('skipped');
  }
  for (const { id, stepId, added } of before.approvals.filter(isOpenTask)) {
    const { state, rule } = flow.steps.find((one) => one.id === stepId);
    if (state !== 'approved' || (rule === 'any' && !added)) continue;
    expect(
      events.some(({ approvalId }) => approvalId === id),
      'no step closes over an approval that it is owed',
    ).toBe(true);
  }
  for (const event of events.filter(({ type, reason }) => type === 'approver_added' || reason === 'passed')) {
    expect(route[event.step - 1]?.passTo).not.toBe('nobody');
  }
}

/**
 * The rules for a confidential form, stated apart from the engine. `chosen` is everyone whom a round has been about, and
 * `owners` has each round's chosen approver.
 */
function mayReach(id, { round, step }, flow, { people, heads, route, chosen, owners }) {
  const { managerId, departmentId } = people.ann;
  const isPresent = (someoneId) => someoneId !== undefined && people[someoneId].status !== 'deactivated';
  const holds = (role) => holdsFor(people[id], role, departmentId) && !people[id].standsIn.includes(role);
  const superiors = [managerId, heads[departmentId]];
  const chain = [];
  for (let next = superiors.find(isPresent); next && !chain.includes(next); next = people[next].managerId) {
    if (next === 'ann' && chain.length > 0) break;
    chain.push(next);
  }
  const isFirstChoice = ({ approverType, approverRef, level }) =>
    ({
      manager: chain.filter(isPresent).slice(0, level).at(-1) === id,
      head: [heads[departmentId], heads.root].find((head) => isPresent(head) && head !== 'ann') === id,
      field: owners[round - 1] === id,
      user: approverRef === id,
      role: holds(approverRef),
    })[approverType];
  const { leftOutSteps } = flow.timeline.find((event) => event.type === 'submitted' && event.round === round);
  const isNamed = route.some(
    (one, index) => !leftOutSteps.includes(index + 1) && (isFirstChoice(one) || holds(one.secondChoice)),
  );
  const isAskedAsSuperior =
    ['manager', 'head'].includes(route[step - 1]?.approverType) && isFirstChoice(route[step - 1]);
  return isPresent(id) && isNamed && !chosen.has(id) && (!superiors.includes(id) || isAskedAsSuperior);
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
      ({ state, vacancies, approvals }) =>
        state === 'current' && (vacancies || !approvals.some(isOpenTask) || approvals.every(({ added }) => added)),
    )?.id;
  if (flow.status === 'in_review' && !lacksApprover(flow)) {
    expect(pendingApprovals(flow), 'someone can act').not.toEqual([]);
  }
  const isNewlyStuck = lacksApprover(flow) !== undefined && lacksApprover(flow) !== lacksApprover(before);
  expect(
    notices.some(({ type }) => type === 'approver_needed'),
    'the admins are told',
  ).toBe(isNewlyStuck);
}

test('random routes, actions and changes to people hold the invariants', { timeout: 180_000 }, () => {
  const seen = new Map([true, false].map((confidential) => [confidential, new Set()]));
  fc.assert(
    fc.property(world, ({ heads, route, confidential, moves, ...rest }) => {
      const people = structuredClone(rest.people);
      const template = {
        fields: fieldsOf(
          { key: 'amount', type: 'number' },
          { key: 'about', type: 'user' },
          { key: 'owner', type: 'user', required: true },
        ),
        route: renumber(route),
        confidential,
      };
      const contextNow = () => {
        const directory = directoryOf(people, {
          root: { headId: heads.root },
          north: { parentId: 'root', headId: heads.north },
          south: { parentId: 'root', headId: heads.south },
        });
        return { template, directory, applicant: directory.people.get('ann'), now: NOW, today: '2027-01-05' };
      };
      let flow = newFlow('r', 'ann');
      const [chosen, owners, history] = [new Set(), [], [flow]];
      for (const next of storyOf(moves)) {
        const before = JSON.stringify(flow);
        const outcome = play(flow, history[next.lag] ?? flow, next, people, contextNow);
        expect(JSON.stringify(flow), 'an action leaves its input alone').toBe(before);
        if (outcome.flow.round > flow.round) {
          chosen.add(next.b);
          owners.push(next.a);
        }
        if (outcome.events.length > 0) history.unshift(outcome.flow);
        else expect(JSON.stringify(outcome.flow), 'nothing changes without an event').toBe(before);
        if (outcome.flow === flow || outcome.flow.round === 0) continue;

        const context = contextNow();
        const notices = noticesFor(flow, outcome, context);
        checkInvariants(flow, outcome.flow, context);
        checkOpenSteps(outcome.flow);
        checkSignatures(flow, outcome, route);
        if (context.directory.holdersOf('admin').length > 0) checkNobodyWaitsUnnoticed(flow, outcome.flow, notices);
        if (confidential) checkConfidence(outcome.flow, notices, context, { people, heads, route, chosen, owners });
        flow = outcome.flow;
      }
      for (const { type, reason, status } of flow.timeline) seen.get(confidential).add(reason).add(type).add(status);
    }),
    { seed: 20270105, numRuns: 1200 },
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
    'approver_added',
    'approver_removed',
    'has_approved',
    'set_aside',
  ];
  expect([...seen.get(false)]).toEqual(expect.arrayContaining(hardCases));
  expect([...seen.get(true)]).toEqual(expect.arrayContaining([...hardCases, 'excluded']));
});
