import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox as PaperCheckbox } from 'react-native-paper';

import { size, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

import { FieldFrame, RequiredMark, type FieldProps } from './field-frame';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxProps extends FieldProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The whole row is the checkbox. Paper's is too small a target, and tells the web no state, so it only shows it. */
export function Checkbox({ checked, onChange, ...field }: CheckboxProps): ReactElement {
  const colors = usePalette();
  return (
    <FieldFrame {...field} labelHidden>
      <Touchable
        role="checkbox"
        aria-label={field.label}
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <View aria-hidden style={styles.mark}>
          <PaperCheckbox.Android
            role="none"
            status={checked ? 'checked' : 'unchecked'}
            color={colors.accentMark}
            uncheckedColor={field.error ? colors.danger : colors.outline}
          />
        </View>
        <Text variant="label" style={styles.label}>
          {field.label}
          {field.required && <RequiredMark />}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { margin: -6, pointerEvents: 'none' },
  label: { flex: 1 },
});
