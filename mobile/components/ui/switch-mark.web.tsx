import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

/** Drawn by hand, because the web's Switch holds an input that would nest inside the row's own role. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
    transitionDuration: '120ms',
  },
  thumbOn: { transform: 'translateX(20px)' },
}));
