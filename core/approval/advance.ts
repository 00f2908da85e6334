import { fallbackReviewerOf } from './approvers';
import type { PlannedStep } from './plan-route';
import { rerouteIn } from './reroute';
import type { Transition } from './transition';

/** Opens the first of these steps that has anyone to ask. With none left, the form is approved. */
export function advance(transition: Transition, remaining: readonly PlannedStep[]): void {
  for (const step of remaining) {
    if (step.outcome !== 'skipped') {
      open(transition, step);
      return;
    }
    transition.log({ type: 'step_skipped', step: step.order });
  }
  transition.endRound('approved');
}

function open(transition: Transition, { order, approvers }: PlannedStep): void {
  const { flow, context } = transition;
  flow.currentStep = order;
  transition.log({ type: 'step_opened', step: order });

  // With no fallback reviewer either, the step stays open and empty until an admin gives it someone.
  const asked = approvers.length > 0 ? approvers : [fallbackReviewerOf(context.applicant, context) ?? []].flat();
  for (const { id } of asked) transition.ask(id);
  rerouteIn(transition);
}
