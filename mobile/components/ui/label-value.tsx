import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Text } from './text';

/** A small label over a value, which is text or any view. */
export function LabelValue({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.pair}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { gap: space.xs } });
