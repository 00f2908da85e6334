import { stageAt } from '../templates/stages';
import { lastChoiceOf } from './approvers';
import { followAbsences } from './delegation';
import { planStep } from './plan-route';
import { callQueuedTasks, releaseBarredPeople, rerouteStep } from './reroute';
import type { Flow, Step } from './schema';
import { hasOwnApproval, onStep, openSteps, openTasksOn, owedTasksOn, stepsOfRound, upcomingSteps } from './steps';
import type { Transition } from './transition';

/** While no step is open, opens the next one with those alongside it. With none left, the form is approved. */
export function advance(transition: Transition): void {
  const { flow } = transition;
  const [current] = openSteps(flow);
  const [next] = upcomingSteps(flow);
  if (current) {
    flow.currentStep = current.order;
  } else if (next) {
    for (const step of stageAt(stepsOfRound(flow), next.order))
      if (step.state === 'upcoming') openOrSkip(transition, step);
    advance(transition);
  } else {
    transition.endRound('approved');
  }
}

function openOrSkip(transition: Transition, step: Step): void {
  const planned = planStep(transition.flow, step, transition.context);
  if (planned.outcome === 'skipped') {
    transition.closeStep(step, 'skipped');
    transition.log({ type: 'step_skipped', ...onStep(step) });
    return;
  }
  transition.openStep(step);
  // With no fallback reviewer either, the step stays open and empty until there is someone to ask.
  const { people, role } = planned.outcome === 'asked' || step.distinct ? planned : lastChoiceOf(transition.context);
  const approverIds = people.map(({ id }) => id);
  transition.ask(step, approverIds, { role });
  followAbsences(transition, step);
}

const waitsForNobody = (flow: Flow, step: Step): boolean => openTasksOn(flow, step.id).length === 0;

function hasAllApprovals(flow: Flow, step: Step): boolean {
  const isShort = !!step.vacancies || owedTasksOn(flow, step.id).length > 0;
  return !isShort && waitsForNobody(flow, step) && hasOwnApproval(flow, step);
}

/** Moves the form on as far as it can go, now that `step` waits for one task fewer. */
export function advanceFrom(transition: Transition, step: Step): void {
  for (const affected of [step, ...releaseBarredPeople(transition, step)]) {
    if (hasAllApprovals(transition.flow, affected)) transition.closeStep(affected, 'approved');
    else if (affected !== step || waitsForNobody(transition.flow, step)) rerouteStep(transition, affected);
  }
  callQueuedTasks(transition);
  advance(transition);
}
