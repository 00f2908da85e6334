import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MomentInput, type MomentInputProps } from '@/components/ui/moment-input';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';

import type { FieldParts } from './parts';

const NARROWEST_DATE = 152;

/** A browser reports a year as it is typed, 0002 before 2027, so any text is handed back to the input. */
export function typedMoment(value: unknown): string | undefined {
  return typeof value === 'string' && value !== '' ? value : undefined;
}

/** A date and a time differ only in their picker. */
export function momentParts(mode: MomentInputProps['mode']): FieldParts {
  return {
    Editor: ({ value, frame, onChange, onDone }) => (
      <MomentInput {...frame} mode={mode} value={typedMoment(value)} onChange={onChange} onBlur={onDone} />
    ),
    width: 'narrow',
    Comparand: ({ value, frame, onChange }) => (
      <MomentInput {...frame} mode={mode} value={typedMoment(value)} onChange={onChange} />
    ),
  };
}

/** Two pickers side by side, or one above the other where the text is large. */
export function PickerPair({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.pair}>{children}</View>;
}

export function PickerHalf({ caption, children }: { caption?: string; children: ReactNode }): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={[styles.half, { flexBasis: NARROWEST_DATE * fontScale }]}>
      {!!caption && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, gap: space.xs },
});
