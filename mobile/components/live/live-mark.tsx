import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { usePalette } from '@/hooks/use-theme';
import type { StreamState } from '@/lib/api/event-stream';

const MARKS = {
  live: { label: 'Live', color: 'success' },
  reconnecting: { label: 'Reconnecting', color: 'warning' },
} as const;

/** Whether what is on screen changes by itself. Offline, the banner says it all. */
export function LiveMark({ state }: { state: StreamState | undefined }): ReactElement | null {
  const colors = usePalette();
  const online = useOnline();
  if (!online || !state || state === 'connecting') return null;
  const { label, color } = MARKS[state];
  return (
    <View style={styles.mark}>
      <View
        style={[styles.dot, { borderColor: colors[color] }, state === 'live' && { backgroundColor: colors[color] }]}
      />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, borderWidth: 1.5 },
});
