import type { Values } from '../forms';
import { invalidField } from '../refusal';
import { advanceFrom } from './advance';
import { checkReason } from './comments';
import { requireApproval } from './flow';
import type { Flow } from './schema';
import { fillInStep, type StepAnswers } from './step-values';
import { onStep, openTasksOn, stepOf } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';
import type { Decision, RecordAction } from './vocabulary';

const ACTION_OF: Record<Decision, RecordAction> = { approved: 'approve', rejected: 'reject', returned: 'return' };

interface Decide extends StepAnswers {
  actorId: string;
  /** Naming the approval is what makes a retry harmless and a stale screen refused. */
  approvalId: string;
  comment?: string;
}

interface Decided extends Outcome {
  /** The round's values, if the decision has added to them. */
  values?: Values;
}

export function decide(before: Flow, command: Decide, context: FlowContext): Decided {
  const { actorId, approvalId, decision } = command;
  const task = requireApproval(before, approvalId);
  if (task.approverId === actorId && task.decision === decision) return unchanged(before);

  const transition = Transition.ofCommand(ACTION_OF[decision], before, { actorId, task }, context);
  const comment = command.comment?.trim() || undefined;
  const problem = decision !== 'approved' && checkReason(comment ?? '');
  if (problem) throw invalidField('comment', problem);

  const values = fillInStep(transition, task, command);
  const { flow } = transition;
  const step = stepOf(flow, task);
  Object.assign(requireApproval(flow, approvalId), { decision, comment, decidedAt: context.now });
  transition.log({ type: decision, ...onStep(step), actorId, onBehalfOfId: task.onBehalfOfId, approvalId, comment });

  if (decision !== 'approved') {
    transition.endRound(decision, step);
  } else {
    // One approval is enough from the step's own approvers, but each person who was added still has to give theirs.
    if (step.rule === 'any' && !task.added) {
      for (const other of openTasksOn(flow, step.id)) if (!other.added) other.decision = 'cancelled';
    }
    advanceFrom(transition, step);
  }
  return { ...transition.finish(), values };
}
