import { renumber, type Computed, type Field, type FieldType } from '@form-approval/core';

/** A field is required unless it says `optional`. */
export type Extras = Pick<Field, 'help' | 'min' | 'max' | 'showIf' | 'default'> & { optional?: boolean };
type Builder<Details extends unknown[] = []> = (key: string, label: string, ...rest: [...Details, Extras?]) => Field;

function field(type: FieldType, key: string, label: string, { optional, ...extras }: Extras = {}): Field {
  return { key, label, type, required: !optional, order: 0, ...extras };
}

function plain(type: FieldType, presets: Partial<Field> = {}): Builder {
  return (key, label, extras) => field(type, key, label, { ...presets, ...extras });
}

function choice(type: FieldType): Builder<[options: readonly string[]]> {
  return (key, label, options, extras) => ({ ...field(type, key, label, extras), options: [...options] });
}

function calculated(type: FieldType, key: string, label: string, computed: Computed, extras?: Extras): Field {
  return { ...field(type, key, label, extras), required: false, computed };
}

export const text = plain('text');
export const paragraph = plain('text', { multiline: true });
export const number = plain('number', { min: 0 });
export const signedNumber = plain('number');
export const count = plain('number', { min: 1 });
export const money = plain('money');
export const date = plain('date');
export const dateRange = plain('daterange');
export const person = plain('user');
export const files = plain('attachment');
export const location = plain('location');
export const signature = plain('signature');
export const select = choice('select');
export const multiselect = choice('multiselect');

/** A yes-or-no question. */
export const checkbox = plain('checkbox', { required: false });
/** A statement that must be ticked. */
export const declaration = plain('checkbox');

export const table: Builder<[columns: Field[]]> = (key, label, columns, extras) => ({
  ...field('table', key, label, extras),
  columns: renumber(columns),
});

/** The amount that a table's column adds up to. */
export const total: Builder<[table: string, column: string]> = (key, label, tableKey, column, extras) =>
  calculated('money', key, label, { op: 'sum', field: tableKey, column }, extras);

/** The same for a column of hours or pieces. */
export const tally: Builder<[table: string, column: string]> = (...details) => ({
  ...total(...details),
  type: 'number',
});

export const product: Builder<[quantity: string, price: string]> = (key, label, quantity, price, extras) =>
  calculated('money', key, label, { op: 'product', columns: [quantity, price] }, extras);

export const days: Builder<[range: string]> = (key, label, range, extras) =>
  calculated('number', key, label, { op: 'days', field: range }, extras);

export const formula: Builder<[formula: string]> = (key, label, text, extras) =>
  calculated('number', key, label, { op: 'formula', formula: text }, extras);

export function section(heading: string, [first, ...rest]: [Field, ...Field[]]): Field[] {
  return [{ ...first, section: heading }, ...rest];
}
