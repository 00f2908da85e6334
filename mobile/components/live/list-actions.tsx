import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { unreadIn, useNotificationList } from '@/components/notifications/use-notifications';
import { IconButton } from '@/components/ui/icon-button';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { useConnection } from './connection-store';
import { LiveMark } from './live-mark';

/** What stands beside the title of a live list: the stream's mark, the list's own buttons and the bell. */
export function ListActions({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasUnread = unreadIn(useNotificationList()).length > 0;
  return (
    <View style={styles.row}>
      <LiveMark state={useConnection()} />
      {children}
      <IconButton
        icon={hasUnread ? 'notifications' : 'notifications-none'}
        label={hasUnread ? 'Notifications, some unread' : 'Notifications'}
        onPress={() => router.push('/notifications')}
      />
      {hasUnread && <View style={styles.unread} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  unread: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accentMark,
    pointerEvents: 'none',
  },
}));
