import { isBlankText } from '../../text';
import type { Field, Values } from '../schema';
import type { FieldType, TypeSetting } from '../vocabulary';
import { attachment } from './attachment';
import { checkbox } from './checkbox';
import { date } from './date';
import { daterange } from './daterange';
import { datetime } from './datetime';
import { isString, type DisplayContext, type FieldKind, type Gist } from './kind';
import { location } from './location';
import { money } from './money';
import { multiselect } from './multiselect';
import { note } from './note';
import { number } from './number';
import { record } from './record';
import { select } from './select';
import { signature } from './signature';
import { table } from './table';
import { text } from './text';
import { time } from './time';
import { unknown } from './unknown';
import { user } from './user';

const KINDS = {
  text,
  number,
  money,
  date,
  time,
  datetime,
  daterange,
  select,
  multiselect,
  user,
  attachment,
  location,
  signature,
  checkbox,
  table,
  record,
  note,
} satisfies Record<FieldType, FieldKind<unknown>>;

export type ValueOf<T extends FieldType> = (typeof KINDS)[T] extends FieldKind<infer Value> ? Value : never;

/** An installed app may meet a type that was added to the server after it was built. */
export function isKnownType(type: string): boolean {
  return Object.hasOwn(KINDS, type);
}

export function kindOf(type: FieldType): FieldKind<unknown> {
  return isKnownType(type) ? KINDS[type] : unknown;
}

export function takesSetting(type: FieldType, setting: TypeSetting): boolean {
  return kindOf(type).settings?.includes(setting) ?? false;
}

/** Whether the field is made of rows of other fields. */
export function isTable({ type }: Pick<Field, 'type'>): boolean {
  return kindOf(type) === table;
}

export function holdsValue({ type }: Pick<Field, 'type'>): boolean {
  return !kindOf(type).holdsNoValue;
}

export function gistOf(field: Field): Gist | undefined {
  return kindOf(field.type).gist?.(field);
}

export function isAmount({ type }: Pick<Field, 'type'>): boolean {
  return kindOf(type) === money;
}

/** The value, if it has the shape of that field type. */
export function valueAs<T extends FieldType>(type: T, value: unknown): ValueOf<T> | undefined {
  return kindOf(type).accepts(value) ? (value as ValueOf<T>) : undefined;
}

/** The rows of a table field's value. Other fields have none. */
export function rowsOf(field: Field, value: unknown): Values[] {
  return (isTable(field) && valueAs('table', value)) || [];
}

/** Zero fills a field. Text that shows nothing, an empty list, an unticked box and a signature of one dot do not. */
export function isBlank(type: FieldType, value: unknown): boolean {
  if (value === undefined || value === null) return true;
  if (isString(value) && isBlankText(value)) return true;
  if (Array.isArray(value) && value.length === 0) return true;
  const kind = kindOf(type);
  return kind.isBlank !== undefined && kind.accepts(value) && kind.isBlank(value);
}

/** A field that is filled in has. So has a note, and an unticked box, which says "no". */
export function hasSomethingToShow({ type }: Field, value: unknown): boolean {
  const { holdsNoValue = false, untouched } = kindOf(type);
  return holdsNoValue || untouched !== undefined || !isBlank(type, value);
}

/** The value in the one spelling in which it is stored. One of the wrong shape stays as it is. */
export function normalizeValue(field: Field, value: unknown): unknown {
  const kind = kindOf(field.type);
  return kind.normalize && kind.accepts(value) ? kind.normalize(value, field) : value;
}

/** A value that is apart from its field, as one piece of text, or "" if there is none to show. */
export function displayValue(type: FieldType, value: unknown, context: DisplayContext): string {
  const kind = kindOf(type);
  return kind.accepts(value) ? kind.display(value, context) : '';
}

/** A list row's value. An amount in a chosen currency brings that currency with it. */
export function displayKeyValue(
  { type, value, currency }: { type: FieldType; value: unknown; currency?: string },
  context: DisplayContext,
): string {
  return displayValue(type, value, currency ? { ...context, currency } : context);
}

/** A shown field's answer as one piece of text, or "" if there is none. It follows the field's settings. */
export function displayAnswer(field: Field, value: unknown, context: DisplayContext): string {
  const kind = kindOf(field.type);
  const answer = value ?? kind.untouched;
  return kind.accepts(answer) ? kind.display(answer, context, field) : '';
}

/** The context for the cells of one row. A column hides a field of the form that has the same key. */
export function withinRow<Context extends DisplayContext>(
  context: Context,
  { columns = [] }: Field,
  row: Values,
): Context {
  const cells = Object.fromEntries(columns.map(({ key }) => [key, row[key]]));
  return { ...context, answers: { ...context.answers, ...cells } };
}

/** The texts that a search finds a form by, from its resolved values. */
export function searchTextsOf(fields: readonly Field[], values: Values, context: DisplayContext): string[] {
  return fields.flatMap((field) => {
    const [kind, value] = [kindOf(field.type), values[field.key]];
    if (kind.searchText && kind.accepts(value)) return kind.searchText(value, context, field);
    return rowsOf(field, value).flatMap((row) => searchTextsOf(field.columns ?? [], row, context));
  });
}
