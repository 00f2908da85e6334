import { chosenCurrency, isAmount, isBlank, rowsOf, type Field, type Values } from '@form-approval/core';

import type { Draft } from './draft';

function hasAmounts(fields: readonly Field[], values: Values): boolean {
  return fields.some((field) =>
    isAmount(field)
      ? !isBlank(field.type, values[field.key]) && !chosenCurrency(field, values)
      : rowsOf(field, values[field.key]).some((row) => hasAmounts(field.columns ?? [], row)),
  );
}

/** A form that has never been submitted follows the company to a new currency, and says so if it has any amounts. */
export function followCurrency(draft: Draft, currency: string): Draft {
  if (draft.round > 0 || draft.currency === currency) return draft;
  const told =
    draft.currency && hasAmounts(draft.template.fields, draft.content.values)
      ? [`Amounts are now in ${currency}, not ${draft.currency}.`, 'Nothing was converted, so check each amount.']
      : [];
  return { ...draft, currency, notes: [...told, ...draft.notes] };
}
