import type { Condition, ResolvedForm } from '../forms';
import { firstChoicesOf, lastChoiceOf, secondChoicesOf, type Choice, type Routing } from './approvers';
import { checkChosenApprovers, chooseApprovers, choosingFieldOf, isYetToBeChosen } from './chosen-approvers';
import { findBarredPeople, leftForDistinctStep } from './distinct';
import { eligibilityFor, exclusionsAfterSubmit } from './eligibility';
import type { Flow, Step } from './schema';
import { findVacantStep, neededSteps, newStep, peopleOn, upcomingSteps } from './steps';

export interface PlannedStep extends Choice {
  step: Step;
  /** `skipped`: the applicant is the only approver. */
  outcome: 'asked' | 'skipped' | 'no_approver';
}

interface RoutePlan {
  steps: PlannedStep[];
  /** Why the form cannot be submitted. */
  problem?: string;
}

/** The steps whose conditions are false. One that is blank or unknown keeps its step, so it never dodges a signature. */
export function findLeftOutSteps(route: Routing['template']['route'], form: ResolvedForm): number[] {
  // A program that leaves a checkbox out of its values is promised the steps that plainly test it.
  const lacksValue = (when: Condition): boolean => 'op' in when && !(when.field in form.values);
  return route.filter(({ when }) => when && !lacksValue(when) && form.test(when) === false).map(({ order }) => order);
}

/** Whom a step could ask, best first. The step that is added for review takes the skipped steps' second choices. */
function choicesFor(flow: Flow, step: Step, routing: Routing): Choice[] {
  if (step.order <= routing.template.route.length) {
    return [...firstChoicesOf(flow, step, routing), ...secondChoicesOf(flow, step, routing)];
  }
  const secondChoices = neededSteps(flow, step.round).flatMap((skipped) => secondChoicesOf(flow, skipped, routing));
  return [...secondChoices, lastChoiceOf(routing)];
}

/**
 * The eligible people of a step's best choice that has any, leaving out those who are on the step already. `planned`
 * has the steps before it that are not open yet.
 */
export function findApprovers(flow: Flow, step: Step, routing: Routing, planned: readonly PlannedStep[] = []): Choice {
  const isEligible = eligibilityFor(flow, step, routing);
  const [alreadyOn, barred] = [peopleOn(flow, step), findBarredPeople(flow, step)];
  for (const choice of choicesFor(flow, step, routing)) {
    const free = choice.people.filter(({ id }) => isEligible(id) && !alreadyOn.has(id) && !barred.has(id));
    const people = step.distinct ? leftForDistinctStep(flow, step, free, planned) : free;
    if (people.length > 0) return { ...choice, people };
  }
  return { people: [] };
}

/** For a form that waits with nobody to ask, the role whose next holder would set it going again. */
export function findNeededRole(flow: Flow, routing: Routing): string | undefined {
  const step = findVacantStep(flow);
  return step && choicesFor(flow, step, routing).find(({ role }) => role)?.role;
}

/** A step is skipped when it names only the applicant, unless it is distinct or they chose themselves for it. */
function isSkipped(flow: Flow, step: Step, routing: Routing): boolean {
  if (step.distinct || step.chosenId) return false;
  const named = firstChoicesOf(flow, step, routing).flatMap(({ people }) => people);
  return named.length > 0 && named.every(({ id }) => id === flow.applicantId);
}

const toBeChosen = (step: Step): PlannedStep => ({ step, outcome: 'asked', people: [] });

/** Who would be asked at a step, as things stand. */
export function planStep(flow: Flow, step: Step, routing: Routing, planned: readonly PlannedStep[] = []): PlannedStep {
  if (isSkipped(flow, step, routing)) return { step, outcome: 'skipped', people: [] };
  const skipped = planned.flatMap((one) => (one.outcome === 'skipped' ? one.step : []));
  if (isYetToBeChosen(flow, step, routing, skipped)) return toBeChosen(step);
  const approvers = findApprovers(flow, step, routing, planned);
  return { step, outcome: approvers.people.length > 0 ? 'asked' : 'no_approver', ...approvers };
}

export function planUpcomingSteps(flow: Flow, routing: Routing): PlannedStep[] {
  const planned: PlannedStep[] = [];
  for (const step of upcomingSteps(flow)) planned.push(planStep(flow, step, routing, planned));
  return planned;
}

/** Gives the flow its next round and that round's steps. If nobody would be asked, a last step is added for review. */
export function addRound(flow: Flow, form: ResolvedForm, routing: Routing): RoutePlan {
  const { route } = routing.template;
  const leftOut = findLeftOutSteps(route, form);
  flow.round += 1;
  flow.exclusions = exclusionsAfterSubmit(flow, form.values, routing);
  for (const { order } of route) {
    flow.steps.push({ ...newStep(route, flow.round, order), state: leftOut.includes(order) ? 'left_out' : 'upcoming' });
  }

  chooseApprovers(flow, form.values, routing);

  // In a preview, an approver whom the applicant has not chosen yet is no obstacle. A submit requires that field.
  const isUnanswered = ({ chosenId, order }: Step): boolean => {
    const field = chosenId ? undefined : choosingFieldOf(routing.template, order);
    return field !== undefined && form.shown.some(({ key }) => key === field.key);
  };
  const steps = planUpcomingSteps(flow, routing).map((one) => (isUnanswered(one.step) ? toBeChosen(one.step) : one));
  const [wrongChoice] = Object.values(checkChosenApprovers(form.values, routing));
  if (wrongChoice) return { steps, problem: wrongChoice };
  const blocked = (order: number): RoutePlan => ({
    steps,
    problem: `No approver for step ${order}; contact your administrator.`,
  });
  const empty = steps.find(({ outcome }) => outcome === 'no_approver');
  if (empty) return blocked(empty.step.order);
  if (steps.some(({ outcome }) => outcome === 'asked')) return { steps };

  const review = planStep(flow, newStep(route, flow.round, route.length + 1), routing);
  if (review.outcome !== 'asked') return blocked(steps[0]?.step.order ?? 1);
  flow.steps.push(review.step);
  return { steps: [...steps, review] };
}

/** The whole route as a submit with these values would find it. */
export function planNextRound(flow: Flow, form: ResolvedForm, routing: Routing): RoutePlan {
  return addRound({ ...flow, steps: [] }, form, routing);
}
