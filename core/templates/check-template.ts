import { isEmptyScope } from '../access/scope';
import {
  inputsOf,
  isTable,
  kindOf,
  type Computed,
  type Condition,
  type Field,
  type SettingProblems as Problems,
} from '../forms';
import type { FieldErrors } from '../refusal';
import { isBlankText } from '../text';
import type { RouteStep, TemplateDefinition } from './schema';

const isNumeric = (field: Field | undefined): boolean => !!field && kindOf(field.type).operand === 'number';
const byKey = (fields: readonly Field[] | undefined, key: string): Field | undefined =>
  fields?.find((field) => field.key === key);

/** What stops a template from being published, by path: `name`, `fields.2.options`, `fields.3.columns.0.key`, `route.0.when`. */
export function checkTemplate({ name, fields, route, useScope }: TemplateDefinition): FieldErrors {
  const problems: Problems = {
    name: isBlankText(name) && 'Enter a name.',
    fields: fields.length === 0 && 'Add at least one field.',
    ...checkEach('fields', fields, (field) => checkField(field, fields)),
    route: route.length === 0 && 'Add at least one step.',
    ...checkEach('route', route, (step) => checkStep(step, fields)),
    useScope: isEmptyScope(useScope) && 'Choose who may use this form.',
  };
  return Object.fromEntries(Object.entries(problems).filter((entry): entry is [string, string] => Boolean(entry[1])));
}

function checkEach<T>(path: string, items: readonly T[], check: (item: T) => Problems): Problems {
  return Object.fromEntries(
    items.flatMap((item, index) => Object.entries(check(item)).map(([key, text]) => [`${path}.${index}.${key}`, text])),
  );
}

function checkField(field: Field, siblings: readonly Field[], outer: readonly Field[] = []): Problems {
  const { type, min, max, showIf, computed } = field;
  const columns = isTable(field) ? (field.columns ?? []) : [];
  const loop = dependsOnItself(field, siblings) && 'This field depends on itself.';
  return {
    key: byKey(siblings, field.key) !== field && `Another field has the key “${field.key}”.`,
    label: isBlankText(field.label) && 'Enter a label.',
    min: min !== undefined && max !== undefined && min > max && 'The minimum is above the maximum.',
    ...kindOf(type).checkSettings?.(field, [...siblings, ...outer]),
    showIf: showIf && (checkCondition(showIf, siblings) ?? loop),
    computed: computed && (checkComputed(field, computed, siblings) ?? loop),
    ...checkEach('columns', columns, (column) =>
      isTable(column) ? { type: 'A table cannot hold a table.' } : checkField(column, columns, siblings),
    ),
  };
}

function checkStep({ approverType, approverRef, secondChoice, when }: RouteStep, fields: readonly Field[]): Problems {
  return {
    approverRef:
      approverType !== 'manager' && !approverRef && `Choose a ${approverType === 'user' ? 'person' : 'role'}.`,
    secondChoice:
      approverType === 'role' &&
      !!secondChoice &&
      secondChoice === approverRef &&
      'Choose another role than the step’s own.',
    when: when && checkCondition(when, fields),
  };
}

function checkCondition({ field: key, op, value }: Condition, fields: readonly Field[]): string | undefined {
  const field = byKey(fields, key);
  if (!field) return 'The condition names a field that does not exist.';
  const { comparison } = kindOf(field.type);
  if (!comparison?.ops.includes(op)) return `“${field.label}” cannot be compared in that way.`;

  const comparands = [value].flat();
  const fits = Array.isArray(value) === (op === 'in') && comparands.every((one) => comparison.canEqual(one, field));
  return fits && comparands.length > 0 ? undefined : `Compare with a value that “${field.label}” can have.`;
}

function checkComputed(field: Field, computed: Computed, siblings: readonly Field[]): string | undefined {
  if (!isNumeric(field)) return 'Only a number or an amount can be calculated.';
  switch (computed.op) {
    case 'sum': {
      const table = byKey(siblings, computed.field);
      const fits = table && isTable(table) && isNumeric(byKey(table.columns, computed.column));
      return fits ? undefined : 'The total needs a number or amount column of a table on this form.';
    }
    case 'product':
      return computed.columns.every((key) => isNumeric(byKey(siblings, key)))
        ? undefined
        : 'The product needs two numbers or amounts beside this field.';
    case 'days': {
      const range = byKey(siblings, computed.field);
      return range && kindOf(range.type).operand === 'range' ? undefined : 'Counting days needs a date range.';
    }
  }
}

function dependsOnItself(field: Field, siblings: readonly Field[]): boolean {
  const needs = (dependent: Field | undefined): string[] => [
    ...(dependent?.showIf ? [dependent.showIf.field] : []),
    ...(dependent?.computed ? inputsOf(dependent.computed) : []),
  ];
  const reached = new Set(needs(field));
  for (const key of reached) for (const next of needs(byKey(siblings, key))) reached.add(next);
  return reached.has(field.key);
}
