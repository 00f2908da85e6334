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

/** Builds a style sheet once per colour scheme: `const useStyles = themedStyles((colors) => ({ … }))`. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useStyles(): T {
    return sheets[use(SchemeContext)];
  };
}
