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
  isOutstanding,
  markViewed,
  newFlow,
  noticesFor,
  passTask,
  pendingApprovals,
  planUpcomingSteps,
  reassignTask,
  Refusal,
  removeApprover,
  renumber,
  rerouteTasks,
  setAside,
  stageAt,
  stepTurnOf,
  submit,
  withdraw,
  withSteps,
} from '..';
import { directoryOf, fieldsOf, formulaContext } from '../testing/fixtures';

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
      hasFields: fc.boolean(),
      followsCut: fc.boolean(),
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

/** An "any" step may have an amount to fill in, and a step that opens later may be asked only above 5 of that. */
function templateOf(steps, confidential) {
  const numbered = renumber(steps);
  const filling = numbered.filter(({ hasFields, rule }) => hasFields && rule === 'any').map(({ order }) => order);
  const route = numbered.map((one) => {
    const read = one.followsCut && filling.findLast((order) => order < stageAt(numbered, one.order)[0].order);
    return read ? { ...one, when: { field: `cut${read}`, op: 'gt', value: 5 } } : one;
  });
  const fields = fieldsOf(
    { key: 'amount', type: 'number' },
    { key: 'about', type: 'user' },
    { key: 'owner', type: 'user', required: true },
    ...filling.map((order) => ({ key: `cut${order}`, type: 'number', required: true, step: order })),
  );
  return { fields, route, confidential };
}

/** Mostly what the app would send, and sometimes nothing, or an answer that may be someone else's to give. */
function answersFor(flow, task, pick, fields) {
  const wrong = [{}, { amount: 1 }, { cut1: 1 }, { [`cut${task?.step}`]: 1 }][pick % 23];
  return wrong ?? (stepTurnOf(flow, task, fields) && { [`cut${task.step}`]: pick % 10 });
}

/**
 * Starts with a submit, and often with an added approver. Half of those who go away come straight back, and half of
 * those who are added before leave at once, which chance alone seldom gives.
 */
function storyOf(moves) {
  const sequels = { away: 'back', before: 'leave' };
  const opening = moves[0].pick % 3 ? [] : [{ ...moves[1], kind: 'before', lag: 0 }];
  const withSequels = [...opening, ...moves].flatMap((one) =>
    one.kind in sequels && one.pick % 2 ? [one, { ...one, kind: sequels[one.kind] }] : one,
  );
  return [{ ...moves[0], kind: 'submit' }, ...withSequels];
}

