import { displayValue, type KeyValue } from '@form-approval/core';

import { useDisplayContext } from '@/hooks/use-display-context';

/** A form's key values as text. They are never people or files, so no names are needed. */
export function useKeyValues(keyValues: readonly KeyValue[], currency?: string): { label: string; text: string }[] {
  const context = useDisplayContext(undefined, currency);
  return keyValues.map(({ label, type, value }) => ({ label, text: displayValue(type, value, context) }));
}
