import { displayValue, type KeyValue } from '@form-approval/core';

import { locale } from '@/lib/locale';
import { useMe } from '@/stores/session';

/** A form's key values as text. They are never people or files, so no names are needed. */
export function useKeyValues(keyValues: readonly KeyValue[]): { label: string; text: string }[] {
  const context = { locale, currency: useMe().company.currency, nameOf: () => undefined };
  return keyValues.map(({ label, type, value }) => ({ label, text: displayValue(type, value, context) }));
}
