import { countOf, displayValue, isBlank, type DisplayContext, type Field, type Values } from '@form-approval/core';

export interface RowSummary {
  /** What the row is about: its first text, or else its first choice. */
  title?: Field;
  /** Its amount: the computed one if there is one. */
  amount?: Field;
  /** The other cells that hold something. */
  rest: Field[];
}

/** Picks the cells that head a row's card, from its resolved values. */
export function summarizeRow(columns: readonly Field[], cells: Values): RowSummary {
  const filled = columns.filter(({ key, type }) => !isBlank(type, cells[key]));
  const amounts = filled.filter(({ type }) => type === 'money');
  const amount = amounts.find(({ computed }) => computed) ?? (amounts.length === 1 ? amounts[0] : undefined);
  const title =
    filled.find(({ type, multiline }) => type === 'text' && !multiline) ?? filled.find(({ type }) => type === 'select');
  return { title, amount, rest: filled.filter((column) => column !== title && column !== amount) };
}

/** A cell in a few words that make sense without its column's heading. */
export function describeCell({ type, label }: Field, value: unknown, display: DisplayContext): string {
  if (type === 'attachment' && Array.isArray(value)) return countOf(value.length, 'file');
  if (type === 'checkbox') return label;
  const text = displayValue(type, value, display);
  return text && (type === 'number' || type === 'money') ? `${label} ${text}` : text;
}
