import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { FormState } from '@/components/fields/form-state';
import type { FormStore } from '@/components/fields/form-store';

const TYPING_PAUSE_MS = 250;

/** Reads from the form whenever the typing pauses, for what would cost too much on every key. */
export function useSettled<Part>(store: FormStore, read: (state: FormState) => Part): Part {
  const [part, setPart] = useState(() => read(store.getState()));
  const follow = useDebouncedCallback(() => setPart(read(store.getState())), TYPING_PAUSE_MS);
  useEffect(() => store.subscribe(follow), [store, follow]);
  return part;
}
