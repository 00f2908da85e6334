import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  required?: boolean;
  help?: string;
  error?: string;
  /** Marks the control as wrong, and leaves the words to a frame around it. */
  errorHidden?: boolean;
}

/** The label above a control, and its help and error below. */
export function FieldFrame(props: FieldProps & { children?: ReactNode }): ReactElement {
  const { label, labelHidden, required, help, error, errorHidden, children } = props;
  return (
    <View style={styles.frame}>
      {!labelHidden && (
        <Text variant="label">
          {label}
          {required && <RequiredMark />}
        </Text>
      )}
      {children}
      {!!error && !errorHidden && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
      {!!help && (
        <Text variant="small" color="muted">
          {help}
        </Text>
      )}
    </View>
  );
}

export function RequiredMark(): ReactElement {
  return (
    <Text variant="label" color="danger">
      {'\u00A0*'}
    </Text>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

/** The outlined box of selects, dates and searches, to match the one that Paper draws for text. */
export const useControlStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { paddingHorizontal: space.md, gap: space.sm },
  focused: { borderColor: colors.accentMark, boxShadow: `0 0 0 1px ${colors.accentMark}` },
  invalid: { borderColor: colors.danger },
}));
