import { invalidField, notFound, Refusal } from '../refusal';
import { advance } from './advance';
import { stepAt } from './approvers';
import { checkReason } from './comments';
import { leftOutStepsOf, pendingApprovals } from './flow';
import { requireOpenTask } from './move-task';
import { planSteps } from './plan-route';
import type { Flow } from './schema';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';
import type { Decision } from './vocabulary';

interface Decide {
  actorId: string;
  /** Naming the approval is what makes a retry harmless and a stale screen refused. */
  approvalId: string;
  decision: Decision;
  comment?: string;
}

export function decide(before: Flow, command: Decide, context: FlowContext): Outcome {
  const { actorId, approvalId, decision } = command;
  const comment = command.comment?.trim() || undefined;
  const transition = new Transition(before, context);
  const { flow } = transition;

  const approval = transition.approval(approvalId);
  if (!approval) throw notFound('approval');
  if (approval.approverId !== actorId) throw new Refusal('forbidden', 'That approval is not yours to decide.');
  if (approval.decision === decision) return unchanged(before);
  requireOpenTask(before, approval);
  const problem = decision !== 'approved' && checkReason(comment ?? '');
  if (problem) throw invalidField('comment', problem);

  const { step, onBehalfOfId } = approval;
  Object.assign(approval, { decision, comment, decidedAt: context.now });
  transition.log({ type: decision, step, actorId, onBehalfOfId, approvalId, comment });

  if (decision !== 'approved') {
    transition.endRound(decision);
  } else if (stepAt(context.template.route, step).rule === 'any' || pendingApprovals(flow).length === 0) {
    transition.cancelPending();
    advance(transition, planSteps(context, leftOutStepsOf(flow), step));
  }
  return transition.finish();
}
