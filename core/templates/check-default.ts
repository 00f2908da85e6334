import {
  checkValue,
  defaultSourcesFor,
  isBlank,
  linesOf,
  normalizeValue,
  referencesIn,
  rowsOf,
  takesDefault,
  takesDefaultValue,
  type Field,
  type Values,
} from '../forms';
import type { Directory } from '../people';
import type { FieldErrors } from '../refusal';

/** What stops a field's default, or a checklist's lines, from being published. */
export function checkDefault(field: Field): string | undefined {
  const { default: preset } = field;
  if (field.fixedRows && linesOf(field).length === 0) return 'A checklist is a table with at least one line.';
  if (!preset) return undefined;
  if (!takesDefault(field)) return 'This field cannot have a default.';
  if ('from' in preset) {
    return defaultSourcesFor(field).includes(preset.from) ? undefined : 'That default does not fit this type of field.';
  }
  if (preset.value !== false && isBlank(field.type, preset.value)) return 'Enter the default answer.';
  const rowProblems = rowsOf(field, preset.value).flatMap((row, index) => {
    const problem = checkRow(field, row);
    return problem ? `Row ${index + 1}, ${problem}` : [];
  });
  return checkAnswer(field, preset.value) ?? rowProblems[0];
}

function checkAnswer(field: Field, value: unknown): string | undefined {
  if (!takesDefaultValue(field)) return 'This field cannot start with a set answer.';
  // A shared list's items are not part of the template.
  return field.listId ? undefined : checkValue(field, normalizeValue(field, value), false);
}

function checkRow({ columns = [], fixedRows }: Field, row: Values): string | undefined {
  for (const [key, value] of Object.entries(row)) {
    const column = columns.find((one) => one.key === key);
    if (!column) return `“${key}”: The table has no such column.`;
    if (isBlank(column.type, value)) continue;
    const problem = fixedRows && column.showIf ? 'A fixed cell cannot be hidden.' : checkAnswer(column, value);
    if (problem) return `“${column.label}”: ${problem}`;
  }
  return undefined;
}

/** A default that names a person must name one who works at the company. */
export function checkDefaultPeople(fields: readonly Field[], directory: Directory, path = 'fields'): FieldErrors {
  const errors: FieldErrors = {};
  fields.forEach((field, index) => {
    const preset = field.default && 'value' in field.default ? { [field.key]: field.default.value } : {};
    if (referencesIn([field], preset, 'user').some(({ id }) => !directory.present(id))) {
      errors[`${path}.${index}.default`] = 'Choose someone who works at your company.';
    }
    Object.assign(errors, checkDefaultPeople(field.columns ?? [], directory, `${path}.${index}.columns`));
  });
  return errors;
}
