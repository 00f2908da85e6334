import type { onOtherTabWrite as onPhone } from './other-tabs';

export const onOtherTabWrite: typeof onPhone = (prefix, listener) => {
  function hear({ key, newValue }: StorageEvent): void {
    if (key?.startsWith(prefix)) listener(key, newValue === null);
  }
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
};
