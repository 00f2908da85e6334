import { formatDay, isAdmin } from '@form-approval/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChangePasswordDialog } from '@/components/account/change-password-dialog';
import { NotificationSwitches } from '@/components/account/notification-switches';
import { Profile } from '@/components/account/profile';
import { SignOutButton } from '@/components/account/sign-out-button';
import { ActionDialog } from '@/components/ui/action-dialog';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TabTitle } from '@/components/ui/tab-title';
import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';
import { useMe } from '@/stores/session';

async function signOutOtherDevices(): Promise<void> {
  await api('POST /auth/logout-others');
  showToast('Your other devices are signed out.');
}

export default function MeScreen(): ReactElement {
  const { user } = useMe();
  const [dialog, setDialog] = useState<'password' | 'devices'>();
  const close = (): void => setDialog(undefined);
  const away = user.away && `${formatDay(user.away.from)} to ${formatDay(user.away.to)}`;
  return (
    <Screen header={<TabTitle title="Me" />}>
      <Profile />
      <Section title="Work">
        <View>
          {isAdmin(user) && (
            <MenuRow
              icon="admin-panel-settings"
              label="Administration"
              detail="People, templates and the audit trail"
              onPress={() => router.push('/admin')}
            />
          )}
          <MenuRow icon="notifications" label="Notifications" onPress={() => router.push('/notifications')} />
          <MenuRow
            icon="beach-access"
            label="Away dates"
            detail={away ?? 'Let a colleague approve in your place'}
            onPress={() => router.push('/away')}
          />
        </View>
      </Section>
      <Section title="Notification settings">
        <NotificationSwitches />
      </Section>
      <Section title="Security">
        <View>
          <MenuRow icon="key" label="Change password" onPress={() => setDialog('password')} />
          <MenuRow icon="devices" label="Sign out other devices" onPress={() => setDialog('devices')} />
        </View>
      </Section>
      <SignOutButton label="Sign out" variant="grey" />

      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
      {dialog === 'devices' && (
        <ActionDialog
          title="Sign out other devices?"
          message="You stay signed in on this one."
          confirmLabel="Sign them out"
          action={signOutOtherDevices}
          onClose={close}
        />
      )}
    </Screen>
  );
}
