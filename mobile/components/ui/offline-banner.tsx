import type { ReactElement } from 'react';
import { View } from 'react-native';

import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={16} color="warning" />
      <Text variant="smallStrong" color="warning">
        Offline
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: 6,
    backgroundColor: colors.warningTint,
  },
}));
