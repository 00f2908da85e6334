import { hasAmounts } from '@form-approval/core';

import type { Draft } from './draft';

/** A form that has never been submitted follows the company to a new currency, and says so if it has any amounts. */
export function followCurrency(draft: Draft, currency: string): Draft {
  if (draft.round > 0 || draft.currency === currency) return draft;
  const told =
    draft.currency && hasAmounts(draft.template.fields, draft.content.values)
      ? [`Amounts are now in ${currency}, not ${draft.currency}.`, 'Nothing was converted, so check each amount.']
      : [];
  return { ...draft, currency, notes: [...told, ...draft.notes] };
}
