import {
  singleConditionsOf,
  type Check,
  type Computed,
  type Condition,
  type Field,
  type SingleCondition,
} from '../forms';
import { columnsOf, findTarget, type Reach } from '../forms/formulas/targets';
import type { RouteStep, TemplateDefinition } from './schema';

/** A condition, a calculation or a check, with what holds it. `path` is where Publish reports its problem. */
export type TemplateRule = { path: string; reach: Reach } & (
  | { setting: 'showIf' | 'requiredIf'; source: Condition; field: Field }
  | { setting: 'computed'; source: Computed; field: Field }
  | { setting: 'when'; source: Condition; step: RouteStep }
  | { setting: 'check'; source: Check }
);

/** A check on a column stands in that table's rows. */
export function reachOfCheck(check: Check, fields: readonly Field[]): Reach {
  return { fields, table: findTarget(check.field, { fields })?.table };
}

export function rulesOf({ fields, route, checks = [] }: TemplateDefinition): TemplateRule[] {
  const rules: TemplateRule[] = [];
  function addField(field: Field, path: string, table?: Field): void {
    const place = { field, reach: { fields, table } };
    for (const setting of ['showIf', 'requiredIf'] as const) {
      const source = field[setting];
      if (source) rules.push({ ...place, setting, source, path: `${path}.${setting}` });
    }
    if (field.computed) rules.push({ ...place, setting: 'computed', source: field.computed, path: `${path}.computed` });
  }

  fields.forEach((field, index) => {
    addField(field, `fields.${index}`);
    columnsOf(field).forEach((column, at) => addField(column, `fields.${index}.columns.${at}`, field));
  });
  route.forEach((step, index) => {
    if (step.when)
      rules.push({ setting: 'when', source: step.when, step, path: `route.${index}.when`, reach: { fields } });
  });
  checks.forEach((source, index) => {
    rules.push({ setting: 'check', source, path: `checks.${index}.formula`, reach: reachOfCheck(source, fields) });
  });
  return rules;
}

/** A rule without its combinations. */
export function singlesOf(rule: TemplateRule): (SingleCondition | Computed)[] {
  return rule.setting === 'computed' ? [rule.source] : singleConditionsOf(rule.source);
}
