import { fixedColumnsOf, hasStepFields, holdsValue, linesOf, type Field } from '../forms';
import { Plan } from '../forms/formulas/plan';
import { columnsOf, findTarget, stepOfField } from '../forms/formulas/targets';
import type { FieldErrors } from '../refusal';
import type { RouteStep, TemplateDefinition } from './schema';
import { stageAt } from './stages';
import { rulesOf } from './template-rules';

/** Whether one step has closed by the time that another opens. The applicant, who has no step, comes before them all. */
function comesBefore(route: readonly RouteStep[], earlier: number | undefined, later: number | undefined): boolean {
  if (earlier === undefined || later === undefined) return later !== undefined;
  return stageAt(route, later).every(({ order }) => earlier < order);
}

/** What is wrong with the fields that approvers fill in, and with the rules that read them, by path. */
export function checkStepFields(definition: TemplateDefinition): FieldErrors {
  const { fields, route } = definition;
  if (!hasStepFields(fields)) return {};
  const errors: FieldErrors = {};
  const isKnownAt = (read: number | undefined, step: number | undefined): boolean =>
    read === step || comesBefore(route, read, step);

  function checkField(field: Field, path: string, table?: Field): void {
    const step = stepOfField(field, table);
    const isFixed = table && linesOf(table).some((line) => fixedColumnsOf(table, line).includes(field));
    const currency = field.currencyField && findTarget(field.currencyField, { fields, table });
    if (currency && !isKnownAt(stepOfField(currency.field, currency.table), step)) {
      errors[`${path}.currencyField`] = 'That currency is not chosen yet when this amount is entered.';
    }
    if (field.step !== undefined && !route[field.step - 1]) {
      errors[`${path}.step`] = 'The route has no such step. Choose who fills this in.';
    } else if (table && !isKnownAt(table.step, step)) {
      errors[`${path}.step`] = 'The table has no rows yet at that step. Choose a later one.';
    } else if (isFixed && step !== table.step) {
      errors[`${path}.step`] = 'The checklist’s lines fill in this column.';
    } else if (field.columns?.length && field.columns.every((column) => stepOfField(column, field) !== step)) {
      errors[`${path}.columns`] = 'Whoever adds the rows needs a column to fill in.';
    }
  }
  fields.forEach((field, index) => {
    checkField(field, `fields.${index}`);
    columnsOf(field).forEach((column, at) => checkField(column, `fields.${index}.columns.${at}`, field));
  });

  route.forEach(({ order, rule }, index) => {
    if (rule === 'all' && hasStepFields(fields, order)) {
      errors[`route.${index}.rule`] = 'One approver fills in this step’s fields, so it cannot need all of them.';
    }
  });

  const plan = Plan.of(fields);
  for (const rule of rulesOf(definition)) {
    if (rule.setting === 'check' || rule.setting === 'computed') continue;
    const read = [...plan.stepsReadBy(plan.ruleFor(rule.source, rule.reach.table))];
    if (rule.setting === 'when') {
      if (read.every((step) => comesBefore(route, step, rule.step.order))) continue;
      errors[rule.path] = 'This reads a field that is not filled in before the step opens.';
    } else if (holdsValue(rule.field) && !rule.field.computed) {
      if (read.every((step) => isKnownAt(step, stepOfField(rule.field, rule.reach.table)))) continue;
      errors[rule.path] = 'This reads a field that is filled in only later.';
    }
  }
  return errors;
}
