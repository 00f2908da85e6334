import { checkAccountEmail, checkPassword, isAdmin, normalizeCode, trimText } from '@form-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeField, EmailField, PasswordField } from '@/components/account/credential-fields';
import { CurrentCompany } from '@/components/account/current-company';
import { EntryFrame } from '@/components/account/entry-frame';
import { useOfferedEmail } from '@/components/account/offered-email';
import { rememberPlace } from '@/components/account/return-place';
import { useNextField } from '@/components/account/use-next-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';
import { api } from '@/lib/api';
import { beginSession } from '@/lib/session/account';
import { useSession } from '@/stores/session';

export default function CreateAccountScreen(): ReactElement {
  const companyCode = useSession((state) => state.companyCode ?? '');
  const offeredEmail = useOfferedEmail();
  const [emailInput, leadsToEmail] = useNextField();
  const [nameInput, leadsToName] = useNextField();
  const [passwordInput, leadsToPassword] = useNextField();
  const form = useForm({
    initial: { invitationCode: '', email: offeredEmail, name: '', password: '' },
    check: ({ invitationCode, email, password }) => ({
      invitationCode: normalizeCode(invitationCode) === '' && 'Enter the code from your invitation.',
      email: checkAccountEmail(email),
      password: checkPassword(password),
    }),
    async send({ name, ...values }) {
      const body = { companyCode, ...values, name: trimText(name) || undefined };
      const session = await api('POST /auth/register', { body });
      // The first admin has a company to set up before there is anything to do.
      if (isAdmin(session.user) && !session.company.settingsConfirmed) rememberPlace('/admin');
      await beginSession(session);
    },
  });

  return (
    <EntryFrame title="Register" subtitle="Use your invitation to join, or to set a new password.">
      <CurrentCompany code={companyCode} />
      <CodeField label="Invitation code" maxLength={100} {...form.text('invitationCode')} {...leadsToEmail} />
      <EmailField {...form.text('email')} {...leadsToName} ref={emailInput} />
      <TextField
        label="Your name"
        help="As colleagues will see it. Leave it empty if your administrator has entered it."
        autoComplete="name"
        autoCapitalize="words"
        {...form.text('name')}
        {...leadsToPassword}
        ref={nameInput}
      />
      <PasswordField isNew {...form.lastText('password')} ref={passwordInput} />
      <ErrorNotice error={form.failure} onRetry={form.submit} />
      <Button label="Register" loading={form.sending} onPress={form.submit} />
      <Button label="Back to sign in" variant="grey" onPress={() => router.dismissTo('/sign-in')} />
    </EntryFrame>
  );
}
