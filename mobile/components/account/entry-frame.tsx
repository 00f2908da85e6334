import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

interface EntryFrameProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The centred column of the screens before sign-in. */
export function EntryFrame({ title, subtitle, children }: EntryFrameProps): ReactElement {
  const colors = usePalette();
  return (
    <Screen centered>
      <View style={styles.titles}>
        <View style={[styles.mark, { backgroundColor: colors.accentFill }]}>
          <Icon name="task" size={32} color="onAccent" />
        </View>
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
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radius.lg,
  },
});
