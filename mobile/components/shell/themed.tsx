import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/icon';
import { palettes, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-theme';

type PaperTheme = ComponentProps<typeof PaperProvider>['theme'];

function paperTheme(scheme: Scheme, base: PaperTheme): PaperTheme {
  const { accentFill, onAccent, page, surface, text, outline, danger, scrim, fill } = palettes[scheme];
  const colors = {
    primary: accentFill,
    onPrimary: onAccent,
    background: page,
    surface,
    onSurface: text,
    onSecondaryContainer: text,
    surfaceVariant: fill,
    outline,
    error: danger,
    backdrop: scrim,
  };
  return { dark: scheme === 'dark', colors: { ...base?.colors, ...colors } };
}

function navigationTheme(scheme: Scheme): typeof DefaultTheme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size }) => <Icon name={name as IconName} size={size} />,
};

/** Follows the system's light or dark setting, for the app's own parts, for Paper and for the navigators. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Paper's default theme. Importing it by name would bundle every one of its components.
  const paperBase = useTheme();
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={navigationTheme(scheme)}>
        <PaperProvider theme={paperTheme(scheme, paperBase)} settings={paperSettings}>
          <StatusBar style="auto" />
          {children}
        </PaperProvider>
      </ThemeProvider>
    </SchemeContext>
  );
}
