import { createContext, use } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import type { FormState } from './form-state';
import type { FormStore } from './form-store';

interface OpenForm {
  store: FormStore;
  scrollTo: (view: View) => void;
  /** Calls back now, and whenever another part of the form may have come into view. Gives how to stop. */
  watchScrolling: (watcher: () => void) => () => void;
}

export const FormContext = createContext<OpenForm | undefined>(undefined);

export function useFormContext(): OpenForm {
  const form = use(FormContext);
  if (!form) throw new Error('A field is shown outside a FormScreen');
  return form;
}

export function useFormStore(): FormStore {
  return useFormContext().store;
}

/** Renders again only when the selected part changes. */
export function useOpenForm<Part>(select: (state: FormState) => Part): Part {
  return useStore(useFormStore(), select);
}
