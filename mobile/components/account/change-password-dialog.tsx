import { checkPassword } from '@form-approval/core';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/hooks/use-form';
import { api } from '@/lib/api';

import { PasswordField } from './credential-fields';
import { useNextField } from './use-next-field';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [newInput, leadsToNew] = useNextField();
  const form = useForm({
    initial: { currentPassword: '', newPassword: '' },
    check: ({ currentPassword, newPassword }) => ({
      currentPassword: currentPassword === '' && 'Enter your current password.',
      newPassword: checkPassword(newPassword),
    }),
    async send(body) {
      await api('POST /auth/password', { body });
      showToast('Password changed.');
      onClose();
    },
  });
  return (
    <ConfirmDialog
      visible
      holdsInput
      title="Change password"
      message="Your other devices will be signed out."
      confirmLabel="Change"
      loading={form.sending}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <PasswordField label="Current password" {...form.text('currentPassword')} {...leadsToNew} />
      <PasswordField label="New password" isNew {...form.lastText('newPassword')} ref={newInput} />
      <ErrorNotice error={form.failure} />
    </ConfirmDialog>
  );
}
