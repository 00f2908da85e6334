import { checkEmail, checkPassword, normalizeCode } from '@form-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeField, EmailField, PasswordField } from '@/components/account/credential-fields';
import { CurrentCompany } from '@/components/account/current-company';
import { EntryFrame } from '@/components/account/entry-frame';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';
import { beginSession } from '@/lib/account';
import { api } from '@/lib/api';
import { useSession } from '@/stores/session';

export default function RegisterScreen(): ReactElement {
  const companyCode = useSession((state) => state.companyCode ?? '');
  const form = useForm({
    initial: { invitationCode: '', email: '', name: '', password: '' },
    check: ({ invitationCode, email, password }) => ({
      invitationCode: normalizeCode(invitationCode) === '' && 'Enter the code from your invitation.',
      email: checkEmail(email),
      password: checkPassword(password),
    }),
    async send({ name, ...values }) {
      const body = { companyCode, ...values, name: name.trim() || undefined };
      await beginSession(await api('POST /auth/register', { body }));
    },
  });

  return (
    <EntryFrame title="Register" subtitle="Use your invitation to join, or to set a new password.">
      <CurrentCompany code={companyCode} />
      <CodeField label="Invitation code" {...form.text('invitationCode')} />
      <EmailField {...form.text('email')} />
      <TextField
        label="Your name"
        help="Leave it empty to keep the name on your invitation."
        autoComplete="name"
        {...form.text('name')}
      />
      <PasswordField isNew {...form.lastText('password')} />
      <ErrorNotice error={form.failure} onRetry={form.submit} />
      <Button label="Register" loading={form.sending} onPress={form.submit} />
      <Button label="Back to sign in" variant="grey" onPress={() => router.dismissTo('/sign-in')} />
    </EntryFrame>
  );
}
