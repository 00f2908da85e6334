import type { DisplayContext } from '@form-approval/core';
import { createContext, use } from 'react';

import { locale } from '@/lib/device/locale';
import { useMe } from '@/stores/session';

/** Set around a returned form that is being edited, since it keeps the currency that it was submitted with. */
export const FormCurrency = createContext<string | undefined>(undefined);

/** What `displayValue` needs: the device's locale, people's names by id, and the company's currency or a record's own. */
export function useDisplayContext(names?: Record<string, string>, recordCurrency?: string): DisplayContext {
  const { company } = useMe();
  return { locale, currency: recordCurrency ?? use(FormCurrency) ?? company.currency, nameOf: (id) => names?.[id] };
}
