import { countOf, roleLabel } from '@form-approval/core';
import type { WaitingForm } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import { apiQuery } from '@/lib/cache/queries';
import { listNames } from '@/lib/format/list-names';

const LOOKED_AT = 10;

function needsAdmin({ tasks, vacant, neededRole, canReassign }: WaitingForm): boolean {
  return neededRole !== undefined || (canReassign && (vacant || tasks.some(({ deactivated }) => deactivated)));
}

/** For admins: says so when forms cannot move until one of them steps in. */
export function StuckNotice(): ReactElement | null {
  const { data } = useQuery(
    apiQuery('GET /records/waiting', { query: { stuck: 'true', brief: 'true', limit: LOOKED_AT } }),
  );
  const stuck = data?.items.filter(needsAdmin) ?? [];
  if (stuck.length === 0) return null;
  const roles = [...new Set(stuck.flatMap(({ neededRole }) => neededRole ?? []))].map(roleLabel);
  return (
    <View style={styles.margin}>
      <Notice
        tone="warning"
        title={`${stuck.length === LOOKED_AT ? 'At least ' : ''}${countOf(stuck.length, 'form')} cannot move on`}
        message={
          roles.length > 0
            ? `A holder is needed for ${listNames(roles, 'and')}.`
            : 'An approver has left, and nobody could take over.'
        }
        action={{ label: roles.length > 0 ? 'Show' : 'Reassign', onPress: () => router.push('/admin/waiting') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { marginVertical: space.sm } });
