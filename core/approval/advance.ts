import { lastChoiceOf } from './approvers';
import { followAbsences } from './delegation';
import { planStep, type PlannedStep } from './plan-route';
import { onStep, upcomingSteps } from './steps';
import type { Transition } from './transition';

/** Opens the next step that is not skipped. With none left, the form is approved. */
export function advance(transition: Transition): void {
  for (const step of upcomingSteps(transition.flow)) {
    const planned = planStep(transition.flow, step, transition.context);
    if (planned.outcome !== 'skipped') {
      open(transition, planned);
      return;
    }
    transition.closeStep(step, 'skipped');
    transition.log({ type: 'step_skipped', ...onStep(step) });
  }
  transition.endRound('approved');
}

function open(transition: Transition, { step, outcome, ...planned }: PlannedStep): void {
  transition.openStep(step);
  // With no fallback reviewer either, the step stays open and empty until there is someone to ask.
  const { people, role } = outcome === 'asked' ? planned : lastChoiceOf(transition.context);
  for (const { id } of people) transition.ask(step, id, { role });
  followAbsences(transition, step);
}
