import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';

import { SwitchMark } from './switch-mark';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  help?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch; the one drawn at its end only shows the state. */
export function SwitchRow({ label, help, error, value, onChange, disabled }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={error ?? help}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {!!help && (
          <Text variant="small" color="muted">
            {help}
          </Text>
        )}
        {!!error && (
          <Text role="alert" variant="small" color="danger">
            {error}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <SwitchMark on={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1, gap: 2 },
  indicator: { pointerEvents: 'none' },
});
