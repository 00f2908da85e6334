import { pendingApprovalOf, requireApproval } from './flow';
import type { Flow } from './schema';
import { currentStepOf, onStep, stepOf } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

export function remind(before: Flow, actorId: string, context: FlowContext): Outcome {
  const transition = Transition.ofCommand('remind', before, { actorId }, context);
  transition.log({ type: 'reminded', ...onStep(currentStepOf(before)), actorId });
  return transition.finish();
}

/** Notes the first time that an approver opens a form which waits for them. */
export function markViewed(before: Flow, actorId: string, context: FlowContext): Outcome {
  const task = pendingApprovalOf(before, actorId);
  if (!task || task.viewedAt) return unchanged(before);

  const transition = Transition.ofCommand('view', before, { actorId, task }, context);
  requireApproval(transition.flow, task.id).viewedAt = context.now;
  transition.log({ type: 'viewed', ...onStep(stepOf(before, task)), actorId, approvalId: task.id });
  return transition.finish();
}
