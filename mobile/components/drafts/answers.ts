import { isBlank, isTable, normalizeValue, rowsOf, type Field, type Values } from '@form-approval/core';
import { hashKey } from '@tanstack/react-query';

/** The part of a form's content that the server stores. */
export interface Answers {
  values: Values;
  urgent: boolean;
}

/** What the applicant has said in a field. Totals, blanks, empty rows and the spelling of an amount say nothing. */
function meaningOf(field: Field, value: unknown): unknown {
  if (field.computed || field.step !== undefined || isBlank(field.type, value)) return undefined;
  if (isTable(field)) {
    const rows = rowsOf(field, value)
      .map((row) => (field.columns ?? []).map((column) => meaningOf(column, row[column.key])))
      .filter((cells) => cells.some((cell) => cell !== undefined));
    return rows.length > 0 ? rows : undefined;
  }
  return normalizeValue(field, value);
}

/** The fields that two sets of values, as typed, answer differently. */
export function differingFields(fields: readonly Field[], one: Values, other: Values): Field[] {
  const hashOf = (field: Field, values: Values): string => hashKey([meaningOf(field, values[field.key])]);
  return fields.filter((field) => one[field.key] !== other[field.key] && hashOf(field, one) !== hashOf(field, other));
}

export function areSameAnswers(fields: readonly Field[], one: Answers, other: Answers | undefined): boolean {
  return one.urgent === other?.urgent && differingFields(fields, one.values, other.values).length === 0;
}
