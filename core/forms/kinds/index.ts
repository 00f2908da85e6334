import { isBlankText } from '../../text';
import type { Field, Values } from '../schema';
import type { FieldType } from '../vocabulary';
import { attachment } from './attachment';
import { checkbox } from './checkbox';
import { date } from './date';
import { daterange } from './daterange';
import { isString, type DisplayContext, type FieldKind } from './kind';
import { location } from './location';
import { money } from './money';
import { multiselect } from './multiselect';
import { number } from './number';
import { select } from './select';
import { signature } from './signature';
import { table } from './table';
import { text } from './text';
import { user } from './user';

const KINDS = {
  text,
  number,
  money,
  date,
  daterange,
  select,
  multiselect,
  user,
  attachment,
  location,
  signature,
  checkbox,
  table,
} satisfies Record<FieldType, FieldKind<unknown>>;

export type ValueOf<T extends FieldType> = (typeof KINDS)[T] extends FieldKind<infer Value> ? Value : never;

export function kindOf(type: FieldType): FieldKind<unknown> {
  return KINDS[type];
}

/** The value, if it has the shape of that field type. */
export function valueAs<T extends FieldType>(type: T, value: unknown): ValueOf<T> | undefined {
  return kindOf(type).accepts(value) ? (value as ValueOf<T>) : undefined;
}

/** The rows of a table field's value. Other fields have none. */
export function rowsOf(field: Field, value: unknown): Values[] {
  return (field.type === 'table' && valueAs('table', value)) || [];
}

/** Zero fills a field. Text that shows nothing, an empty list, an unticked box and a signature of one dot do not. */
export function isBlank(type: FieldType, value: unknown): boolean {
  if (value === undefined || value === null) return true;
  if (isString(value) && isBlankText(value)) return true;
  if (Array.isArray(value) && value.length === 0) return true;
  const kind = kindOf(type);
  return kind.isBlank !== undefined && kind.accepts(value) && kind.isBlank(value);
}

/** The value as one piece of text, or "" if there is none to show. */
export function displayValue(type: FieldType, value: unknown, context: DisplayContext): string {
  const kind = kindOf(type);
  return kind.accepts(value) ? kind.display(value, context) : '';
}
