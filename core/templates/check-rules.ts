import { isEmptyScope } from '../access/scope';
import {
  findField,
  kindOf,
  takesSetting,
  type Computed,
  type Condition,
  type Field,
  type FieldCondition,
} from '../forms';
import { findMistake, type RulePlace } from '../forms/formulas/check-rule';
import type { RuleSource } from '../forms/formulas/rules';
import { findTarget, type Reach } from '../forms/formulas/targets';
import { tokenize } from '../forms/formulas/tokenize';
import { LIMITS } from '../limits';
import type { Lists } from '../lists';
import { listLacks } from '../lists/listed-choices';
import type { FieldErrors } from '../refusal';
import { isBlankText } from '../text';
import type { TemplateDefinition } from './schema';
import { rulesOf, singlesOf, type TemplateRule } from './template-rules';

const TOO_MUCH = 'This form has more formulas than can be worked out at once. Shorten those in its tables.';

/** What is wrong with a template's conditions, calculations and checks, by path. */
export function checkRules(definition: TemplateDefinition, lists?: Lists): FieldErrors {
  const rules = rulesOf(definition);
  // This comes first, since parsing megabytes of formulas would itself take seconds.
  let size = 0;
  for (const rule of rules) {
    size += sizeOf(rule);
    if (size > LIMITS.formulaPartsPerForm) return { [rule.path]: TOO_MUCH };
  }

  const errors: FieldErrors = {};
  for (const rule of rules) {
    const problem = checkRule(rule, { ...rule.reach, lists });
    if (problem) errors[rule.path] = problem;
  }

  definition.checks?.forEach(({ message, field }, index) => {
    if (isBlankText(message)) errors[`checks.${index}.message`] = 'Enter the message to show.';
    if (!findField(definition.fields, field)) errors[`checks.${index}.field`] = 'Choose the field that shows it.';
  });
  return errors;
}

/** The Builder shows labels in place of keys and marks the place itself, so the count would mislead there. */
export function withoutPosition(problem: string): string {
  return problem.replace(/ See character \d+\.$/, '');
}

/** How many fields, values and signs a submit may have to go through. */
function sizeOf(rule: TemplateRule): number {
  const sizes = singlesOf(rule).map((single) => {
    if ('formula' in single) return tokenize(single.formula).length;
    return 'value' in single ? 3 * [single.value].flat().length : 3;
  });
  return sizes.reduce((total, size) => total + size, 0) * (rule.reach.table ? LIMITS.tableRows : 1);
}

function checkRule(rule: TemplateRule, place: RulePlace): string | undefined {
  if (rule.setting === 'computed')
    return checkComputed(rule.field, rule.source, { ...place, decides: rule.field, calculates: true });
  return checkCondition(rule.source, rule.setting === 'showIf' ? { ...place, decides: rule.field } : place);
}

function describeMistake(source: RuleSource, place: RulePlace): string | undefined {
  const mistake = findMistake(source, place);
  return mistake && 'formula' in source
    ? `${mistake.message} See character ${mistake.span.start + 1}.`
    : mistake?.message;
}

/** The first problem with a condition, or with any that it combines. */
export function checkCondition(condition: Condition, place: RulePlace): string | undefined {
  if ('all' in condition || 'any' in condition) {
    const parts = 'all' in condition ? condition.all : condition.any;
    return parts.length > 0 ? parts.map((part) => checkCondition(part, place)).find(Boolean) : 'Add a condition.';
  }
  if ('applicantIn' in condition) {
    return isEmptyScope(condition.applicantIn) ? 'Choose a department or a role.' : undefined;
  }
  return ('op' in condition ? checkComparison(condition, place) : undefined) ?? describeMistake(condition, place);
}

function singleFieldAt(path: string, reach: Reach): Field | undefined {
  const target = findTarget(path, reach);
  return target?.isColumn || target?.rangeEnd ? undefined : target?.field;
}

function checkComparison({ field: key, op, value }: FieldCondition, place: RulePlace): string | undefined {
  const field = singleFieldAt(key, place);
  if (!field) return 'The condition names a field that does not exist.';
  const { comparison } = kindOf(field.type);
  if (!comparison?.ops.includes(op)) return `“${field.label}” cannot be compared in that way.`;

  const comparands = [value].flat();
  const isPossible = (one: (typeof comparands)[number]): boolean =>
    comparison.canEqual(one, field) && !listLacks(field, String(one), place.lists);
  const fits = Array.isArray(value) === (op === 'in') && comparands.every(isPossible);
  return fits && comparands.length > 0 ? undefined : `Compare with a value that “${field.label}” can have.`;
}

const isNumeric = (field: Field | undefined): boolean => !!field && kindOf(field.type).operand === 'number';

function checkComputed(field: Field, computed: Computed, place: RulePlace): string | undefined {
  if (!takesSetting(field.type, 'computed')) return 'Only a number, an amount or a text can be calculated.';
  if (computed.op !== 'formula' && !isNumeric(field)) return 'This calculation gives a number, and not text.';
  return checkInputs(computed, place) ?? describeMistake(computed, place);
}

function checkInputs(computed: Computed, reach: Reach): string | undefined {
  switch (computed.op) {
    case 'sum':
      return isNumeric(findTarget(`${computed.field}.${computed.column}`, reach)?.field)
        ? undefined
        : 'The total needs a number or amount column of a table on this form.';
    case 'product':
      return computed.columns.every((key) => isNumeric(singleFieldAt(key, reach)))
        ? undefined
        : 'The product needs two numbers or amounts beside this field.';
    case 'days':
      return findTarget(`${computed.field}.start`, reach)?.rangeEnd ? undefined : 'Counting days needs a date range.';
    case 'formula':
      return undefined;
  }
}
