import { kindOf, type SettingProblems } from '../forms';
import type { RouteStep, TemplateDefinition } from './schema';
import { stageAt } from './stages';

type Definition = Pick<TemplateDefinition, 'fields' | 'route'>;

function checkChoosingField(
  { order, approverRef, when, secondChoice }: RouteStep,
  { fields, route }: Definition,
): string | undefined {
  const field = fields.find(({ key }) => key === approverRef);
  if (!field)
    return approverRef ? 'The field that chose this approver is gone. Choose another.' : 'Choose a person field.';
  if (kindOf(field.type).refersTo !== 'user') return `“${field.label}” is not a person field.`;
  if (!field.required) return `Make “${field.label}” required, so that this step always has someone to ask.`;
  if (field.showIf && !when && !secondChoice) {
    return `“${field.label}” is sometimes hidden. Give this step a condition or a second choice.`;
  }
  const isFilledTooLate = field.step !== undefined && field.step >= (stageAt(route, order)[0]?.order ?? order);
  return isFilledTooLate ? `“${field.label}” is not filled in until this step has opened.` : undefined;
}

function checkApprover(step: RouteStep, definition: Definition): string | undefined {
  const { approverType, approverRef } = step;
  if (approverType === 'field') return checkChoosingField(step, definition);
  if (approverRef || approverType === 'manager' || approverType === 'head') return undefined;
  return `Choose a ${approverType === 'user' ? 'person' : 'role'}.`;
}

/** Whether two steps ask one and the same person, whoever applies. */
function askSamePerson(a: RouteStep, b: RouteStep): boolean {
  if (a.approverType !== b.approverType || a.approverType === 'role') return false;
  if (a.approverType === 'manager') return (a.level ?? 1) === (b.level ?? 1);
  return a.approverType === 'head' || a.approverRef === b.approverRef;
}

export function checkStep(step: RouteStep, definition: Definition): SettingProblems {
  const { approverType, approverRef, secondChoice, level = 1, alongside, distinct, passTo } = step;
  const earlier = definition.route.slice(0, definition.route.indexOf(step));
  const twin = distinct && !secondChoice && earlier.find((other) => !other.when && askSamePerson(other, step));
  return {
    approverRef: checkApprover(step, definition),
    level: level > 1 && approverType !== 'manager' && 'Only a manager step has a level.',
    alongside: alongside && earlier.length === 0 && 'The first step has no step before it to run alongside.',
    distinct: twin && `Step ${twin.order} asks the same person, so this one could never have a different one.`,
    passTo:
      passTo === 'holders' &&
      approverType !== 'role' &&
      !secondChoice &&
      'This step has no role whose holders could take it.',
    secondChoice:
      approverType === 'role' &&
      !!secondChoice &&
      secondChoice === approverRef &&
      'Choose another role than the step’s own.',
  };
}
