import { isAway } from '../people';
import { invalidField, Refusal } from '../refusal';
import { eligibilityFor } from './eligibility';
import { requireApproval } from './flow';
import type { Approval, Flow, Step } from './schema';
import type { EventOfType } from './schema-events';
import { findVacantStep, onStep, peopleOn, stepOf } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

type Move = Pick<EventOfType<'reassigned'>, 'reason' | 'toId' | 'actorId' | 'onBehalfOfId' | 'comment'>;

/** What is being given to someone: a task, or a place on a step that nobody holds. */
interface Place {
  step: Step;
  task?: Approval;
}

export function whyNotTo(toId: string, { step, task }: Place, { flow, context }: Transition): string | undefined {
  const person = context.directory.present(toId);
  if (!person) return 'Choose someone who works at your company.';
  if (!eligibilityFor(flow, step, context)(toId)) {
    // A confidential form gives one answer for everyone, or an admin could find its applicant by trying names.
    return context.template.confidential
      ? `This form is confidential, so it cannot go to ${person.name}.`
      : 'Nobody may approve their own form.';
  }
  if (isAway(person, context.today)) return `${person.name} is away.`;
  const isOnStep = toId === task?.approverId || peopleOn(flow, step, task).has(toId);
  return isOnStep ? `${person.name} is already on this step.` : undefined;
}

/** The old approval is cancelled, not rewritten, so the record still shows who held it. */
export function move(transition: Transition, { step, task }: Place, details: Move): void {
  const { reason, toId } = details;
  if (task) task.decision = 'cancelled';
  else if (step.vacancies) step.vacancies -= 1;

  // A delegate only acts for the task's owner. Any other move gives the task a new owner, by name and not by role.
  const kept = reason === 'delegated' || reason === 'back' ? task : undefined;
  const ownerId = kept?.onBehalfOfId ?? kept?.approverId;
  transition.ask(step, toId, { onBehalfOfId: ownerId === toId ? undefined : ownerId, role: kept?.role });
  const { directory } = transition.context;
  const from = task && {
    approvalId: task.id,
    fromId: task.approverId,
    fromName: directory.refTo(task.approverId).name,
  };
  transition.log({ type: 'reassigned', ...onStep(step), ...from, ...details, toName: directory.refTo(toId).name });
}

interface MoveTask {
  actorId: string;
  approvalId?: string;
  toId: string;
  comment?: string;
}

function findPlace(flow: Flow, approvalId: string | undefined): Place | undefined {
  if (approvalId === undefined) {
    const step = findVacantStep(flow);
    return step && { step };
  }
  const task = requireApproval(flow, approvalId);
  return { step: stepOf(flow, task), task };
}

function isRetry(flow: Flow, { actorId, approvalId, toId }: MoveTask, place: Place | undefined): boolean {
  // An empty place may be given to the same person again, on a later step.
  if (place && !place.task && !peopleOn(flow, place.step).has(toId)) return false;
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
