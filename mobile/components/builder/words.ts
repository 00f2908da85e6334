import {
  countOf,
  EMPLOYEE_ROLE,
  kindOf,
  roleLabel,
  trimText,
  withoutPosition,
  type ConditionOp,
  type Field,
  type FieldErrors,
  type FieldType,
  type WorkingCopy,
} from '@form-approval/core';

import type { Option } from '@/components/ui/select';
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

export function fieldOptions(fields: readonly Field[]): Option[] {
  return fields.map((field) => ({ value: field.key, label: nameOfField(field) }));
}

export function nameOfTemplate({ name }: { name: string }): string {
  return trimText(name) || 'Untitled template';
}

/** A role as a scope or a step names it. */
export function nameOfRole(role: string): string {
  return role === EMPLOYEE_ROLE ? 'Everyone' : roleLabel(role);
}

export function describeField({ type, required, requiredIf, computed, options, columns, step }: Field): string {
  return [
    kindOf(type).name,
    options && countOf(options.length, 'option'),
    columns && countOf(columns.length, 'column'),
    !kindOf(type).holdsNoValue &&
      (computed ? 'Calculated' : required ? 'Required' : requiredIf ? 'Sometimes required' : 'Optional'),
    !!step && `At step ${step}`,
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
  const problem = Object.entries(problems).find(([key]) => key === path || key.startsWith(`${path}.`))?.[1];
  return problem && withoutPosition(problem);
}
