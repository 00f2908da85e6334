import { isAmount, isBlank, rowsOf } from './kinds';
import { chosenCurrency } from './kinds/money';
import type { Field, Values } from './schema';

/** Whether any amount is in the form's own currency, and so would change its worth with that currency. */
export function hasAmounts(fields: readonly Field[], values: Values): boolean {
  return fields.some((field) =>
    isAmount(field)
      ? !isBlank(field.type, values[field.key]) && !chosenCurrency(field, values)
      : rowsOf(field, values[field.key]).some((row) => hasAmounts(field.columns ?? [], row)),
  );
}
