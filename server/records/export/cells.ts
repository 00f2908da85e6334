import {
  displayValue,
  rowsOf,
  shownAsSubmitted,
  valueAs,
  type DisplayContext,
  type Field,
  type Values,
} from '@form-approval/core';

export type Cell = string | number;

/** Text that a spreadsheet would take for a number or a date, and so change: account numbers, codes, "3-4". */
const LOOKS_NUMERIC = /^[\s(]*\d[\d\s.,:/%)eE+-]*$/;

/** The cells of a form's answers, or of one row's, by key. A checkbox that was shown and left alone is an answer too. */
export function cellsOf(fields: readonly Field[], values: Values, context: DisplayContext): Map<string, Cell> {
  const cells = new Map<string, Cell>();
  let shown: Field[] | undefined;
  for (const field of fields) {
    const value = values[field.key];
    if (value !== undefined) cells.set(field.key, cellFor(field, value, context));
    else if (field.type === 'checkbox' && (shown ??= shownAsSubmitted(fields, values)).includes(field)) {
      cells.set(field.key, cellFor(field, false, context));
    }
  }
  return cells;
}

/** Numbers stay numbers, dates are in ISO form, and a table is one line a row. */
function cellFor(field: Field, value: unknown, context: DisplayContext): Cell {
  switch (field.type) {
    case 'number':
    case 'money':
      return Number(value);
    case 'date':
      return valueAs('date', value) ?? '';
    case 'daterange':
      return Object.values(valueAs('daterange', value) ?? {}).join(' to ');
    case 'multiselect':
      return (valueAs('multiselect', value) ?? []).map((choice) => quoteIf(/,|^"/, choice)).join(', ');
    case 'attachment':
      return valueAs('attachment', value)?.length ?? 0;
    case 'table':
      return rowsOf(field, value)
        .map((row) => lineFor(field.columns ?? [], row, context))
        .join('\n');
    default:
      return displayValue(field.type, value, context);
  }
}

function lineFor(columns: readonly Field[], row: Values, context: DisplayContext): string {
  const cells = cellsOf(columns, row, context);
  return columns
    .filter(({ key }) => cells.has(key))
    .map(({ key, label }) => `${label}: ${quoteIf(/[;\r\n]|^"/, String(cells.get(key)))}`)
    .join('; ');
}

/** One part of a cell is put in quotes if it holds what separates the parts, so that it never reads as two. */
function quoteIf(separators: RegExp, part: string): string {
  return separators.test(part) ? `"${part.replaceAll('"', '""')}"` : part;
}

/** A leading apostrophe is how a spreadsheet is told that a cell is text. The CSV writer adds one before formulas. */
export function keepAsText(cell: Cell, field?: Field): Cell {
  return typeof cell === 'string' && field?.type !== 'date' && LOOKS_NUMERIC.test(cell) ? `'${cell}` : cell;
}
