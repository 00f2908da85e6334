import { fallbackReviewerOf, type Choice } from './approvers';
import { followAbsences } from './delegation';
import { findBarredPeople } from './distinct';
import { findLapsedTasks } from './eligibility';
import { isOpenTask } from './flow';
import { move } from './move-task';
import { findApprovers } from './plan-route';
import { findDueTasks } from './queue';
import type { Approval, Flow, Step } from './schema';
import {
  hasOwnApproval,
  liveApprovalsOn,
  onStep,
  openSteps,
  openTasksOn,
  peopleOn,
  stepOf,
  vacanciesOn,
} from './steps';
import { Transition, type FlowContext, type Outcome } from './transition';
import type { LapseReason } from './vocabulary';

/** A task whose holder has lost the right to it. */
interface Lapse {
  step: Step;
  task: Approval;
  reason: LapseReason;
}

/**
 * An "all" step keeps its number of signatures, so that it never closes because someone left. It gives up only that of
 * someone whom it would not ask if it opened now, being excluded or having approved, unless they sign for another.
 * No step gives up that of someone who was added.
 */
function isSignatureOwed({ timeline }: Flow, { step, task, reason }: Lapse): boolean {
  if (task.added) return true;
  if (step.rule === 'any') return false;
  if (reason !== 'excluded' && reason !== 'has_approved') return true;
  return timeline.some(
    (event) => event.type === 'reassigned' && event.stepId === step.id && event.toId === task.approverId,
  );
}

function cancel(transition: Transition, { step, task, reason }: Lapse): void {
  const { id: approvalId, approverId: fromId, onBehalfOfId } = task;
  const fromName = transition.context.directory.refTo(fromId).name;
  task.decision = 'cancelled';
  transition.log({ type: 'task_cancelled', ...onStep(step), reason, approvalId, fromId, fromName, onBehalfOfId });
}

/**
 * Asks these people, and gives the number of places that stay free. An "all" step that others are on takes only one
 * person for each free place.
 */
function assign(transition: Transition, step: Step, { people, role }: Choice, places: number): number {
  const asksAll = step.rule === 'any' || liveApprovalsOn(transition.flow, step.id).every(({ added }) => added);
  const asked = asksAll ? people : people.slice(0, places);
  const toIds = asked.map(({ id }) => id);
  transition.ask(step, toIds, { role });
  transition.log({ type: 'assigned', ...onStep(step), toIds, toNames: asked.map(({ name }) => name) });
  return asksAll ? 0 : places - toIds.length;
}

/**
 * The holders of the step's roles come first, then the person's fallback reviewer, then anyone else whom it names.
 * Someone who was added was not asked for the step's role, so only their fallback reviewer follows them.
 */
function handOver(transition: Transition, lapse: Lapse): void {
  const { flow, context } = transition;
  const { step, task, reason } = lapse;
  const successors: Choice = task.added ? { people: [] } : findApprovers(flow, step, context);
  const onBehalfOfId = reason === 'role_lost' ? task.onBehalfOfId : undefined;
  const person = context.directory.people.get(onBehalfOfId ?? task.approverId);
  const reviewer = person && !step.distinct && fallbackReviewerOf(person, context);
  const isFree = (id: string): boolean => !peopleOn(flow, step, task).has(id) && !findBarredPeople(flow, step).has(id);

  if (!successors.role && reviewer && isFree(reviewer.id)) {
    move(transition, lapse, { reason, toId: reviewer.id, onBehalfOfId });
  } else if (successors.people.length > 0) {
    cancel(transition, lapse);
    assign(transition, step, successors, 1);
  }
}

function replaceLapsedTasks(transition: Transition, step: Step): void {
  const { flow, context } = transition;
  const lapsedTasks = findLapsedTasks(flow, step, context);
  const lapses = Array.from(lapsedTasks, ([task, reason]) => ({ step, task, reason }));
  const needsSuccessor = (lapse: Lapse): boolean => {
    if (isSignatureOwed(flow, lapse)) return true;
    if (lapse.reason === 'has_approved' && hasOwnApproval(flow, step)) return false;
    return openTasksOn(flow, step.id).every((task) => !!task.added || lapsedTasks.has(task));
  };
  const mayRestWithLeaver = !context.template.confidential && !step.distinct;

  for (const lapse of lapses) if (needsSuccessor(lapse)) handOver(transition, lapse);

  for (const lapse of lapses.filter(({ task }) => isOpenTask(task))) {
    // A leaver cannot sign in, so an ordinary task can rest with them until an admin chooses who follows them.
    if (lapse.reason === 'deactivated' && mayRestWithLeaver && needsSuccessor(lapse)) continue;
    cancel(transition, lapse);
    if (lapse.task.added) lapse.task.owed = true;
    else if (isSignatureOwed(flow, lapse)) step.vacancies = (step.vacancies ?? 0) + 1;
  }
}

function fillVacancies(transition: Transition, step: Step): void {
  const { flow, context } = transition;
  const places = vacanciesOn(flow, step);
  const approvers = places > 0 && findApprovers(flow, step, context);
  if (!approvers || approvers.people.length === 0) return;
  if (!step.vacancies) transition.replaceOwedTask(step);
  step.vacancies = assign(transition, step, approvers, places) || undefined;
  // The first choice may have had too few people.
  fillVacancies(transition, step);
}

export function rerouteStep(transition: Transition, step: Step): void {
  replaceLapsedTasks(transition, step);
  fillVacancies(transition, step);
  followAbsences(transition, step);
}

/** After an approval on `decided`, takes its giver off the steps alongside that need someone else, and gives those steps. */
export function releaseBarredPeople(transition: Transition, decided: Step): Step[] {
  const { flow, context } = transition;
  const affected = openSteps(flow)
    .filter((step) => step !== decided && (step.distinct ?? decided.distinct))
    .filter((step) => [...findLapsedTasks(flow, step, context).values()].includes('has_approved'));
  for (const step of affected) replaceLapsedTasks(transition, step);
  return affected;
}

/** Asks those whose turn has come. They may have left or gone away while they were queued, so their steps are checked. */
export function callQueuedTasks(transition: Transition): void {
  const { flow, context } = transition;
  for (let due = findDueTasks(flow); due.length > 0; due = findDueTasks(flow)) {
    for (const task of due) Object.assign(task, { decision: 'pending', assignedAt: context.now });
    for (const step of new Set(due.map((task) => stepOf(flow, task)))) rerouteStep(transition, step);
  }
}

/** Brings a form's tasks in line with the company's people as they are now. */
export function rerouteTasks(before: Flow, context: FlowContext): Outcome {
  const transition = Transition.automatic(before, context);
  for (const step of openSteps(transition.flow)) rerouteStep(transition, step);
  callQueuedTasks(transition);
  return transition.finish();
}
