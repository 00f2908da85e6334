import { isAmount, type Condition, type Field, type TemplateDefinition } from '@form-approval/core';

/**
 * The template with its limits on money multiplied: in conditions, in maximums, and where a help text quotes one.
 * Minimums stay, since the catalog uses them only to refuse an amount of nothing.
 */
export function scaleLimits(template: TemplateDefinition, factor: number): TemplateDefinition {
  const scaled = structuredClone(template);
  const quotedLimits = new Map<string, string>();

  function scale(limit: number): number {
    const result = Math.round(limit * factor);
    quotedLimits.set(limit.toLocaleString('en'), result.toLocaleString('en'));
    return result;
  }

  function scaleCondition(condition: Condition | undefined, fields: Field[]): void {
    if (!condition || !('op' in condition)) return;
    const isOnMoney = fields.some((field) => field.key === condition.field && isAmount(field));
    if (isOnMoney && typeof condition.value === 'number') condition.value = scale(condition.value);
  }

  const fieldGroups: Field[][] = [scaled.fields, ...scaled.fields.map(({ columns = [] }) => columns)];
  for (const step of scaled.route) scaleCondition(step.when, scaled.fields);
  for (const group of fieldGroups) {
    for (const field of group) {
      scaleCondition(field.showIf, group);
      if (isAmount(field) && field.max !== undefined) field.max = scale(field.max);
    }
  }
  for (const field of fieldGroups.flat()) {
    field.help &&= field.help.replace(/\d+(,\d{3})*/g, (number) => quotedLimits.get(number) ?? number);
  }
  return scaled;
}
