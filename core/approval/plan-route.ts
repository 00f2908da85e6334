import { resolveForm, testCondition, type Values } from '../forms';
import type { User } from '../people';
import { fallbackReviewerOf, namedBy, type Routing } from './approvers';

export interface PlannedStep {
  order: number;
  /** `skipped`: the applicant is the only approver. */
  outcome: 'asked' | 'skipped' | 'no_approver';
  approvers: User[];
}

export interface RoutePlan {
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

/** Who would be asked at each step after `afterStep`, as things stand. */
export function planSteps(routing: Routing, leftOut: readonly number[], afterStep = 0): PlannedStep[] {
  return routing.template.route
    .filter(({ order }) => order > afterStep && !leftOut.includes(order))
    .map((step) => {
      const named = namedBy(step, routing);
      const approvers = named.filter(({ id }) => id !== routing.applicant.id);
      const withNobodyLeft = named.length > 0 ? 'skipped' : 'no_approver';
      return { order: step.order, outcome: approvers.length > 0 ? 'asked' : withNobodyLeft, approvers };
    });
}

/** The whole route as a submit would find it. If nobody would be asked, the fallback reviewer gets an added step. */
export function planRoute(routing: Routing, leftOut: readonly number[]): RoutePlan {
  const steps = planSteps(routing, leftOut);
  const blocked = (order: number): RoutePlan => ({
    steps,
    problem: `No approver for step ${order}; contact your administrator.`,
  });

  const empty = steps.find(({ outcome }) => outcome === 'no_approver');
  if (empty) return blocked(empty.order);
  if (steps.some(({ outcome }) => outcome === 'asked')) return { steps };

  const reviewer = fallbackReviewerOf(routing.applicant, routing);
  if (!reviewer) return blocked(steps[0]?.order ?? 1);
  return { steps: [...steps, { order: routing.template.route.length + 1, outcome: 'asked', approvers: [reviewer] }] };
}
