import { isAmount, kindOf, rowsOf, valueAs } from './kinds';
import type { DateRange } from './kinds/daterange';
import { cellPath, columnKey } from './references';
import type { Field, Values } from './schema';

/** Something that one person rarely asks for twice: a span of days, or a receipt's amount on its day. */
export interface Claim extends DateRange {
  /** Where a warning about it belongs. */
  path: string;
  /** The field's key, or `table.column` for a cell. */
  fieldKey: string;
  amount?: number;
}

/** The claims in a form's resolved values. */
export function claimsIn(fields: readonly Field[], values: Values): Claim[] {
  const spans = fields.flatMap(({ key, type }): Claim[] => {
    const span = kindOf(type).operand === 'range' && valueAs('daterange', values[key]);
    return span && span.start <= span.end ? [{ path: key, fieldKey: key, start: span.start, end: span.end }] : [];
  });
  const inRows = fields.flatMap((table) =>
    rowsOf(table, values[table.key]).flatMap((row, index) =>
      claimsIn(table.columns ?? [], row).map((claim) => ({
        ...claim,
        path: cellPath(table.key, index, claim.path),
        fieldKey: columnKey(table.key, claim.path),
      })),
    ),
  );
  return [...spans, ...receiptIn(fields, values), ...inRows];
}

/** A second photo of a receipt is another file, so a receipt is also known by the day and the amount beside it. */
function receiptIn(fields: readonly Field[], values: Values): Claim[] {
  const [dayField, amountField] = [fields.find(({ type }) => kindOf(type).operand === 'date'), fields.find(isAmount)];
  if (!dayField || !amountField || !fields.some(({ type }) => kindOf(type).refersTo === 'attachment')) return [];
  const { key } = amountField;
  const [day, amount] = [valueAs('date', values[dayField.key]), valueAs('money', values[key])];
  return day && Number(amount) > 0 ? [{ path: key, fieldKey: key, start: day, end: day, amount: Number(amount) }] : [];
}

export function claimsOverlap(one: Claim, other: Claim): boolean {
  return one.amount === other.amount && one.start <= other.end && other.start <= one.end;
}
