import { isAway } from '../people';
import { fallbackReviewerOf, stepAt } from './approvers';
import { pendingApprovals } from './flow';
import { isOnStep, move, whyNotTo } from './move-task';
import type { Flow } from './schema';
import { Transition, type FlowContext, type Outcome } from './transition';

function moveFromLeavers(transition: Transition): void {
  const { flow, context } = transition;
  const anyoneWillDo = stepAt(context.template.route, flow.currentStep).rule === 'any';
  for (const task of pendingApprovals(flow)) {
    const holder = context.directory.people.get(task.approverId);
    const reviewer = holder?.status === 'deactivated' && fallbackReviewerOf(holder, context);
    // Merging two tasks of an "all" step would let it close because someone left, so that task waits for an admin.
    if (reviewer && (anyoneWillDo || !isOnStep(flow, reviewer.id, task))) {
      move(transition, task, { reason: 'deactivated', toId: reviewer.id });
    }
  }
}

/** A delegated task follows its owner: back to them when they return, or on to the new delegate that they name. */
function followOwners(transition: Transition): void {
  const { flow, context } = transition;
  for (const task of pendingApprovals(flow)) {
    const owner = context.directory.present(task.onBehalfOfId);
    const toId = owner && (isAway(owner, context.today) ? owner.away?.delegateId : owner.id);
    if (!toId || whyNotTo(toId, task, transition)) continue;
    move(
      transition,
      task,
      toId === owner.id ? { reason: 'back', toId } : { reason: 'delegated', toId, onBehalfOfId: owner.id },
    );
  }
}

function moveToDelegates(transition: Transition): void {
  const { flow, context } = transition;
  for (const task of pendingApprovals(flow)) {
    const holder = context.directory.present(task.approverId);
    const toId = holder && isAway(holder, context.today) && holder.away?.delegateId;
    if (toId && !whyNotTo(toId, task, transition)) move(transition, task, { reason: 'delegated', toId });
  }
}

export function rerouteIn(transition: Transition): void {
  moveFromLeavers(transition);
  followOwners(transition);
  moveToDelegates(transition);
}

/** Moves the tasks of people who have left, are away or are back, where someone may take them. */
export function rerouteTasks(before: Flow, context: FlowContext): Outcome {
  const transition = new Transition(before, context);
  rerouteIn(transition);
  return transition.finish();
}
