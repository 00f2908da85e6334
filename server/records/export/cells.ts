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
import { plainCell, type Cell } from '../../spreadsheets/cell';

const MOMENTS = ['date', 'time', 'datetime'] as const;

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
  if (!kind.accepts(value)) return displayAnswer(field, value, context);
  const cell = kind.exportCell?.(value) ?? displayAnswer(field, value, context);
  const type = MOMENTS.find((moment) => moment === kind.operand);
  return type ? { type, text: String(cell) } : cell;
}

function lineFor(columns: readonly Field[], row: Values, context: DisplayContext): string {
  const cells = cellsOf(columns, row, context);
  function partFor(column: Field): string {
    const unit = column.currencyField ? ` ${chosenCurrency(column, context.answers) ?? context.currency}` : '';
    return `${column.label}: ${quoteIf(/[;\r\n]|^"/, String(plainCell(cells.get(column.key) ?? '')))}${unit}`;
  }
  return columns
    .filter(({ key }) => cells.has(key))
    .map(partFor)
    .join('; ');
}
