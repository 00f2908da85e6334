import { isAway } from '../people';
import { invalidField, Refusal } from '../refusal';
import { isKeptFrom } from './approvers';
import type { EventOfType } from './event-schema';
import { pendingApprovalOf, requireApproval } from './flow';
import type { Approval, Flow, Step } from './schema';
import { liveApprovalsOn, onStep, openSteps, pendingApprovalsOn, stepOf } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

type Move = Pick<EventOfType<'reassigned'>, 'reason' | 'toId' | 'actorId' | 'onBehalfOfId' | 'comment'>;

/** What is being given to someone: a task, or a place on a step that nobody holds. */
interface Place {
  step: Step;
  task?: Approval;
}

/** In person or through a delegate, one person counts once on a step. */
export function isOnStep(flow: Flow, personId: string, { step, task }: Place): boolean {
  return liveApprovalsOn(flow, step.id).some(
    (approval) => approval.approverId === personId || (approval !== task && approval.onBehalfOfId === personId),
  );
}

export function whyNotTo(toId: string, place: Place, { flow, context }: Transition): string | undefined {
  const person = context.directory.present(toId);
  if (!person) return 'Choose someone who works at your company.';
  if (toId === flow.applicantId) return 'Nobody may approve their own form.';
  if (isKeptFrom(toId, context)) return `This form is confidential, so it cannot go to ${person.name}.`;
  if (isAway(person, context.today)) return `${person.name} is away.`;
  return isOnStep(flow, toId, place) ? `${person.name} is already on this step.` : undefined;
}

/** The old approval is cancelled, not rewritten, so its holder can still see the record. */
export function move(transition: Transition, { step, task }: Place, details: Move): void {
  const ownerId = details.reason === 'delegated' ? (task?.onBehalfOfId ?? task?.approverId) : undefined;
  if (task) task.decision = 'cancelled';
  if (!pendingApprovalOf(transition.flow, details.toId)) {
    transition.ask(step, details.toId, { onBehalfOfId: ownerId === details.toId ? undefined : ownerId });
  }
  transition.log({ type: 'reassigned', ...onStep(step), approvalId: task?.id, fromId: task?.approverId, ...details });
}

interface MoveTask {
  actorId: string;
  approvalId?: string;
  toId: string;
  comment?: string;
}

function findPlace(flow: Flow, approvalId: string | undefined): Place | undefined {
  if (approvalId === undefined) {
    const step = openSteps(flow).find(({ id }) => pendingApprovalsOn(flow, id).length === 0);
    return step && { step };
  }
  const task = requireApproval(flow, approvalId);
  return { step: stepOf(flow, task), task };
}

function isRetry(flow: Flow, { actorId, approvalId, toId }: MoveTask, place: Place | undefined): boolean {
  // An empty place may be given to the same person again, on a later step.
  if (place && !place.task && !isOnStep(flow, toId, place)) return false;
  return flow.timeline.some(
    (event) =>
      event.type === 'reassigned' &&
      event.actorId === actorId &&
      event.approvalId === approvalId &&
      event.toId === toId,
  );
}

function moveByHand(name: 'pass' | 'reassign', before: Flow, command: MoveTask, context: FlowContext): Outcome {
  const { actorId, approvalId, toId, comment } = command;
  const placeBefore = findPlace(before, approvalId);
  if (isRetry(before, command, placeBefore)) return unchanged(before);

  const transition = Transition.ofCommand(name, before, { actorId, task: placeBefore?.task }, context);
  const place = findPlace(transition.flow, approvalId);
  if (!place) throw invalidField('approvalId', 'Say which task to move.');
  const problem = whyNotTo(toId, place, transition);
  if (problem) throw invalidField('toId', problem);
  const reason = name === 'pass' ? 'passed' : 'admin';
  move(transition, place, { reason, actorId, toId, comment: comment || undefined });
  return transition.finish();
}

/** An approver hands their own task to a colleague. */
export function passTask(before: Flow, command: MoveTask, context: FlowContext): Outcome {
  return moveByHand('pass', before, command, context);
}

/** An admin moves anyone's task, or gives an approver to a step that has none. */
export function reassignTask(before: Flow, command: MoveTask, context: FlowContext): Outcome {
  if (command.actorId === command.toId) throw new Refusal('forbidden', 'You cannot reassign a form to yourself.');
  return moveByHand('reassign', before, command, context);
}