/** `onScreen` is the flow as the actor last saw it. When that is an older one, their action has lost a race. */
function play(flow, onScreen, { kind, pick, a, b, roles, roleScopes }, people, contextNow, submitted) {
  const tasks =
    { stale: flow.approvals, remove: onScreen.approvals.filter((task) => task.added && isOutstanding(task)) }[kind] ??
    pendingApprovals(onScreen);
  const task = tasks[pick % tasks.length];
  const { id: approvalId = 'none', approverId: actorId = a, added } = task ?? {};
  const leaverId = tasks.find((one) => one.added)?.approverId ?? a;
  if (kind === 'leave' && leaverId !== 'ann') people[leaverId].status = 'deactivated';
  if (kind === 'rejoin') people[a].status = 'active';
  if (kind === 'roles') people[pick % 2 ? a : actorId].roles = roles;
  if (kind === 'sites') people[actorId].roleScopes = roleScopes;
  if (kind === 'manager') people.ann.managerId = a;
  if (kind === 'away') people[pick % 3 ? actorId : a].away = { from: '2027-01-01', to: '2027-01-31', delegateId: b };
  if (kind === 'back') for (const id of IDS) delete people[id].away;
  const context = contextNow();
  const answers = {
    values: answersFor(onScreen, task, pick, context.template.fields),
    round: { submitted, formulaContext },
  };
  const deciding = (decision) => () =>
    decide(flow, { actorId, approvalId, decision, comment: 'why', ...answers }, context);
  const values = { ...submitted, amount: pick % 10, about: b, owner: a, cut1: 0 };
  // Chance seldom picks someone whom a confidential form may reach.
  const upcomingIds = planUpcomingSteps(flow, context).flatMap((planned) => planned.people.map(({ id }) => id));
  const userId = upcomingIds[pick % 3] ?? b;
  const moves = {
    submit: () => submit(flow, { actorId: 'ann', values, formulaContext, currency: 'USD' }, context),
    approve: deciding('approved'),
    stale: deciding('approved'),
    rejected: deciding('rejected'),
    returned: deciding('returned'),
    withdraw: () => withdraw(flow, a, context),
    comment: () => addComment(flow, { actorId: a, commentId: String(pick), body: 'hello' }, context),
    view: () => markViewed(flow, a, context),
    pass: () => passTask(flow, { actorId, approvalId, toId: b }, context),
    before: () => addApprover(flow, { actorId, approvalId, userId, when: 'before' }, context),
    after: () => addApprover(flow, { actorId, approvalId, userId, when: 'after' }, context),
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
  // The first release had none of these, and only its flows have their steps rebuilt.
  if (!template.route.some(({ alongside }) => alongside) && !flow.basis && !flow.approvals.some(({ added }) => added)) {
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
    const places = (some, { id, approvals, vacancies = 0 }) =>
      approvals.length + vacancies + some.approvals.filter(({ stepId, owed }) => stepId === id && owed).length;
    expect(places(flow, is), 'an "all" step keeps its number of signatures').toBeGreaterThanOrEqual(
      places(before, was),
    );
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
  for (const { id, stepId } of before.approvals.filter(({ owed }) => owed)) {
    if (flow.steps.find((one) => one.id === stepId).state !== 'approved') continue;
    const takenBack = expect.objectContaining({ type: 'approver_removed', approvalId: id });
    expect(events, 'nor over that of an added person who has gone').toContainEqual(takenBack);
  }
  for (const event of events.filter(({ type, reason }) => type === 'approver_added' || reason === 'passed')) {
    expect(route[event.step - 1]?.passTo).not.toBe('nobody');
  }
}

function checkStepValues(before, { flow, events }, [was, is], { fields, route }) {
  const steps = describeRound(flow);
  const approvedStep = events.find(({ type }) => type === 'approved')?.step;
  for (const { key, step } of fields) {
    if (flow.round === before.round && !(step && step === approvedStep && was[key] === undefined)) {
      expect(is[key], 'an answer is given once, with the approval of its own step').toBe(was[key]);
    }
    if (!step) continue;
    const { approvals, filledById } = steps[step - 1];
    const signerIds = approvals.flatMap((task) => (task.decision === 'approved' && !task.added ? task.approverId : []));
    expect(key in is, 'a field is blank until its step approves in this round').toBe(signerIds.length > 0);
    expect(signerIds.includes(filledById), 'the step says who filled it in').toBe(key in is);
  }
  for (const { order, when } of route) {
    const isLeftOut = steps[order - 1].state === 'left_out';
    expect(isLeftOut, 'only an answer that was given leaves a step out').toBe(is[when?.field] <= 5);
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
    fc.property(world, ({ heads, confidential, moves, ...rest }) => {
      const people = structuredClone(rest.people);
      const template = templateOf(rest.route, confidential);
      const { route } = template;
      const contextNow = () => {
        const directory = directoryOf(people, {
          root: { headId: heads.root },
          north: { parentId: 'root', headId: heads.north },
          south: { parentId: 'root', headId: heads.south },
        });
        return { template, directory, applicant: directory.people.get('ann'), now: NOW, today: '2027-01-05' };
      };
      let [flow, values] = [newFlow('r', 'ann'), {}];
      const [chosen, owners, history] = [new Set(), [], [flow]];
      for (const next of storyOf(moves)) {
        const before = JSON.stringify(flow);
        const outcome = play(flow, history[next.lag] ?? flow, next, people, contextNow, values);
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
        checkStepValues(flow, outcome, [values, outcome.values ?? values], template);
        ({ flow, values = values } = outcome);
        if (flow.approvals.some(({ owed }) => owed)) seen.get(confidential).add('owed');
      }
      for (const { order, state } of flow.steps) {
        if (route[order - 1]?.when?.field.startsWith('cut')) seen.get(confidential).add(`${state} after a cut`);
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
    'owed',
    'left_out after a cut',
    'approved after a cut',
  ];
  expect([...seen.get(false)]).toEqual(expect.arrayContaining(hardCases));
  expect([...seen.get(true)]).toEqual(expect.arrayContaining([...hardCases, 'excluded']));
});
