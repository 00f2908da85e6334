import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { openSettings } from '@/components/ui/open-settings';
import { space } from '@/constants/theme';

import { systemNotifications } from './system';

/** Says so when the system will show no notifications. It looks again whenever the user returns to the app. */
export function PermissionNotice(): ReactElement | null {
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification permission'],
    queryFn: () => systemNotifications.permission(),
  });
  if (!permission || permission === 'granted') return null;

  const action =
    permission === 'askable'
      ? { label: 'Turn on', onPress: () => void systemNotifications.ask().then(() => refetch()) }
      : { label: 'Open settings', onPress: openSettings };
  return (
    <View style={styles.margin}>
      <Notice
        icon="notifications-off"
        title="System notifications are off"
        message="This list and the To Do badge still update when you open the app."
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { marginTop: space.md } });
