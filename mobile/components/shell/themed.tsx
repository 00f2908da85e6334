import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';

import { palettes, radius, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-theme';

function paperTheme(scheme: Scheme, base: MD3Theme): MD3Theme {
  const { accentFill, page, surface, text, outline } = palettes[scheme];
  return {
    ...base,
    dark: scheme === 'dark',
    roundness: radius.sm,
    // Each text field would animate a floating label, though it shows none.
    animation: { scale: 0 },
    colors: { ...base.colors, primary: accentFill, background: page, surface, onSurface: text, outline },
  };
}

function navigationTheme(scheme: Scheme): typeof DefaultTheme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
}

/** Follows the system's light or dark setting, for the app's own parts, for Paper and for the navigators. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Paper's default theme. Importing it by name would bundle every one of its components.
  const paperBase = useTheme();
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={navigationTheme(scheme)}>
        <PaperThemeProvider theme={paperTheme(scheme, paperBase)}>
          <StatusBar style="auto" />
          {children}
        </PaperThemeProvider>
      </ThemeProvider>
    </SchemeContext>
  );
}
