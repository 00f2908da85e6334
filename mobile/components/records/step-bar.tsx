import type { StepState } from '@form-approval/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

import { STEP_LOOKS } from './progress';

/** A route at a glance, one piece a step. The words beside it say the same to a screen reader. */
export function StepBar({ steps }: { steps: readonly StepState[] }): ReactElement {
  const colors = usePalette();
  return (
    <View aria-hidden style={[styles.bar, steps.length > 8 && styles.crowded]}>
      {steps.map((state, index) => (
        <View key={index} style={[styles.piece, { backgroundColor: colors[STEP_LOOKS[state].bar ?? 'track'] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 56, flexDirection: 'row', gap: 3 },
  crowded: { gap: 1 },
  piece: { flex: 1, height: 5, borderRadius: radius.pill },
});
