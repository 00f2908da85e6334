import { invalidField } from '../refusal';
import { advance } from './advance';
import { checkReason } from './comments';
import { requireApproval } from './flow';
import type { Flow } from './schema';
import { onStep, pendingApprovalsOn, stepOf } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';
import type { Decision, RecordAction } from './vocabulary';

const ACTION_OF: Record<Decision, RecordAction> = { approved: 'approve', rejected: 'reject', returned: 'return' };

interface Decide {
  actorId: string;
  /** Naming the approval is what makes a retry harmless and a stale screen refused. */
  approvalId: string;
  decision: Decision;
  comment?: string;
}

export function decide(before: Flow, command: Decide, context: FlowContext): Outcome {
  const { actorId, approvalId, decision } = command;
  const task = requireApproval(before, approvalId);
  if (task.approverId === actorId && task.decision === decision) return unchanged(before);

  const transition = Transition.ofCommand(ACTION_OF[decision], before, { actorId, task }, context);
  const comment = command.comment?.trim() || undefined;
  const problem = decision !== 'approved' && checkReason(comment ?? '');
  if (problem) throw invalidField('comment', problem);

  const { flow } = transition;
  const step = stepOf(flow, task);
  Object.assign(requireApproval(flow, approvalId), { decision, comment, decidedAt: context.now });
  transition.log({ type: decision, ...onStep(step), actorId, onBehalfOfId: task.onBehalfOfId, approvalId, comment });

  if (decision !== 'approved') {
    transition.endRound(decision);
  } else if (step.rule === 'any' || (pendingApprovalsOn(flow, step.id).length === 0 && !step.vacancies)) {
    transition.closeStep(step, 'approved');
    advance(transition);
  }
  return transition.finish();
}
