import type { Field, Values } from '../forms';
import type { FieldErrors } from '../refusal';
import type { Routing } from './approvers';
import type { Flow, Step } from './schema';
import { stepsOfRound, upcomingSteps } from './steps';

/** The person field that says whom a step asks, if it has one. */
export function choosingFieldOf({ fields, route }: Routing['template'], order: number): Field | undefined {
  const step = route[order - 1];
  return step?.approverType === 'field' ? fields.find(({ key }) => key === step.approverRef) : undefined;
}

/** By field, what is wrong with the approvers whom these values choose. */
export function checkChosenApprovers(values: Values, { template, directory, applicant }: Routing): FieldErrors {
  const errors: FieldErrors = {};
  for (const { key } of template.route.flatMap(({ order }) => choosingFieldOf(template, order) ?? [])) {
    const id = values[key];
    if (id === applicant.id) errors[key] = 'Nobody may approve their own form. Choose someone else.';
    else if (typeof id === 'string' && !directory.present(id))
      errors[key] = 'Choose someone who works at your company.';
  }
  return errors;
}

/** Notes on each step to come whom these values choose for it. */
export function chooseApprovers(flow: Flow, values: Values, { template }: Routing): void {
  for (const step of upcomingSteps(flow)) {
    const field = choosingFieldOf(template, step.order);
    const id = field && values[field.key];
    if (typeof id === 'string') step.chosenId = id;
  }
}

/** Whether the approver of an earlier step has yet to say whom this one asks. The `skipped` steps will have none. */
export function isYetToBeChosen(flow: Flow, step: Step, { template }: Routing, skipped: readonly Step[]): boolean {
  const choosingOrder = step.chosenId ? undefined : choosingFieldOf(template, step.order)?.step;
  if (skipped.some(({ order }) => order === choosingOrder)) return false;
  return stepsOfRound(flow).some(
    ({ order, state }) => order === choosingOrder && (state === 'upcoming' || state === 'current'),
  );
}
