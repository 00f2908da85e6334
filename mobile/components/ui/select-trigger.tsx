import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { FieldFrame, useControlStyles, type FieldProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectTriggerProps extends FieldProps {
  /** The current choice in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows a choice and opens a picker. */
export function SelectTrigger(props: SelectTriggerProps): ReactElement {
  const { text, placeholder = 'Choose', icon = 'expand-more', onPress, ...field } = props;
  const control = useControlStyles();
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${text || placeholder}`}
        style={[control.box, control.padded, !!field.error && control.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text color={text ? 'text' : 'muted'} numberOfLines={3} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={22} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, minWidth: 0, marginVertical: space.sm } });
