import type { FieldErrors } from '../refusal';
import { isBlank, kindOf, rowsOf } from './kinds';
import { resolveForm } from './resolve';
import type { Field, Values } from './schema';
import { isUnreadableNumber, UNREADABLE_MESSAGES } from './typed-numbers';

export const REQUIRED_MESSAGE = 'This field is required.';

/** More than a whole table can have. Listing those of 200 empty tables would hold the server up for seconds. */
const ENOUGH_ERRORS = 5000;

/** Names one cell of a table in `FieldErrors`. Rows count from 0. */
export function cellPath(tableKey: string, rowIndex: number, columnKey: string): string {
  return `${tableKey}.${rowIndex}.${columnKey}`;
}

/** The problem with one resolved value, leaving aside a table's cells. */
export function checkValue(field: Field, value: unknown): string | undefined {
  const kind = kindOf(field.type);
  if (isBlank(field.type, value)) return field.required && !kind.holdsNoValue ? REQUIRED_MESSAGE : undefined;
  if (isUnreadableNumber(value)) return UNREADABLE_MESSAGES[value.problem];
  return kind.accepts(value) ? kind.check?.(value, field) : kind.expected;
}

/** Everything that stops a submit, in the form's order. A table with a bad cell has an error of its own after it. */
export function checkValues(fields: readonly Field[], typed: Values): FieldErrors {
  const { shown, values } = resolveForm(fields, typed);
  const errors: FieldErrors = {};
  let errorCount = 0;
  for (const field of shown) {
    if (errorCount > ENOUGH_ERRORS) break;
    const problem = checkValue(field, values[field.key]);
    const found = problem ? { [field.key]: problem } : checkRows(field, rowsOf(field, typed[field.key]));
    Object.assign(errors, found);
    errorCount += Object.keys(found).length;
  }

  const known = new Set(fields.map(({ key }) => key));
  for (const key of Object.keys(typed)) if (!known.has(key)) errors[key] = 'The form has no such field.';
  return errors;
}

function checkRows(table: Field, rows: Values[]): FieldErrors {
  const errors: FieldErrors = {};
  let firstBadRow: number | undefined;
  rows.forEach((row, index) => {
    for (const [column, message] of Object.entries(checkValues(table.columns ?? [], row))) {
      errors[cellPath(table.key, index, column)] = message;
      firstBadRow ??= index + 1;
    }
  });
  return firstBadRow ? { ...errors, [table.key]: `Check row ${firstBadRow}.` } : errors;
}
