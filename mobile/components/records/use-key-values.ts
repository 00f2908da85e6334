import { describeKeyValues, displayKeyValue, type KeyValue } from '@form-approval/core';

import { useDisplayContext } from '@/hooks/use-display-context';

/** A form's key values as text. They are never people or files, so no names are needed. */
export function useKeyValues(keyValues: readonly KeyValue[], formCurrency?: string): { label: string; text: string }[] {
  const context = useDisplayContext(undefined, formCurrency);
  return keyValues.map((keyValue) => ({ label: keyValue.label, text: displayKeyValue(keyValue, context) }));
}

/** The same in one line, for a list row. */
export function useKeyValuesLine(keyValues: readonly KeyValue[], formCurrency?: string): string {
  return describeKeyValues(keyValues, useDisplayContext(undefined, formCurrency));
}
