import { fieldIdentity, type FormVersion } from './field-history';
import { isBlank, rowsOf, valueAs } from './kinds';
import { columnKey } from './references';
import type { Field, Values } from './schema';
import type { FieldType } from './vocabulary';

export interface MovedDraft {
  values: Values;
  /** What the user should know, one sentence each. */
  changes: string[];
}

interface MovedValue {
  value: unknown;
  changes: string[];
}

/** Whether a key that both versions have means the same field in each. */
type IsSameField = (key: string) => boolean;

/** Moves a draft to a newer version of its template: values that still fit are kept, and the changes are named. */
export function moveToVersion(from: FormVersion, to: FormVersion, typed: Values): MovedDraft {
  return moveFields(from.fields, to.fields, typed, (key) => fieldIdentity(from, key) === fieldIdentity(to, key));
}

function moveFields(before: readonly Field[], after: readonly Field[], typed: Values, isSame: IsSameField): MovedDraft {
  const counterpart = (field: Field, others: readonly Field[]): Field | undefined =>
    others.find(({ key }) => key === field.key && isSame(key));
  const values: Values = {};
  const changes = before.filter((old) => !counterpart(old, after)).map(({ label }) => `“${label}” was removed.`);

  for (const field of after) {
    const old = counterpart(field, before);
    if (!old) {
      changes.push(`“${field.label}” is new${field.required ? ' and required' : ''}.`);
      continue;
    }
    const moved = moveValue(old, field, typed[field.key], isSame);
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

function moveValue(old: Field, field: Field, value: unknown, isSame: IsSameField): MovedValue {
  if (isBlank(old.type, value)) return { value: undefined, changes: [] };
  if (old.type !== field.type) {
    return { value: undefined, changes: [`“${field.label}” takes another kind of answer, so yours was cleared.`] };
  }

  if (field.type === 'table') {
    const isSameColumn: IsSameField = (key) => isSame(columnKey(field.key, key));
    const rows = rowsOf(old, value).map((row) => moveFields(old.columns ?? [], field.columns ?? [], row, isSameColumn));
    return { value: rows.map((row) => row.values), changes: rows.flatMap((row) => row.changes) };
  }
  if (field.type === 'select' || field.type === 'multiselect') {
    const { kept, changes } = moveChoices(field, [valueAs(field.type, value) ?? []].flat());
    return { value: field.type === 'select' ? kept[0] : kept, changes };
  }
  return { value, changes: [] };
}

function moveChoices(
  { label, options = [], rewordings = [] }: Field,
  choices: string[],
): { kept: string[]; changes: string[] } {
  const kept = new Set<string>();
  const changes = [];
  for (const choice of choices) {
    const wordings = [choice, rewordings.find(({ from }) => from === choice)?.to];
    const option = wordings.find((wording) => wording !== undefined && options.includes(wording));
    if (option === undefined) changes.push(`“${choice}” is no longer an option for “${label}”.`);
    else if (option !== choice) changes.push(`“${choice}” is now called “${option}” in “${label}”.`);
    if (option !== undefined) kept.add(option);
  }
  return { kept: [...kept], changes };
}

/** These are evidence about one form, so they never carry over to another. */
const NOT_COPIED = new Set<FieldType>(['attachment', 'signature', 'location']);

/** A box that must be ticked is a declaration, which is made afresh each time. */
const isDeclaration = ({ type, required }: Field): boolean => type === 'checkbox' && required;

/** The values that "Use as a new form" starts from. */
export function copyValues(fields: readonly Field[], values: Values): Values {
  const copied = fields.filter(
    (field) => field.key in values && !field.computed && !NOT_COPIED.has(field.type) && !isDeclaration(field),
  );
  return Object.fromEntries(
    copied.map((field) => [
      field.key,
      field.type === 'table'
        ? rowsOf(field, values[field.key]).map((row) => copyValues(field.columns ?? [], row))
        : values[field.key],
    ]),
  );
}
