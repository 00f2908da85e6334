import type { FieldErrors } from '../refusal';
import { checkFixedRows } from './fixed-rows';
import type { FormulaContext } from './formulas/context';
import type { ResolvedFields } from './formulas/sheet';
import { isBlank, kindOf } from './kinds';
import { resolveForm, type ResolvedForm } from './resolve';
import { cellPath } from './references';
import type { Check, Field, Values } from './schema';
import { isUnreadableNumber, UNREADABLE_MESSAGES } from './typed-numbers';

export const REQUIRED_MESSAGE = 'This field is required.';

/** More than a whole table can have. Listing those of 200 empty tables would hold the server up for seconds. */
const ENOUGH_ERRORS = 5000;

/** The problem with one resolved value, leaving aside a table's cells. */
export function checkValue(field: Field, value: unknown, required = field.required): string | undefined {
  const kind = kindOf(field.type);
  if (isBlank(field.type, value)) return required && !kind.holdsNoValue ? REQUIRED_MESSAGE : undefined;
  if (isUnreadableNumber(value)) return UNREADABLE_MESSAGES[value.problem];
  return kind.accepts(value) ? kind.check?.(value, field) : kind.expected;
}

/** Whether a field must be filled in, always or as the other answers stand. */
export function isRequired({ requiredKeys }: ResolvedFields, field: Field): boolean {
  return field.required || requiredKeys.includes(field.key);
}

/** The problem with a field of the form or of one row. The admin's own message says more than ours would. */
export function problemWith(resolved: ResolvedFields, field: Field): string | undefined {
  return resolved.failedChecks[field.key] ?? checkValue(field, resolved.values[field.key], isRequired(resolved, field));
}

/** Everything that stops a submit, in the form's order. A table with a bad cell has an error of its own after it. */
export function checkForm(form: ResolvedForm): FieldErrors {
  return checkFields(form.fields, form, form.rows);
}

export function checkValues(
  fields: readonly Field[],
  typed: Values,
  context: FormulaContext,
  checks?: readonly Check[],
): FieldErrors {
  return checkForm(resolveForm(fields, typed, context, checks));
}

function checkFields(fields: readonly Field[], resolved: ResolvedFields, rows?: ResolvedForm['rows']): FieldErrors {
  const errors: FieldErrors = {};
  let errorCount = 0;
  for (const field of resolved.shown) {
    if (errorCount > ENOUGH_ERRORS) break;
    const problem = checkFixedRows(field, resolved.values[field.key]) ?? problemWith(resolved, field);
    const ownRows = rows?.[field.key];
    const found = problem ? { [field.key]: problem } : ownRows && checkRows(field, ownRows);
    if (!found) continue;
    Object.assign(errors, found);
    errorCount += Object.keys(found).length;
  }

  for (const key of Object.keys(resolved.typed)) {
    if (!fields.some((field) => field.key === key)) errors[key] = 'The form has no such field.';
  }
  return errors;
}

function checkRows(table: Field, rows: ResolvedFields[]): FieldErrors {
  const errors: FieldErrors = {};
  let firstBadRow: number | undefined;
  rows.forEach((row, index) => {
    for (const [column, message] of Object.entries(checkFields(table.columns ?? [], row))) {
      errors[cellPath(table.key, index, column)] = message;
      firstBadRow ??= index + 1;
    }
  });
  return firstBadRow ? { ...errors, [table.key]: `Check row ${firstBadRow}.` } : errors;
}
