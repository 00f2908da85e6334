import { describeRoles, standInRoles } from '@form-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import { api } from '@/lib/api';
import { describeError } from '@/lib/api/api-error';
import { updateMe } from '@/lib/session/account';
import { useMe } from '@/stores/session';

function dismissStandInNotice(): void {
  api('PATCH /me', { body: { standInNotice: false } }).then(updateMe, (error: unknown) =>
    showToast(describeError(error), { tone: 'danger' }),
  );
}

/** What an admin is asked or told once. These are notices and not a screen, so that they never stand in a link's way. */
export function AdminNotices(): ReactElement | null {
  const { user, company, standInNotice } = useMe();
  if (company.settingsConfirmed && !standInNotice) return null;
  const covered = describeRoles(standInRoles(user));
  const rolesNow = covered
    ? `You now only stand in for those that nobody holds: ${covered}. That does not let you browse or get confidential forms.`
    : 'Other people hold them all, so you no longer do.';
  return (
    <View style={styles.notices}>
      {!company.settingsConfirmed && (
        <Notice
          icon="public"
          title="Are the time zone and currency right?"
          message={`Your company's forms use ${company.timeZone} and ${company.currency}.`}
          action={{ label: 'Check them', onPress: () => router.push('/admin/company') }}
        />
      )}
      {standInNotice && (
        <Notice
          icon="badge"
          title="Your roles have changed"
          message={`Before this update you held every job role. ${rolesNow} If a role is really yours, give it to yourself under People.`}
          action={{ label: 'Got it', onPress: dismissStandInNotice }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.sm, marginTop: space.sm } });
