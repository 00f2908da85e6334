import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/constants/theme';

import { FieldFrame, RequiredMark, type FieldProps } from './field-frame';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxProps extends FieldProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ checked, onChange, ...field }: CheckboxProps): ReactElement {
  const emptyColor = field.error ? 'danger' : 'outline';
  return (
    <FieldFrame {...field} labelHidden>
      <Touchable
        role="checkbox"
        aria-label={field.label}
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <Icon
          name={checked ? 'check-box' : 'check-box-outline-blank'}
          size={26}
          color={checked ? 'accentMark' : emptyColor}
        />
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
  label: { flex: 1 },
});
