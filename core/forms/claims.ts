import { isAmount, kindOf, rowsOf, valueAs } from './kinds';
import type { DateRange } from './kinds/daterange';
import { chosenCurrency } from './kinds/money';
import { cellPath, columnKey } from './references';
import type { Field, Values } from './schema';

/** Something that one person rarely asks for twice: a span of days, or a receipt's amount on its day. */
export interface Claim extends DateRange {
  /** Where a warning about it belongs. */
  path: string;
  /** The field's key, or `table.column` for a cell. */
  fieldKey: string;
  amount?: number;
  /** Only an amount in a chosen currency has one. */
  currency?: string;
}

/** The claims in a form's resolved values, or in a row's. A row's currency may be chosen in the form `around` it. */
export function claimsIn(fields: readonly Field[], values: Values, around: Values = {}): Claim[] {
  const spans = fields.flatMap(({ key, type }): Claim[] => {
    const span = kindOf(type).operand === 'range' && valueAs('daterange', values[key]);
    return span && span.start <= span.end ? [{ path: key, fieldKey: key, start: span.start, end: span.end }] : [];
  });
  const inRows = fields.flatMap((table) =>
    rowsOf(table, values[table.key]).flatMap((row, index) =>
      claimsIn(table.columns ?? [], row, values).map((claim) => ({
        ...claim,
        path: cellPath(table.key, index, claim.path),
        fieldKey: columnKey(table.key, claim.path),
      })),
    ),
  );
  return [...spans, ...receiptIn(fields, values, around), ...inRows];
}

/** A second photo of a receipt is another file, so a receipt is also known by the day and the amount beside it. */
function receiptIn(fields: readonly Field[], values: Values, around: Values): Claim[] {
  const [dayField, amountField] = [fields.find(({ type }) => kindOf(type).operand === 'date'), fields.find(isAmount)];
  if (!dayField || !amountField || !fields.some(({ type }) => kindOf(type).refersTo === 'attachment')) return [];
  const { key } = amountField;
  const [day, amount] = [valueAs('date', values[dayField.key]), valueAs('money', values[key])];
  if (!day || !(Number(amount) > 0)) return [];
  const currency = chosenCurrency(amountField, values) ?? chosenCurrency(amountField, around);
  return [{ path: key, fieldKey: key, start: day, end: day, amount: Number(amount), currency }];
}

export function claimsOverlap(one: Claim, other: Claim): boolean {
  const isSameAmount = one.amount === other.amount && one.currency === other.currency;
  return isSameAmount && one.start <= other.end && other.start <= one.end;
}
