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
    const rows = rowsOf(field, value).flatMap((row) => hashOfRow(field, row) ?? []);
    return rows.length > 0 ? rows : undefined;
  }
  return normalizeValue(field, value);
}

const rowHashes = new WeakMap<Values, { table: Field; hash: string | undefined }>();

/** An empty row has none. An edit replaces only its own row, so a keystroke in a long table hashes one. */
function hashOfRow(table: Field, row: Values): string | undefined {
  const known = rowHashes.get(row);
  if (known?.table === table) return known.hash;
  const cells = (table.columns ?? []).map((column) => meaningOf(column, row[column.key]));
  const hash = cells.some((cell) => cell !== undefined) ? hashKey(cells) : undefined;
  rowHashes.set(row, { table, hash });
  return hash;
}

/** The fields that two sets of values, as typed, answer differently. */
export function differingFields(fields: readonly Field[], one: Values, other: Values): Field[] {
  const hashOf = (field: Field, values: Values): string => hashKey([meaningOf(field, values[field.key])]);
  return fields.filter((field) => one[field.key] !== other[field.key] && hashOf(field, one) !== hashOf(field, other));
}

export function areSameAnswers(fields: readonly Field[], one: Answers, other: Answers | undefined): boolean {
  return one.urgent === other?.urgent && differingFields(fields, one.values, other.values).length === 0;
}
