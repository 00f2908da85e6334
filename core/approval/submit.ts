import { checkValues, type Values } from '../forms';
import { Refusal, refuseIfInvalid } from '../refusal';
import { movedOn, requireAction, requireActor } from './actions';
import { advance } from './advance';
import { findLeftOutSteps, planRoute } from './plan-route';
import type { Flow } from './schema';
import { takeSnapshot } from './snapshot';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

interface Submit {
  actorId: string;
  values: Values;
  /** The company's currency today. */
  currency: string;
  /** The round that this starts. One that has started already marks a retry. */
  round?: number;
}

export function isSubmitRetry(flow: Flow, round: number | undefined): boolean {
  return round === undefined ? flow.status === 'in_review' : round <= flow.round;
}

/** Starts a round at step 1, passing through `submitted` to `in_review` in one move. */
export function submit(before: Flow, { actorId, values, currency, round }: Submit, context: FlowContext): Outcome {
  requireActor('submit', before, actorId);
  if (isSubmitRetry(before, round)) return unchanged(before);
  requireAction(before.round === 0 ? 'submit' : 'resubmit', before, actorId, context.now);
  if (round !== undefined && round !== before.round + 1) throw movedOn(before);

  refuseIfInvalid(checkValues(context.template.fields, values), 'Some fields need your attention.');
  const leftOutSteps = findLeftOutSteps(context.template, values);
  const { steps, problem } = planRoute(context, leftOutSteps);
  if (problem) throw new Refusal('no_approver', problem);

  const transition = new Transition(before, context);
  const { flow } = transition;
  flow.status = 'in_review';
  flow.round += 1;
  flow.submittedAt ??= context.now;
  flow.snapshot = takeSnapshot(before, values, currency, context);
  transition.log({ type: 'submitted', actorId, leftOutSteps });
  advance(transition, steps);
  return transition.finish();
}
