// What an approver adds to a form with their approval.
import {
  checkForm,
  checkStepOwnership,
  fieldsOfStep,
  hasStepFields,
  resolveForm,
  takeBasis,
  withStepValues,
  withUntickedBoxes,
  type Field,
  type FormulaContext,
  type StepTurn,
  type Values,
} from '../forms';
import { refuseIfInvalid } from '../refusal';
import { checkChosenApprovers, chooseApprovers } from './chosen-approvers';
import { exclusionsAfterSubmit } from './eligibility';
import { findLeftOutSteps } from './plan-route';
import type { Approval, Flow, Step } from './schema';
import { namesOfChosenPeople } from './snapshot';
import { stepOf, stepsOfRound, upcomingSteps } from './steps';
import type { Transition } from './transition';
import type { Decision } from './vocabulary';

export interface StepAnswers {
  decision: Decision;
  values?: Values;
  /** The round's values so far, and today's context. Only a task that has fields to fill in needs them. */
  round?: { submitted: Values; formulaContext: FormulaContext };
}

/** Where the round stands, if this task's holder has fields to fill in. Someone who was added to a step has none. */
export function stepTurnOf(flow: Flow, task: Approval | undefined, fields: readonly Field[]): StepTurn | undefined {
  const { basis } = flow;
  if (!basis || task?.decision !== 'pending' || task.added || !hasStepFields(fields, task.step)) return undefined;
  if (stepOf(flow, task).filledById) return undefined;

  const others = stepsOfRound(flow).filter(({ id }) => id !== task.stepId);
  const numbersOf = (matches: (step: Step) => boolean): number[] => others.filter(matches).map(({ order }) => order);
  return {
    step: task.step,
    filled: numbersOf(({ filledById }) => !!filledById),
    pending: numbersOf(({ filledById, state }) => !filledById && (state === 'current' || state === 'upcoming')),
    basis,
  };
}

/**
 * Takes the answers that come with a decision on a pending task, and leaves out the later steps that they make
 * needless. It gives the round's new values, if it has any. Only an approval stores its answers.
 */
export function fillInStep(transition: Transition, task: Approval, answers: StepAnswers): Values | undefined {
  const { flow, context } = transition;
  const { fields, checks, route } = context.template;
  const { decision, values = {}, round } = answers;
  const turn = stepTurnOf(flow, task, fields);
  refuseIfInvalid(checkStepOwnership(fields, turn?.step, round?.submitted ?? {}, values));
  if (!turn || decision !== 'approved') return undefined;
  if (!round) throw new Error(`Step ${task.stepId} of record ${flow.id} cannot be approved without the round's values`);

  const typed = withStepValues(fields, turn.step, round.submitted, values);
  const answered = withUntickedBoxes(fieldsOfStep(fields, turn.step), typed);
  const form = resolveForm(fields, answered, round.formulaContext, checks, turn);
  refuseIfInvalid({ ...checkChosenApprovers(values, context), ...checkForm(form) });

  stepOf(flow, task).filledById = task.approverId;
  flow.basis = takeBasis(fields, form.values, round.formulaContext, turn.basis);
  flow.exclusions = exclusionsAfterSubmit(flow, form.values, context);
  const names = { ...namesOfChosenPeople(form.values, context), ...flow.snapshot?.names };
  flow.snapshot &&= { ...flow.snapshot, names };
  chooseApprovers(flow, form.values, context);
  const leftOut = findLeftOutSteps(route, form);
  for (const step of upcomingSteps(flow)) if (leftOut.includes(step.order)) step.state = 'left_out';
  return form.values;
}
