import { LIMITS } from '../limits';
import { invalidField } from '../refusal';
import { advanceFrom } from './advance';
import { isOutstanding, requireApproval } from './flow';
import { whyNotPassTo } from './move-task';
import { withAddedTasks } from './queue';
import { callQueuedTasks } from './reroute';
import type { Flow } from './schema';
import { liveApprovalsOn, onStep, stepOf } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';
import type { AddedWhen } from './vocabulary';

interface OnTask {
  actorId: string;
  approvalId: string;
}

interface AddApprover extends OnTask {
  userId: string;
  when: AddedWhen;
  comment?: string;
}

/** An approver adds a colleague to their step for this round, before or after their own decision. */
export function addApprover(before: Flow, command: AddApprover, context: FlowContext): Outcome {
  const { actorId, approvalId, userId, when } = command;
  const task = requireApproval(before, approvalId);
  const additions = liveApprovalsOn(before, task.stepId).flatMap(({ added }) => added ?? []);
  const isRetry = additions.some((added) => added.byId === actorId && added.userId === userId && added.when === when);
  if (isRetry) return unchanged(before);

  const transition = Transition.ofCommand('add_approver', before, { actorId, task }, context);
  const step = stepOf(transition.flow, task);
  const problem =
    additions.length >= LIMITS.addedApproversPerStep
      ? `At most ${LIMITS.addedApproversPerStep} people can be added to a step.`
      : whyNotPassTo(userId, { step }, transition);
  if (problem) throw invalidField('userId', problem);

  if (when === 'before') requireApproval(transition.flow, approvalId).decision = 'queued';
  transition.ask(step, [userId], { added: { byId: actorId, userId, when, approvalId }, isQueued: true });
  const to = { toId: userId, toName: context.directory.refTo(userId).name };
  const comment = command.comment?.trim() || undefined;
  transition.log({ type: 'approver_added', ...onStep(step), actorId, approvalId, when, ...to, comment });
  callQueuedTasks(transition);
  return transition.finish();
}

/** Whoever added someone takes that back. Those whom that person added in turn go with them. */
export function removeApprover(before: Flow, { actorId, approvalId }: OnTask, context: FlowContext): Outcome {
  const task = requireApproval(before, approvalId);
  const isRetry = before.timeline.some(
    (event) => event.type === 'approver_removed' && event.actorId === actorId && event.approvalId === approvalId,
  );
  if (isRetry) return unchanged(before);

  const transition = Transition.ofCommand('remove_approver', before, { actorId, task }, context);
  const { flow } = transition;
  const step = stepOf(flow, task);
  for (const removed of withAddedTasks(requireApproval(flow, approvalId), flow.approvals).filter(isOutstanding)) {
    removed.decision = 'cancelled';
    delete removed.owed;
    const from = { fromId: removed.approverId, fromName: context.directory.refTo(removed.approverId).name };
    transition.log({ type: 'approver_removed', ...onStep(step), actorId, approvalId: removed.id, ...from });
  }
  advanceFrom(transition, step);
  return transition.finish();
}
