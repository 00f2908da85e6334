import {
  checkForm,
  hasAmounts,
  hasStepFields,
  resolveForm,
  takeBasis,
  type FormulaContext,
  type Values,
} from '../forms';
import { Refusal, refuseIfInvalid } from '../refusal';
import { advance } from './advance';
import { checkChosenApprovers } from './chosen-approvers';
import { addRound } from './plan-route';
import { movedOn, requireActor } from './policy';
import type { Flow } from './schema';
import { takeSnapshot } from './snapshot';
import { stepsOfRound } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

interface Submit {
  actorId: string;
  values: Values;
  formulaContext: FormulaContext;
  /** The company's currency today. */
  currency: string;
  /** The round that this starts. One that has started already marks a retry. */
  round?: number;
}

interface Submitted extends Outcome {
  /** What the round stores, with everything worked out. A retry has none. */
  values?: Values;
}

export function isSubmitRetry(flow: Flow, round: number | undefined): boolean {
  return round === undefined ? flow.status === 'in_review' : round <= flow.round;
}

/** Starts a round at step 1, passing through `submitted` to `in_review` in one move. */
export function submit(before: Flow, command: Submit, context: FlowContext): Submitted {
  const { actorId, currency, round } = command;
  requireActor('submit', before, actorId);
  if (isSubmitRetry(before, round)) return unchanged(before);
  const transition = Transition.ofCommand(before.round === 0 ? 'submit' : 'resubmit', before, { actorId }, context);
  if (round !== undefined && round !== before.round + 1) throw movedOn(before);

  const form = resolveForm(context.template.fields, command.values, command.formulaContext, context.template.checks);
  refuseIfInvalid({ ...checkChosenApprovers(form.values, context), ...checkForm(form) });
  const { draftCurrency = currency } = before;
  if (draftCurrency !== currency && hasAmounts(context.template.fields, form.values)) {
    const message = `Amounts are now in ${currency}, not ${draftCurrency}. Check each amount and save the form again.`;
    throw new Refusal('conflict', message);
  }
  const { flow } = transition;
  const { problem } = addRound(flow, form, context);
  if (problem) throw new Refusal('no_approver', problem);

  flow.status = 'in_review';
  flow.submittedAt ??= context.now;
  flow.draftCurrency = undefined;
  flow.snapshot = takeSnapshot(before, form.values, currency, context);
  if (hasStepFields(form.fields)) flow.basis = takeBasis(form.fields, form.values, command.formulaContext);
  const leftOutSteps = stepsOfRound(flow).flatMap(({ state, order }) => (state === 'left_out' ? [order] : []));
  transition.log({ type: 'submitted', actorId, leftOutSteps });
  advance(transition);
  return { ...transition.finish(), values: form.values };
}
