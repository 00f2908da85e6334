import { isAway } from '../people';
import { fallbackReviewerOf } from './approvers';
import { isOnStep, move, whyNotTo } from './move-task';
import type { Flow, Step } from './schema';
import { openSteps, pendingApprovalsOn } from './steps';
import { Transition, type FlowContext, type Outcome } from './transition';

function moveFromLeavers(transition: Transition, step: Step): void {
  const { flow, context } = transition;
  for (const task of pendingApprovalsOn(flow, step.id)) {
    const holder = context.directory.people.get(task.approverId);
    const reviewer = holder?.status === 'deactivated' && fallbackReviewerOf(holder, context);
    // Merging two tasks of an "all" step would let it close because someone left, so that task waits for an admin.
    if (reviewer && (step.rule === 'any' || !isOnStep(flow, reviewer.id, { step, task }))) {
      move(transition, { step, task }, { reason: 'deactivated', toId: reviewer.id });
    }
  }
}

/** A delegated task follows its owner: back to them when they return, or on to the new delegate that they name. */
function followOwners(transition: Transition, step: Step): void {
  const { flow, context } = transition;
  for (const task of pendingApprovalsOn(flow, step.id)) {
    const owner = context.directory.present(task.onBehalfOfId);
    const toId = owner && (isAway(owner, context.today) ? owner.away?.delegateId : owner.id);
    if (!toId || whyNotTo(toId, { step, task }, transition)) continue;
    move(
      transition,
      { step, task },
      toId === owner.id ? { reason: 'back', toId } : { reason: 'delegated', toId, onBehalfOfId: owner.id },
    );
  }
}

function moveToDelegates(transition: Transition, step: Step): void {
  const { flow, context } = transition;
  for (const task of pendingApprovalsOn(flow, step.id)) {
    const holder = context.directory.present(task.approverId);
    const toId = holder && isAway(holder, context.today) && holder.away?.delegateId;
    if (!toId || whyNotTo(toId, { step, task }, transition)) continue;
    move(transition, { step, task }, { reason: 'delegated', toId });
  }
}

export function rerouteStep(transition: Transition, step: Step): void {
  moveFromLeavers(transition, step);
  followOwners(transition, step);
  moveToDelegates(transition, step);
}

/** Moves the tasks of people who have left, are away or are back, where someone may take them. */
export function rerouteTasks(before: Flow, context: FlowContext): Outcome {
  const transition = Transition.automatic(before, context);
  for (const step of openSteps(transition.flow)) rerouteStep(transition, step);
  return transition.finish();
}
