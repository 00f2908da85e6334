import type { User } from '../people';
import { stageAt } from '../templates/stages';
import type { Flow, Step } from './schema';
import { openSteps, openTasksOn, stepsOfRound } from './steps';

/** An undecided step, and those from whom its approval will come. */
export interface ExpectedApproval {
  step: Step;
  people: readonly Pick<User, 'id'>[];
}

/**
 * Those who may not decide a step because of what they have approved, in person or through a delegate. A distinct step
 * may be decided before one alongside it, so its approvers are barred from that one too.
 */
export function findBarredPeople(flow: Flow, step: Step): Set<string> {
  const steps = stepsOfRound(flow, step.round);
  const rivals = step.distinct ? steps : stageAt(steps, step.order).filter(({ distinct }) => distinct);
  const rivalIds = rivals.map(({ id }) => id).filter((id) => id !== step.id);
  const given = flow.approvals.filter(({ stepId, decision }) => decision === 'approved' && rivalIds.includes(stepId));
  return new Set(given.flatMap(({ approverId, onBehalfOfId = approverId }) => [approverId, onBehalfOfId]));
}

/**
 * Those of `people` who could still be left for a distinct step once the undecided steps before it are approved.
 * `planned` has the ones that are not open yet.
 */
export function leftForDistinctStep(
  flow: Flow,
  step: Step,
  people: readonly User[],
  planned: readonly ExpectedApproval[],
): User[] {
  const open = openSteps(flow).map((other) => ({
    step: other,
    people: openTasksOn(flow, other.id).flatMap(({ added, approverId, onBehalfOfId }) =>
      added ? [] : { id: onBehalfOfId ?? approverId },
    ),
  }));
  const earlier = [...open, ...planned].filter((one) => one.step.order < step.order && one.people.length > 0);
  const certain = earlier.filter((one) => one.step.rule === 'all' || one.people.length === 1);
  const takenIds = new Set(certain.flatMap((one) => one.people.map(({ id }) => id)));
  const left = people.filter(({ id }) => !takenIds.has(id));

  // Of the steps that draw on these people alone, the first uses one up, and so does each distinct one after it.
  const leftIds = new Set(left.map(({ id }) => id));
  const drawing = earlier.filter((one) => one.people.every(({ id }) => leftIds.has(id)));
  const usedUp = drawing.filter((one, index) => index === 0 || one.step.distinct).length;
  return usedUp < left.length ? left : [];
}
