import { fallbackReviewerOf } from './approvers';
import { planStep, type PlannedStep } from './plan-route';
import { rerouteStep } from './reroute';
import { onStep, upcomingSteps } from './steps';
import type { Transition } from './transition';

/** Opens the next step that is not skipped. With none left, the form is approved. */
export function advance(transition: Transition): void {
  for (const step of upcomingSteps(transition.flow)) {
    const planned = planStep(step, transition.context);
    if (planned.outcome !== 'skipped') {
      open(transition, planned);
      return;
    }
    transition.closeStep(step, 'skipped');
    transition.log({ type: 'step_skipped', ...onStep(step) });
  }
  transition.endRound('approved');
}

function open(transition: Transition, { step, approvers }: PlannedStep): void {
  const { context } = transition;
  transition.openStep(step);

  // With no fallback reviewer either, the step stays open and empty until an admin gives it someone.
  const asked = approvers.length > 0 ? approvers : [fallbackReviewerOf(context.applicant, context) ?? []].flat();
  for (const { id } of asked) transition.ask(step, id);
  rerouteStep(transition, step);
}
