import type { NotificationSettings } from '@form-approval/core/api';
import { useMutation, useMutationState } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/ui/error-notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { useOnline } from '@/hooks/use-online';
import { api } from '@/lib/api';
import { updateMe } from '@/lib/session/account';
import { useMe } from '@/stores/session';

const SWITCHES: { key: keyof NotificationSettings; label: string; help: string }[] = [
  { key: 'tasks', label: 'Forms to approve', help: 'New work and reminders' },
  { key: 'results', label: 'Results of my forms', help: 'Approved, rejected or returned' },
  { key: 'comments', label: 'Comments', help: 'On forms that you take part in' },
];

const MUTATION = 'notification-settings';

type Change = Partial<NotificationSettings>;

export function NotificationSwitches(): ReactElement {
  const online = useOnline();
  const saved = useMe().notificationSettings;
  const saving = useMutation({
    mutationKey: [MUTATION],
    // One scope sends quick taps in order.
    scope: { id: MUTATION },
    mutationFn: (notificationSettings: Change) => api('PATCH /me', { body: { notificationSettings } }),
    onSuccess: updateMe,
  });
  const unsaved = useMutationState({
    filters: { mutationKey: [MUTATION], status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
  const settings = unsaved.reduce<NotificationSettings>((all, change) => ({ ...all, ...change }), saved);
  return (
    <>
      {SWITCHES.map(({ key, label, help }) => (
        <SwitchRow
          key={key}
          label={label}
          help={help}
          value={settings[key]}
          disabled={!online}
          onChange={(on) => saving.mutate({ [key]: on })}
        />
      ))}
      <ErrorNotice error={saving.error} onRetry={() => saving.variables && saving.mutate(saving.variables)} />
    </>
  );
}
