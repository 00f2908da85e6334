import { invalidField, Refusal } from '../refusal';
import { requireApproval } from './flow';
import { move, whyNotPassTo, whyNotTo, type Place } from './move-task';
import { callQueuedTasks } from './reroute';
import type { Flow } from './schema';
import { findVacantStep, peopleOn, stepOf } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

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
  const problem = (name === 'pass' ? whyNotPassTo : whyNotTo)(toId, place, transition);
  if (problem) throw invalidField('toId', problem);
  const reason = name === 'pass' ? 'passed' : 'admin';
  move(transition, place, { reason, actorId, toId, comment: comment || undefined });
  callQueuedTasks(transition);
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
