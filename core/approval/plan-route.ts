import { resolveForm, testCondition, type Values } from '../forms';
import type { User } from '../people';
import { fallbackReviewerOf, namedBy, type Routing } from './approvers';
import type { Flow, Step } from './schema';
import { newStep, upcomingSteps } from './steps';

export interface PlannedStep {
  step: Step;
  /** `skipped`: the applicant is the only approver. */
  outcome: 'asked' | 'skipped' | 'no_approver';
  approvers: User[];
}

interface RoutePlan {
  steps: PlannedStep[];
  /** Why the form cannot be submitted. */
  problem?: string;
}

/** The steps whose conditions are false. A blank or hidden value keeps its step, so it never dodges a signature. */
export function findLeftOutSteps({ fields, route }: Routing['template'], typed: Values): number[] {
  if (!route.some(({ when }) => when)) return [];
  const { values } = resolveForm(fields, typed);
  return route
    .filter(({ when }) => {
      const field = fields.find(({ key }) => key === when?.field);
      return when && field && field.key in values && testCondition(when, field, values[field.key]) === false;
    })
    .map(({ order }) => order);
}

/** Who would be asked at a step, as things stand. */
export function planStep(step: Step, routing: Routing): PlannedStep {
  const routeStep = routing.template.route[step.order - 1];
  const named = routeStep ? namedBy(routeStep, routing) : [fallbackReviewerOf(routing.applicant, routing) ?? []].flat();
  const approvers = named.filter(({ id }) => id !== routing.applicant.id);
  const withNobodyLeft = named.length > 0 ? 'skipped' : 'no_approver';
  return { step, outcome: approvers.length > 0 ? 'asked' : withNobodyLeft, approvers };
}

export function planUpcomingSteps(flow: Flow, routing: Routing): PlannedStep[] {
  return upcomingSteps(flow).map((step) => planStep(step, routing));
}

/** Gives the flow its next round and that round's steps. If nobody would be asked, a last step is added for review. */
export function addRound(flow: Flow, typed: Values, routing: Routing): RoutePlan {
  const { route } = routing.template;
  const leftOut = findLeftOutSteps(routing.template, typed);
  flow.round += 1;
  for (const { order } of route) {
    flow.steps.push({ ...newStep(route, flow.round, order), state: leftOut.includes(order) ? 'left_out' : 'upcoming' });
  }

  const steps = planUpcomingSteps(flow, routing);
  const blocked = (order: number): RoutePlan => ({
    steps,
    problem: `No approver for step ${order}; contact your administrator.`,
  });
  const empty = steps.find(({ outcome }) => outcome === 'no_approver');
  if (empty) return blocked(empty.step.order);
  if (steps.some(({ outcome }) => outcome === 'asked')) return { steps };

  const review = planStep(newStep(route, flow.round, route.length + 1), routing);
  if (review.outcome !== 'asked') return blocked(steps[0]?.step.order ?? 1);
  flow.steps.push(review.step);
  return { steps: [...steps, review] };
}

/** The whole route as a submit with these values would find it. */
export function planNextRound(flow: Flow, typed: Values, routing: Routing): RoutePlan {
  return addRound({ ...flow, steps: [] }, typed, routing);
}
