import { checkAccountEmail } from '@form-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmailField, PasswordField } from '@/components/account/credential-fields';
import { CurrentCompany } from '@/components/account/current-company';
import { EntryFrame } from '@/components/account/entry-frame';
import { offerEmail, useOfferedEmail } from '@/components/account/offered-email';
import { useNextField } from '@/components/account/use-next-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useForm } from '@/hooks/use-form';
import { api } from '@/lib/api';
import { beginSession } from '@/lib/session/account';
import { useSession } from '@/stores/session';

export default function SignInScreen(): ReactElement {
  const { companyCode = '', ended, me } = useSession();
  const expired = ended === 'expired';
  const offeredEmail = useOfferedEmail();
  const [passwordInput, leadsToPassword] = useNextField();
  const form = useForm({
    initial: { email: (expired && me?.user.email) || offeredEmail, password: '' },
    check: ({ email, password }) => ({
      email: checkAccountEmail(email),
      password: password === '' && 'Enter your password.',
    }),
    send: async (values) => beginSession(await api('POST /auth/login', { body: { companyCode, ...values } })),
  });

  function goToRegister(): void {
    offerEmail(form.values.email);
    router.push('/register');
  }

  return (
    <EntryFrame title="Sign in" subtitle="Use your work account.">
      {expired && !form.failure && (
        <Notice title="Your session has ended." message="Sign in to carry on where you were. Your drafts are kept." />
      )}
      <CurrentCompany code={companyCode} />
      <EmailField {...form.text('email')} {...leadsToPassword} />
      <PasswordField {...form.lastText('password')} ref={passwordInput} />
      <ErrorNotice error={form.failure} onRetry={form.submit} />
      <Button label="Sign in" loading={form.sending} onPress={form.submit} />
      <Button label="Register with an invitation" variant="grey" onPress={goToRegister} />
      <Text variant="small" color="muted" centered>
        Forgot your password, or locked out? Ask your administrator for a new invitation.
      </Text>
    </EntryFrame>
  );
}
