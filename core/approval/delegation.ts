import { isAway } from '../people';
import { move, whyNotTo } from './move-task';
import type { Step } from './schema';
import { pendingApprovalsOn } from './steps';
import type { Transition } from './transition';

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

/** Moves the tasks of people who are away or are back, where the rules let the other person take them. */
export function followAbsences(transition: Transition, step: Step): void {
  followOwners(transition, step);
  moveToDelegates(transition, step);
}
