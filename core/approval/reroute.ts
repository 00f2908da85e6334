import { fallbackReviewerOf, type Choice } from './approvers';
import { followAbsences } from './delegation';
import { findLapsedTasks } from './eligibility';
import { move } from './move-task';
import { findApprovers } from './plan-route';
import type { Approval, Flow, Step } from './schema';
import { liveApprovalsOn, onStep, openSteps, pendingApprovalsOn, peopleOn, vacanciesOn } from './steps';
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
 * someone from whom the form is now kept, which a new submit would not ask for either, unless they sign for another.
 */
function isSignatureOwed({ timeline }: Flow, { step, task, reason }: Lapse): boolean {
  if (step.rule === 'any') return false;
  if (reason !== 'excluded') return true;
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
  const asksAll = step.rule === 'any' || liveApprovalsOn(transition.flow, step.id).length === 0;
  const asked = asksAll ? people : people.slice(0, places);
  const toIds = asked.map(({ id }) => id);
  for (const id of toIds) transition.ask(step, id, { role });
  transition.log({ type: 'assigned', ...onStep(step), toIds, toNames: asked.map(({ name }) => name) });
  return asksAll ? 0 : places - toIds.length;
}

/** The holders of the step's roles come first, then the person's fallback reviewer, then anyone else whom it names. */
function handOver(transition: Transition, lapse: Lapse): void {
  const { flow, context } = transition;
  const { step, task, reason } = lapse;
  const successors = findApprovers(flow, step, context);
  const onBehalfOfId = reason === 'role_lost' ? task.onBehalfOfId : undefined;
  const person = context.directory.people.get(onBehalfOfId ?? task.approverId);
  const reviewer = person && fallbackReviewerOf(person, context);

  if (!successors.role && reviewer && !peopleOn(flow, step, task).has(reviewer.id)) {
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
  const needsSuccessor = (lapse: Lapse): boolean =>
    isSignatureOwed(flow, lapse) || pendingApprovalsOn(flow, step.id).every((task) => lapsedTasks.has(task));

  for (const lapse of lapses) if (needsSuccessor(lapse)) handOver(transition, lapse);

  for (const lapse of lapses.filter(({ task }) => task.decision === 'pending')) {
    // A leaver cannot sign in, so an ordinary task can rest with them until an admin chooses who follows them.
    if (lapse.reason === 'deactivated' && !context.template.confidential && needsSuccessor(lapse)) continue;
    cancel(transition, lapse);
    if (isSignatureOwed(flow, lapse)) step.vacancies = (step.vacancies ?? 0) + 1;
  }
}

function fillVacancies(transition: Transition, step: Step): void {
  const { flow, context } = transition;
  const places = vacanciesOn(flow, step);
  const approvers = places > 0 && findApprovers(flow, step, context);
  if (!approvers || approvers.people.length === 0) return;
  step.vacancies = assign(transition, step, approvers, places) || undefined;
  // The first choice may have had too few people.
  fillVacancies(transition, step);
}

/** Brings a form's tasks in line with the company's people as they are now. */
export function rerouteTasks(before: Flow, context: FlowContext): Outcome {
  const transition = Transition.automatic(before, context);
  for (const step of openSteps(transition.flow)) {
    replaceLapsedTasks(transition, step);
    fillVacancies(transition, step);
    followAbsences(transition, step);
  }
  return transition.finish();
}
