import { displayValue, rowsOf, valueAs, type DisplayContext, type Field } from '@form-approval/core';

export type Cell = string | number;

/** Text that a spreadsheet would take for a number or a date, and so change: account numbers, codes, "3-4". */
const LOOKS_NUMERIC = /^[\s(]*\d[\d\s.,:/%)eE+-]*$/;

/** Numbers stay numbers, dates are in ISO form, and a table is one line a row. */
export function cellFor(field: Field, value: unknown, context: DisplayContext): Cell {
  if (value === undefined) return '';
  switch (field.type) {
    case 'number':
    case 'money':
      return Number(value);
    case 'date':
      return valueAs('date', value) ?? '';
    case 'daterange':
      return Object.values(valueAs('daterange', value) ?? {}).join(' to ');
    case 'attachment':
      return valueAs('attachment', value)?.length ?? 0;
    case 'table':
      return rowsOf(field, value)
        .map((row) =>
          (field.columns ?? [])
            .filter(({ key }) => key in row)
            .map((column) => `${column.label}: ${cellFor(column, row[column.key], context)}`)
            .join('; '),
        )
        .join('\n');
    default:
      return displayValue(field.type, value, context);
  }
}

/** A leading apostrophe is how a spreadsheet is told that a cell is text. The CSV writer adds one before formulas. */
export function keepAsText(cell: Cell, field?: Field): Cell {
  return typeof cell === 'string' && field?.type !== 'date' && LOOKS_NUMERIC.test(cell) ? `'${cell}` : cell;
}
