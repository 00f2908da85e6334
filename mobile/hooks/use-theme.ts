import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet at its first use in each colour scheme: `const useStyles = themedStyles((colors) => ({ … }))`. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): T {
    return sheetFor(use(SchemeContext));
  };
}
