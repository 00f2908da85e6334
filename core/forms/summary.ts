import { displayAnswer, gistOf, isAmount, isBlank, kindOf } from './kinds';
import type { DisplayContext, Gist } from './kinds/kind';
import { chosenCurrency } from './kinds/money';
import type { Field, Values } from './schema';
import type { FieldType } from './vocabulary';

export interface KeyValue {
  label: string;
  type: FieldType;
  value: unknown;
  /** Only an amount in a chosen currency has one. */
  currency?: string;
}

const KEY_TEXT_LENGTH = 80;

/** What an approver most wants to know, first to last. */
const KEY_GISTS: (Gist | undefined)[][] = [
  ['total'],
  ['amount'],
  ['period'],
  ['title', 'choice'],
  ['day'],
  ['title', 'prose'],
];

/** The one or two resolved values that a list row shows: the amount, the dates, or else what the form is about. */
export function keyValuesOf(fields: readonly Field[], values: Values): KeyValue[] {
  const filled = fields.filter(({ key, type }) => !isBlank(type, values[key]) && kindOf(type).accepts(values[key]));
  const picked: Field[] = [];
  for (const gists of KEY_GISTS) {
    // Two unlabelled values of one type could be mistaken for each other.
    const field = filled.find((one) => gists.includes(gistOf(one)) && !picked.some(({ type }) => type === one.type));
    if (field) picked.push(field);
  }
  return picked.slice(0, 2).map((field) => {
    const currency = chosenCurrency(field, values);
    return { label: field.label, type: field.type, value: shorten(values[field.key]), ...(currency && { currency }) };
  });
}

function shorten(value: unknown): unknown {
  if (typeof value !== 'string' || value.length <= KEY_TEXT_LENGTH) return value;
  return `${Array.from(value).slice(0, KEY_TEXT_LENGTH).join('')}…`;
}

interface RowSummary {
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
  const first = (gist: Gist): Field | undefined => filled.find((column) => gistOf(column) === gist);
  const amount = first('total') ?? (filled.filter(isAmount).length === 1 ? first('amount') : undefined);
  const title = first('title') ?? first('choice');
  return { title, amount, rest: filled.filter((column) => column !== title && column !== amount) };
}

/** A cell in a few words that make sense without its column's heading. */
export function describeCell(column: Field, value: unknown, context: DisplayContext): string {
  const shown = displayAnswer(column, value, context);
  return shown && (kindOf(column.type).digest?.(value, shown, column) ?? shown);
}
