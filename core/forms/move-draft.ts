import { isBlank, rowsOf, valueAs } from './kinds';
import type { Field, Values } from './schema';
import type { FieldType } from './vocabulary';

export interface MovedDraft {
  values: Values;
  /** What the user should know, one sentence each. */
  changes: string[];
}

/** Moves a draft to a newer version of its template: values that still fit are kept, and the changes are named. */
export function moveDraft(before: readonly Field[], after: readonly Field[], typed: Values): MovedDraft {
  const values: Values = {};
  const changes = before
    .filter((old) => !after.some(({ key }) => key === old.key))
    .map(({ label }) => `“${label}” was removed.`);

  for (const field of after) {
    const old = before.find(({ key }) => key === field.key);
    if (!old) {
      changes.push(`“${field.label}” is new${field.required ? ' and required' : ''}.`);
      continue;
    }
    const moved = moveValue(old, field, typed[field.key]);
    if (moved.value !== undefined) values[field.key] = moved.value;
    changes.push(...describeRuleChanges(old, field), ...moved.changes);
  }
  return { values, changes: [...new Set(changes)] };
}

function describeRuleChanges(old: Field, field: Field): string[] {
  return [
    old.label !== field.label && `“${old.label}” is now called “${field.label}”.`,
    field.required && !old.required && `“${field.label}” is now required.`,
    (old.min !== field.min || old.max !== field.max) && `“${field.label}” has new limits.`,
  ].filter((change) => change !== false);
}

function moveValue(old: Field, field: Field, value: unknown): { value: unknown; changes: string[] } {
  if (isBlank(old.type, value)) return { value: undefined, changes: [] };
  if (old.type !== field.type) {
    return { value: undefined, changes: [`“${field.label}” takes another kind of answer, so yours was cleared.`] };
  }

  if (field.type === 'table') {
    const rows = rowsOf(old, value).map((row) => moveDraft(old.columns ?? [], field.columns ?? [], row));
    return { value: rows.map((row) => row.values), changes: rows.flatMap((row) => row.changes) };
  }
  if (field.type === 'select' || field.type === 'multiselect') {
    const choices = [valueAs(field.type, value) ?? []].flat();
    const kept = choices.filter((choice) => field.options?.includes(choice));
    const dropped = choices.filter((choice) => !kept.includes(choice));
    return {
      value: field.type === 'select' ? kept[0] : kept,
      changes: dropped.map((choice) => `“${choice}” is no longer an option for “${field.label}”.`),
    };
  }
  return { value, changes: [] };
}

/** These are evidence about one form, so they never carry over to another. */
const NOT_COPIED = new Set<FieldType>(['attachment', 'signature', 'location']);

/** The values that "Use as a new form" starts from. */
export function copyValues(fields: readonly Field[], values: Values): Values {
  const copied = fields.filter(({ key, type, computed }) => key in values && !computed && !NOT_COPIED.has(type));
  return Object.fromEntries(
    copied.map((field) => [
      field.key,
      field.type === 'table'
        ? rowsOf(field, values[field.key]).map((row) => copyValues(field.columns ?? [], row))
        : values[field.key],
    ]),
  );
}
