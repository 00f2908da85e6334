import { isBlank, kindOf } from './kinds';
import { resolveForm } from './resolve';
import type { Field, Values } from './schema';
import type { FieldType } from './vocabulary';

export interface KeyValue {
  label: string;
  type: FieldType;
  value: unknown;
}

const KEY_TEXT_LENGTH = 80;

/** What an approver most wants to know, first to last. */
const KEY_FIELD_TESTS: ((field: Field) => boolean)[] = [
  ({ type, computed }) => type === 'money' && computed !== undefined,
  ({ type }) => type === 'money',
  ({ type }) => type === 'daterange',
  ({ type, multiline }) => type === 'select' || (type === 'text' && !multiline),
  ({ type }) => type === 'date',
  ({ type }) => type === 'text',
];

/** The one or two values that a list row shows: the amount, the dates, or else what the form is about. */
export function keyValuesOf(fields: readonly Field[], typed: Values): KeyValue[] {
  const { shown, values } = resolveForm(fields, typed);
  const filled = shown.filter(({ key, type }) => !isBlank(type, values[key]) && kindOf(type).accepts(values[key]));
  const picked: Field[] = [];
  for (const test of KEY_FIELD_TESTS) {
    // Two unlabelled values of one type could be mistaken for each other.
    const field = filled.find((candidate) => test(candidate) && !picked.some(({ type }) => type === candidate.type));
    if (field) picked.push(field);
  }
  return picked.slice(0, 2).map(({ key, label, type }) => ({ label, type, value: shorten(values[key]) }));
}

function shorten(value: unknown): unknown {
  if (typeof value !== 'string' || value.length <= KEY_TEXT_LENGTH) return value;
  return `${Array.from(value).slice(0, KEY_TEXT_LENGTH).join('')}…`;
}
