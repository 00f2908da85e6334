import {
  chosenCurrency,
  displayAnswer,
  isTable,
  kindOf,
  quoteIf,
  rowsOf,
  shownAsSubmitted,
  withinRow,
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
    const { untouched } = kindOf(field.type);
    if (value !== undefined) cells.set(field.key, cellFor(field, value, context));
    else if (untouched !== undefined && (shown ??= shownAsSubmitted(fields, values)).includes(field)) {
      cells.set(field.key, cellFor(field, untouched, context));
    }
  }
  return cells;
}

/** A table is one line a row. */
function cellFor(field: Field, value: unknown, context: DisplayContext): Cell {
  if (isTable(field)) {
    return rowsOf(field, value)
      .map((row) => lineFor(field.columns ?? [], row, withinRow(context, field, row)))
      .join('\n');
  }
  const kind = kindOf(field.type);
  return kind.exportCell && kind.accepts(value) ? kind.exportCell(value) : displayAnswer(field, value, context);
}

function lineFor(columns: readonly Field[], row: Values, context: DisplayContext): string {
  const cells = cellsOf(columns, row, context);
  function partFor(column: Field): string {
    const unit = column.currencyField ? ` ${chosenCurrency(column, context.answers) ?? context.currency}` : '';
    return `${column.label}: ${quoteIf(/[;\r\n]|^"/, String(cells.get(column.key)))}${unit}`;
  }
  return columns
    .filter(({ key }) => cells.has(key))
    .map(partFor)
    .join('; ');
}

/** A leading apostrophe is how a spreadsheet is told that a cell is text. The CSV writer adds one before formulas. */
export function keepAsText(cell: Cell, field?: Field): Cell {
  const isTemporal = field && kindOf(field.type).temporal;
  return typeof cell === 'string' && !isTemporal && LOOKS_NUMERIC.test(cell) ? `'${cell}` : cell;
}
