import { isAway, roleLabel } from '../people';
import type { RouteStep } from '../templates';
import { findBarredPeople } from './distinct';
import { eligibilityFor } from './eligibility';
import type { Approval, Step } from './schema';
import type { EventOfType } from './schema-events';
import { onStep, peopleOn } from './steps';
import type { Transition } from './transition';

type Move = Pick<EventOfType<'reassigned'>, 'reason' | 'toId' | 'actorId' | 'onBehalfOfId' | 'comment'>;

/** What is being given to someone: a task, or a place on a step that nobody holds. */
export interface Place {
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
  if (findBarredPeople(flow, step).has(toId)) {
    return `${person.name} has approved this form already, and this step needs a different person.`;
  }
  if (isAway(person, context.today)) return `${person.name} is away.`;
  const isOnStep = toId === task?.approverId || peopleOn(flow, step, task).has(toId);
  return isOnStep ? `${person.name} is already on this step.` : undefined;
}

/** The roles whose holders alone a step may be passed to, or nothing if it has no such limit. */
export function rolesToPassTo(step: RouteStep | undefined): string[] | undefined {
  if (step?.passTo !== 'holders') return undefined;
  return [step.approverType === 'role' ? step.approverRef : undefined, step.secondChoice].flatMap((role) => role ?? []);
}

/** An approver who passes a task on, or adds someone, is also bound by the step's `passTo`. */
export function whyNotPassTo(toId: string, place: Place, transition: Transition): string | undefined {
  const { template, directory } = transition.context;
  const routeStep = template.route[place.step.order - 1];
  if (routeStep?.passTo === 'nobody') return 'This step cannot be given to anyone else.';
  const roles = rolesToPassTo(routeStep);
  if (roles && !roles.some((role) => directory.present(toId)?.roles.includes(role))) {
    return `Choose someone who holds the role ${roles.map(roleLabel).join(' or ')}.`;
  }
  return whyNotTo(toId, place, transition);
}

/** The old approval is cancelled, not rewritten, so the record still shows who held it. */
export function move(transition: Transition, { step, task }: Place, details: Move): void {
  const { reason, toId } = details;
  const isQueued = task?.decision === 'queued';
  if (task) task.decision = 'cancelled';
  else if (step.vacancies) step.vacancies -= 1;
  else transition.replaceOwedTask(step);

  // A delegate only acts for the task's owner. Any other move gives the task a new owner, by name and not by role.
  const kept = reason === 'delegated' || reason === 'back' ? task : undefined;
  const ownerId = kept?.onBehalfOfId ?? kept?.approverId;
  const onBehalfOfId = ownerId === toId ? undefined : ownerId;
  const [successor] = transition.ask(step, [toId], { onBehalfOfId, role: kept?.role, added: task?.added, isQueued });
  // Those who were added before or after the old task keep their places around the new one.
  for (const other of transition.flow.approvals) {
    if (successor && task && other.added?.approvalId === task.id)
      other.added = { ...other.added, approvalId: successor.id };
  }
  const { directory } = transition.context;
  const from = task && {
    approvalId: task.id,
    fromId: task.approverId,
    fromName: directory.refTo(task.approverId).name,
  };
  transition.log({ type: 'reassigned', ...onStep(step), ...from, ...details, toName: directory.refTo(toId).name });
}
