import type { DisplayContext, Field } from '@form-approval/core';
import { useShallow } from 'zustand/react/shallow';

import { useDisplayContext } from '@/hooks/use-display-context';

import { fieldAt, valueAt, type Address } from './form-state';
import { useOpenForm } from './use-open-form';

/** What it takes to show these fields of the open form. Of the other answers it follows only their currencies. */
export function useFormDisplay(fields: readonly Field[], row: Address['row']): DisplayContext {
  const display = useDisplayContext(useOpenForm(({ content }) => content.people));
  const keys = fields.flatMap(({ currencyField }) => currencyField ?? []);
  const answers = useOpenForm(
    useShallow((state) => {
      const addresses = keys.map((key): Address => (fieldAt(state, { key, row }) ? { key, row } : { key }));
      return Object.fromEntries(addresses.map((at) => [at.key, valueAt(state, state.resolved.values, at)]));
    }),
  );
  return { ...display, answers };
}
