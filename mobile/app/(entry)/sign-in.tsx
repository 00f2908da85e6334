import { checkEmail } from '@form-approval/core';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { EmailField, PasswordField } from '@/components/account/credential-fields';
import { CurrentCompany } from '@/components/account/current-company';
import { EntryFrame } from '@/components/account/entry-frame';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useForm } from '@/hooks/use-form';
import { beginSession } from '@/lib/account';
import { api } from '@/lib/api';
import { useSession } from '@/stores/session';

export default function SignInScreen(): ReactElement {
  const { companyCode = '', ended, me } = useSession();
  const expired = ended === 'expired';
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    initial: { email: (expired && me?.user.email) || '', password: '' },
    check: ({ email, password }) => ({ email: checkEmail(email), password: password === '' && 'Enter your password.' }),
    send: async (values) => beginSession(await api('POST /auth/login', { body: { companyCode, ...values } })),
  });

  return (
    <EntryFrame title="Sign in" subtitle="Use your work account.">
      {expired && !form.failure && (
        <Notice title="Your session has ended." message="Sign in to carry on where you were. Your drafts are kept." />
      )}
      <CurrentCompany code={companyCode} />
      <EmailField
        {...form.text('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField {...form.lastText('password')} ref={passwordInput} />
      <ErrorNotice error={form.failure} onRetry={form.submit} />
      <Button label="Sign in" loading={form.sending} onPress={form.submit} />
      <Button label="Register with an invitation" variant="grey" onPress={() => router.push('/register')} />
      <Text variant="small" color="muted" centered>
        Forgot your password? Ask your administrator for a new invitation.
      </Text>
    </EntryFrame>
  );
}
