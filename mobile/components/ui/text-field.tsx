import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { BareInput, type BareInputProps } from './bare-input';
import { FieldFrame, useControlStyles, type FieldProps } from './field-frame';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, BareInputProps {
  /** Shown before the text, such as a currency. */
  prefix?: string;
  /** Shown after the text, such as an IconButton. */
  trailing?: ReactNode;
}

const PADS_WITHOUT_RETURN = ['numeric', 'decimal', 'tel', 'number-pad', 'decimal-pad', 'phone-pad'];

export function TextField(props: TextFieldProps): ReactElement {
  const { label, labelHidden, required, help, error, prefix, trailing, onFocus, onBlur, style, ...input } = props;
  const control = useControlStyles();
  const [focused, setFocused] = useState(false);
  // Given a return key, iOS draws a Done bar above the pads that have none.
  const needsDoneBar =
    Platform.OS === 'ios' && PADS_WITHOUT_RETURN.includes(input.inputMode ?? input.keyboardType ?? '');
  return (
    <FieldFrame label={label} labelHidden={labelHidden} required={required} help={help} error={error}>
      <View
        style={[
          control.box,
          input.readOnly && control.readOnly,
          !!error && control.invalid,
          focused && control.focused,
        ]}
      >
        {!!prefix && (
          <Text color="muted" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <BareInput
          aria-label={label}
          aria-required={required}
          aria-invalid={!!error}
          accessibilityHint={error ?? help}
          returnKeyType={needsDoneBar ? 'done' : undefined}
          {...input}
          style={[input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: { paddingLeft: space.md, marginRight: -space.xs },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
