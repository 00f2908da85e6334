import type { Notification } from '@form-approval/core/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { themedStyles } from '@/hooks/use-theme';
import { describeAge } from '@/lib/format/time-words';
import { useMe } from '@/stores/session';

import { describeNotification, NOTIFICATION_KINDS } from './kinds';
import { destinationOf, tapOf } from './taps';

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { type, title, serialNo, createdAt, read } = notification;
  const styles = useStyles();
  const { icon, tone } = NOTIFICATION_KINDS[type];
  const message = describeNotification(notification);
  const detail = [serialNo, describeAge(createdAt, useNow())].filter(Boolean).join(' · ');
  const destination = destinationOf(tapOf(notification, useMe().user.id));
  return (
    <Touchable
      aria-label={`${read ? '' : 'Unread. '}${title}. ${message} ${detail}`}
      onPress={() => router.push(destination)}
      style={[styles.row, !read && styles.unread]}
    >
      <View style={styles.ring}>
        <IconTile icon={icon} tone={tone} size={36} round />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {message}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      {!read && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radius.md,
  },
  unread: { backgroundColor: colors.accentTint },
  ring: { alignSelf: 'flex-start', padding: 2, borderRadius: radius.pill, backgroundColor: colors.page },
  words: { flex: 1, gap: 2 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accentMark },
}));
