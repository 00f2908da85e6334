import { displayAnswer, displayKeyValue, gistOf, isAmount, isBlank, kindOf } from './kinds';
import { isString, type DisplayContext, type Gist } from './kinds/kind';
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
/** The most answers that a list row shows of those that the admin picked. */
export const SUMMARY_VALUES = 4;

/** What an approver most wants to know, first to last. */
const KEY_GISTS: (Gist | undefined)[][] = [
  ['total'],
  ['amount'],
  ['period'],
  ['title', 'choice'],
  ['day'],
  ['title', 'prose'],
];

/** An amount shows its chosen currency itself, and that choice says nothing of what a form or a row is about. */
function withoutCurrencyChoices(filled: Field[]): Field[] {
  const keys = new Set(filled.map(({ currencyField }) => currencyField));
  return filled.filter(({ key }) => !keys.has(key));
}

/** Whether the field's answer reads well in a line of text. */
export function canBeInSummary({ type }: Field): boolean {
  const { operand, refersTo } = kindOf(type);
  return operand !== undefined || refersTo === 'record';
}

/** The resolved values that a list row shows. `names` has those of the people and forms that they refer to. */
export function keyValuesOf(fields: readonly Field[], values: Values, names: Record<string, string> = {}): KeyValue[] {
  const filled = fields.filter(({ key, type }) => !isBlank(type, values[key]) && kindOf(type).accepts(values[key]));
  const isPicked = (field: Field): boolean => !!field.inSummary && canBeInSummary(field);
  const shown = fields.some(isPicked)
    ? filled.filter(isPicked).slice(0, SUMMARY_VALUES)
    : pickKeyFields(withoutCurrencyChoices(filled));
  return shown.flatMap((field): KeyValue | [] => {
    const { label, type, key } = field;
    const [value, currency] = [values[key], chosenCurrency(field, values)];
    // A row has no names to look up, and no room for a long list.
    if (kindOf(type).refersTo || Array.isArray(value)) {
      const text = Array.isArray(value) ? value.join(', ') : names[String(value)];
      return isString(text) ? { label, type: 'text', value: shorten(text) } : [];
    }
    return { label, type, value: shorten(value), ...(currency && { currency }) };
  });
}

/** Where the admin has picked none: the amount, the dates, or else what the form is about. */
function pickKeyFields(filled: readonly Field[]): Field[] {
  const picked: Field[] = [];
  for (const gists of KEY_GISTS) {
    // Two unlabelled values of one type could be mistaken for each other.
    const field = filled.find((one) => gists.includes(gistOf(one)) && !picked.some(({ type }) => type === one.type));
    if (field) picked.push(field);
  }
  return picked.slice(0, 2);
}

/** A list row's values in one line. A number, a tick and one of two amounts say nothing without their labels. */
export function describeKeyValues(keyValues: readonly KeyValue[], context: DisplayContext): string {
  const hasOneAmount = keyValues.filter(isAmount).length === 1;
  const describe = (keyValue: KeyValue): string => {
    const shown = displayKeyValue(keyValue, context);
    return hasOneAmount && isAmount(keyValue)
      ? shown
      : (kindOf(keyValue.type).digest?.(keyValue.value, shown, keyValue) ?? shown);
  };
  return keyValues.map(describe).join(' · ');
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
  const telling = withoutCurrencyChoices(filled);
  const first = (gist: Gist): Field | undefined => telling.find((column) => gistOf(column) === gist);
  const amount = first('total') ?? (filled.filter(isAmount).length === 1 ? first('amount') : undefined);
  const title = first('title') ?? first('choice');
  return { title, amount, rest: filled.filter((column) => column !== title && column !== amount) };
}

/** A cell in a few words that make sense without its column's heading. */
export function describeCell(column: Field, value: unknown, context: DisplayContext): string {
  const shown = displayAnswer(column, value, context);
  return shown && (kindOf(column.type).digest?.(value, shown, column) ?? shown);
}
