import { fieldIdentity, type FormVersion } from './field-history';
import { alignWithLines, checkFixedRows } from './fixed-rows';
import { isBlank, isTable, kindOf, rowsOf } from './kinds';
import { columnKey } from './references';
import type { Field, Values } from './schema';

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

function moveFields(from: readonly Field[], to: readonly Field[], typed: Values, isSame: IsSameField): MovedDraft {
  const isApplicants = ({ step }: Field): boolean => step === undefined;
  const [before, after] = [from.filter(isApplicants), to.filter(isApplicants)];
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
    (old.min !== field.min || old.max !== field.max || old.decimals !== field.decimals) &&
      `“${field.label}” has new limits.`,
    (old.format !== field.format || old.mask !== field.mask) && `“${field.label}” has a new format.`,
    old.currencyField !== field.currencyField && `Check the currency of “${field.label}”.`,
  ].filter((change) => change !== false);
}

function moveValue(old: Field, field: Field, value: unknown, isSame: IsSameField): MovedValue {
  if (isBlank(old.type, value)) return { value: undefined, changes: [] };
  if (old.type !== field.type) {
    return { value: undefined, changes: [`“${field.label}” takes another kind of answer, so yours was cleared.`] };
  }

  if (isTable(field)) {
    const isSameColumn: IsSameField = (key) => isSame(columnKey(field.key, key));
    const rows = rowsOf(old, value).map((row) => moveFields(old.columns ?? [], field.columns ?? [], row, isSameColumn));
    const [moved, changes] = [rows.map((row) => row.values), rows.flatMap((row) => row.changes)];
    if (!checkFixedRows(field, moved)) return { value: moved, changes };
    return {
      value: alignWithLines(field, moved),
      changes: [...changes, `The lines of “${field.label}” have changed.`],
    };
  }
  const kind = kindOf(field.type);
  if (!kind.move) return { value, changes: [] };
  return kind.accepts(value) ? kind.move(value, field) : { value: undefined, changes: [] };
}

/** What "Use as a new form" starts from. The approvers' answers stay behind, as does evidence such as a signature. */
export function copyValues(fields: readonly Field[], values: Values): Values {
  const copied = fields.filter(
    (field) =>
      field.key in values &&
      !field.computed &&
      field.step === undefined &&
      kindOf(field.type).isCopied?.(field) !== false,
  );
  return Object.fromEntries(
    copied.map((field) => [
      field.key,
      isTable(field)
        ? rowsOf(field, values[field.key]).map((row) => copyValues(field.columns ?? [], row))
        : values[field.key],
    ]),
  );
}
