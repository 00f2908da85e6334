import { formatDay, isAway } from '@form-approval/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { describeError } from '@/lib/api/api-error';
import { toDay } from '@/lib/format/dates';
import { useMe } from '@/stores/session';

import { saveAway } from './away';

function comeBack(): void {
  saveAway(null).catch((error: unknown) => showToast(describeError(error), { tone: 'danger', title: 'Still away' }));
}

/** Says why To Do is quiet while the user is away, and lets them come back early. */
export function AwayNotice(): ReactElement | null {
  const { user, delegateName = 'Your delegate' } = useMe();
  const today = toDay(new Date(useNow()));
  if (!user.away || !isAway(user, today)) return null;
  return (
    <View style={styles.margin}>
      <Notice
        icon="beach-access"
        title={`You are away until ${formatDay(user.away.to)}`}
        message={`${delegateName} decides for you. Only forms that cannot go to them stay here.`}
        action={{ label: 'I am back', onPress: comeBack }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { marginVertical: space.sm } });
