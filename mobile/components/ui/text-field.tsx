import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';

import { BareInput, type BareInputProps } from './bare-input';
import { FieldFrame, type FieldProps } from './field-frame';
import { Text } from './text';
import { TextBox } from './text-box';
import { useGrowingInput } from './use-growing-input';

export interface TextFieldProps extends FieldProps, BareInputProps {
  /** Shown before the text, such as a currency. */
  prefix?: string;
  /** Shown after the text, such as an IconButton. */
  trailing?: ReactNode;
}

const PADS_WITHOUT_RETURN = ['numeric', 'decimal', 'tel', 'number-pad', 'decimal-pad', 'phone-pad'];

export function TextField(props: TextFieldProps): ReactElement {
  const { label, labelHidden, required, help, error, errorHidden, prefix, trailing, onFocus, onBlur, style, ...input } =
    props;
  // Given a return key, iOS draws a Done bar above the pads that have none.
  const needsDoneBar =
    Platform.OS === 'ios' && PADS_WITHOUT_RETURN.includes(input.inputMode ?? input.keyboardType ?? '');
  const rowRef = useGrowingInput(input.value);
  return (
    <FieldFrame {...{ label, labelHidden, required, help, error, errorHidden }}>
      <TextBox invalid={!!error} readOnly={input.readOnly}>
        {(box) => (
          <View ref={rowRef} style={styles.row}>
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
                box.onFocus?.(event);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                box.onBlur?.(event);
                onBlur?.(event);
              }}
            />
            {trailing}
          </View>
        )}
      </TextBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control, flexDirection: 'row', alignItems: 'center' },
  prefix: { paddingLeft: space.md, marginRight: -space.xs },
  multiline: {
    minHeight: 96,
    paddingVertical: space.md,
    textAlignVertical: 'top',
    ...Platform.select({ web: { maxHeight: 240 } }),
  },
});
