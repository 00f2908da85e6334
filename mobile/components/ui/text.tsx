import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps): ReactElement {
  const colors = usePalette();
  return (
    <NativeText {...rest} style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]} />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
