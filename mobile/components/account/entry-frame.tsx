import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';

import appIcon from '@/assets/icon.png';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';

interface EntryFrameProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** Below this height the mark would push a screen's buttons out of sight. */
const ROOM_FOR_MARK = 700;

/** The centred column of the screens before sign-in. */
export function EntryFrame({ title, subtitle, children }: EntryFrameProps): ReactElement {
  const hasRoom = useWindowDimensions().height >= ROOM_FOR_MARK;
  return (
    <Screen centered>
      <View style={styles.titles}>
        {hasRoom && <Image aria-hidden source={appIcon} style={styles.mark} />}
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="muted">{subtitle}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: space.sm, marginBottom: space.xs },
  mark: {
    width: 56,
    height: 56,
    marginBottom: space.md,
    borderRadius: radius.lg,
  },
});
