import {
  fieldsIn,
  takesSetting,
  type FieldErrors,
  type FieldPlace,
  type TemplateDefinition,
} from '@form-approval/core';

import type { UnreadableLimit } from './template-edits';

const UNREADABLE_LIMIT = {
  min: 'The minimum cannot be read as a number.',
  max: 'The maximum cannot be read as a number.',
};

/** Where the problems of the form's fields, or of one table's columns, are found. */
export function listPath(definition: TemplateDefinition, table: string | undefined): string {
  return table === undefined ? 'fields' : `${fieldPath(definition, { key: table })}.columns`;
}

export function fieldPath(definition: TemplateDefinition, { key, table }: FieldPlace): string {
  return `${listPath(definition, table)}.${fieldsIn(definition, table).findIndex((field) => field.key === key)}`;
}

/** Whether the field is still there, and of a type that has limits. */
export function takesLimits(definition: TemplateDefinition, { key, table }: FieldPlace): boolean {
  return fieldsIn(definition, table).some((field) => field.key === key && takesSetting(field.type, 'min'));
}

export function limitProblems(definition: TemplateDefinition, limits: readonly UnreadableLimit[]): FieldErrors {
  return Object.fromEntries(
    limits.map((limit) => [`${fieldPath(definition, limit)}.${limit.bound}`, UNREADABLE_LIMIT[limit.bound]]),
  );
}

/** A confidential form has no fallback reviewer, so it would wait for ever on a step whose one person has left. */
export function secondChoiceProblems({ confidential, route }: TemplateDefinition): FieldErrors {
  const problems: FieldErrors = {};
  route.forEach(({ approverType, secondChoice }, index) => {
    if (confidential && approverType === 'user' && !secondChoice) {
      problems[`route.${index}.secondChoice`] =
        'Choose a second-choice role, for when this person cannot take the form.';
    }
  });
  return problems;
}
