import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import type { FormStore } from '@/components/fields/form-store';
import { Button, type ButtonProps } from '@/components/ui/button';

import { usePages } from './use-pages';

const DOUBLE_TAP_MS = 400;

/** The button that finishes a form. Until a long form's last page, Next stands in its place. */
export function OnwardButton({ store, ...finish }: ButtonProps & { store: FormStore }): ReactElement {
  const { pages, index } = usePages(store);
  const next = pages[index + 1];
  // A double tap on the last Next must not submit a page that nobody has seen.
  const [wasNext] = useDebounce(!!next, DOUBLE_TAP_MS);
  if (next) return <Button size="large" label="Next" onPress={() => store.getState().openPage(next.id)} />;
  return <Button {...finish} size="large" disabled={finish.disabled || wasNext} />;
}
