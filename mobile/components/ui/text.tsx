import type { ReactElement } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { POINTS_PER_REM, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps): ReactElement {
  const inks = useInks();
  const largestScale = rest.allowFontScaling === false ? 1 : rest.maxFontSizeMultiplier;
  const limit = Platform.OS === 'web' && !!largestScale && limitGrowth(variant, largestScale);
  return <NativeText {...rest} style={[styles[variant], inks[color], centered && styles.centered, limit, style]} />;
}

/** The web's Text ignores both props that limit scaling. */
function limitGrowth(variant: TextVariant, largestScale: number): object {
  const limited = (rems: unknown): string =>
    `min(${String(rems)}, ${parseFloat(String(rems)) * POINTS_PER_REM * largestScale}px)`;
  const { fontSize, lineHeight } = typography[variant];
  return { fontSize: limited(fontSize), lineHeight: limited(lineHeight) };
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });

// The web compiles a style sheet once, and an inline style at every render.
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
