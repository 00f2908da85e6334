import { isBlank, rowsOf, type Field, type Values } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

/** A line for each approver who filled in this field, or columns of it, in a round with these values. */
export function describeWhoEntered(
  { steps, people }: Pick<FormRecord, 'steps' | 'people'>,
  round: number,
  field: Field,
  values: Values,
): string[] {
  const rows = rowsOf(field, values[field.key]);
  const isEntered = ({ key, type, computed }: Field): boolean =>
    !computed && rows.some((row) => !isBlank(type, row[key]));
  return steps.flatMap((step) => {
    if (step.round !== round || !step.filledById || field.computed) return [];
    const who = `${people[step.filledById] ?? 'an approver'} (${step.name})`;
    if (field.step === step.order) return `Entered by ${who}`;
    const columns = field.columns?.filter((column) => column.step === step.order && isEntered(column)) ?? [];
    return columns.length > 0 ? `${columns.map(({ label }) => label).join(', ')}: entered by ${who}` : [];
  });
}
