import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

/** Dims the app behind an overlay. It takes taps but no focus: the overlay has a button that closes it. */
export function Scrim({ onPress }: { onPress?: () => void }): ReactElement {
  const colors = usePalette();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
