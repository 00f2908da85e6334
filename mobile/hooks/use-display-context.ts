import type { DisplayContext } from '@form-approval/core';

import { locale } from '@/lib/locale';
import { useMe } from '@/stores/session';

/** What `displayValue` needs: the device's locale, the company's currency and, if given, people's names by id. */
export function useDisplayContext(names?: Record<string, string>): DisplayContext {
  return { locale, currency: useMe().company.currency, nameOf: (id) => names?.[id] };
}
