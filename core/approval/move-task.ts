import { isAway } from '../people';
import { invalidField, notFound, Refusal } from '../refusal';
import { movedOn } from './actions';
import { isKeptFrom } from './approvers';
import { liveApprovalsAt, pendingApprovalOf, pendingApprovals } from './flow';
import type { Approval, Flow, RecordEvent } from './schema';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

type Move = Pick<RecordEvent, 'reason' | 'actorId' | 'onBehalfOfId' | 'comment'> & { toId: string };

export function requireOpenTask(flow: Flow, approval: Approval): void {
  if (approval.decision === 'pending') return;
  if (flow.status !== 'in_review') throw movedOn(flow);
  throw new Refusal('conflict', 'This form has moved on since you opened it. Look at it again.');
}

/** In person or through a delegate, one person counts once on a step. */
export function isOnStep(flow: Flow, personId: string, moving: Approval | undefined): boolean {
  return liveApprovalsAt(flow).some(
    (approval) => approval.approverId === personId || (approval !== moving && approval.onBehalfOfId === personId),
  );
}

export function whyNotTo(toId: string, task: Approval | undefined, { flow, context }: Transition): string | undefined {
  const person = context.directory.present(toId);
  if (!person) return 'Choose someone who works at your company.';
  if (toId === flow.applicantId) return 'Nobody may approve their own form.';
  if (isKeptFrom(toId, context)) return `This form is confidential, so it cannot go to ${person.name}.`;
  if (isAway(person, context.today)) return `${person.name} is away.`;
  return isOnStep(flow, toId, task) ? `${person.name} is already on this step.` : undefined;
}

/** The old approval is cancelled, not rewritten, so its holder can still see the record. */
export function move(transition: Transition, task: Approval | undefined, details: Move): void {
  const { flow } = transition;
  const owner = details.reason === 'delegated' ? (task?.onBehalfOfId ?? task?.approverId) : undefined;
  if (task) task.decision = 'cancelled';
  if (!pendingApprovalOf(flow, details.toId)) transition.ask(details.toId, owner === details.toId ? undefined : owner);
  transition.log({
    type: 'reassigned',
    step: flow.currentStep,
    approvalId: task?.id,
    fromId: task?.approverId,
    ...details,
  });
}

interface MoveTask {
  actorId: string;
  approvalId?: string;
  toId: string;
  comment?: string;
}

function moveByHand(before: Flow, command: MoveTask, reason: 'passed' | 'admin', context: FlowContext): Outcome {
  const { actorId, approvalId, toId, comment } = command;
  const transition = new Transition(before, context);
  const task = transition.approval(approvalId);
  if (approvalId !== undefined && !task) throw notFound('approval');
  if (reason === 'passed' && task?.approverId !== actorId) throw new Refusal('forbidden', 'That task is not yours.');

  const isVacant = before.status === 'in_review' && pendingApprovals(before).length === 0;
  const wasDone = before.timeline.some(
    (event) => event.reason === reason && event.approvalId === approvalId && event.toId === toId,
  );
  if (wasDone && !(isVacant && !task)) return unchanged(before);
  if (task) requireOpenTask(before, task);
  else if (!isVacant) throw invalidField('approvalId', 'Say which task to move.');

  const problem = whyNotTo(toId, task, transition);
  if (problem) throw invalidField('toId', problem);
  move(transition, task, { reason, actorId, toId, comment: comment || undefined });
  return transition.finish();
}

/** An approver hands their own task to a colleague. */
export function passTask(before: Flow, command: MoveTask, context: FlowContext): Outcome {
  return moveByHand(before, command, 'passed', context);
}

/** An admin moves anyone's task, or gives an approver to a step that has none. */
export function reassignTask(before: Flow, command: MoveTask, context: FlowContext): Outcome {
  if (command.actorId === before.applicantId) throw new Refusal('forbidden', 'You cannot reassign your own form.');
  if (command.actorId === command.toId) throw new Refusal('forbidden', 'You cannot reassign a form to yourself.');
  return moveByHand(before, command, 'admin', context);
}
