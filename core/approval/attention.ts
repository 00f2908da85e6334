import { requireAction } from './actions';
import { pendingApprovalOf } from './flow';
import type { Flow } from './schema';
import { Transition, type FlowContext, type Outcome } from './transition';

export function remind(before: Flow, actorId: string, context: FlowContext): Outcome {
  requireAction('remind', before, actorId, context.now);
  const transition = new Transition(before, context);
  transition.log({ type: 'reminded', step: before.currentStep, actorId });
  return transition.finish();
}

/** Notes the first time that an approver opens a form which waits for them. */
export function markViewed(before: Flow, actorId: string, context: FlowContext): Outcome {
  const transition = new Transition(before, context);
  const approval = pendingApprovalOf(transition.flow, actorId);
  if (approval && !approval.viewedAt) {
    approval.viewedAt = context.now;
    transition.log({ type: 'viewed', step: approval.step, actorId, approvalId: approval.id });
  }
  return transition.finish();
}
