import {
  countOf,
  displayValue,
  EMPLOYEE_ROLE,
  kindOf,
  roleLabel,
  trimText,
  type Condition,
  type ConditionOp,
  type DisplayContext,
  type Field,
  type FieldErrors,
  type FieldType,
  type WorkingCopy,
} from '@form-approval/core';

import type { Tone } from '@/constants/theme';

const OP_WORDS: Record<ConditionOp, string> = {
  eq: 'is',
  ne: 'is not',
  gt: 'is above',
  gte: 'is at least',
  lt: 'is below',
  lte: 'is at most',
  in: 'is one of',
};

const DATE_OP_WORDS = { ...OP_WORDS, gt: 'is after', gte: 'is on or after', lt: 'is before', lte: 'is on or before' };

export function opWords(op: ConditionOp, type: FieldType): string {
  return (kindOf(type).temporal ? DATE_OP_WORDS : OP_WORDS)[op];
}

export function nameOfField({ label }: Field): string {
  return trimText(label) || 'Untitled field';
}

export function nameOfTemplate({ name }: { name: string }): string {
  return trimText(name) || 'Untitled template';
}

/** A role as a scope or a step names it. */
export function nameOfRole(role: string): string {
  return role === EMPLOYEE_ROLE ? 'Everyone' : roleLabel(role);
}

/** Only if “Total” is above 5,000 */
export function describeCondition(
  condition: Condition | undefined,
  fields: readonly Field[],
  context: DisplayContext,
): string | undefined {
  const field = fields.find(({ key }) => key === condition?.field);
  if (!condition || !field) return undefined;
  const spell = (value: unknown): string =>
    kindOf(field.type).comparison?.describe?.(value, context) ?? displayValue(field.type, value, context);
  const values = [condition.value].flat().map(spell).join(', ');
  return `Only if “${nameOfField(field)}” ${opWords(condition.op, field.type)} ${values || '…'}`;
}

export function describeField({ type, required, computed, options, columns }: Field): string {
  return [
    kindOf(type).name,
    options && countOf(options.length, 'option'),
    columns && countOf(columns.length, 'column'),
    !kindOf(type).holdsNoValue && (computed ? 'Calculated' : required ? 'Required' : 'Optional'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function statusOf(saved: Pick<WorkingCopy, 'status' | 'version'> | undefined): { label: string; tone: Tone } {
  if (!saved || saved.status === 'draft') return { label: 'Draft', tone: 'neutral' };
  if (saved.status === 'retired') return { label: 'Retired', tone: 'danger' };
  return { label: `Version ${saved.version}`, tone: 'success' };
}

/** The first problem at a path or anywhere below it. */
export function problemAt(problems: FieldErrors, path: string): string | undefined {
  return Object.entries(problems).find(([key]) => key === path || key.startsWith(`${path}.`))?.[1];
}
