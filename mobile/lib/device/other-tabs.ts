/**
 * Hears of each entry under `prefix` that another browser tab writes to the device's storage, or removes from it.
 * Returns how to stop listening. A phone has no other tabs.
 */
export function onOtherTabWrite(_prefix: string, _listener: (key: string, isRemoved: boolean) => void): () => void {
  return () => undefined;
}
