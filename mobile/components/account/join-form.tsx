import { checkPassword } from '@form-approval/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { useForm } from '@/hooks/use-form';
import { beginSession, signOut } from '@/lib/account';
import { api } from '@/lib/api';
import { setCompany } from '@/lib/company-check';
import type { InvitationLink } from '@/lib/invitation-link';
import { startAfreshAt } from '@/lib/navigation';
import { useSession } from '@/stores/session';

import { EmailField, PasswordField } from './credential-fields';

export function JoinForm({ invitation }: { invitation: InvitationLink }): ReactElement {
  const signedInAs = useSession((state) => (state.token ? state.me?.user.email : undefined));
  const form = useForm({
    initial: { password: '' },
    check: ({ password }) => ({ password: checkPassword(password) }),
    async send({ password }) {
      await beginSession(await api('POST /auth/register', { body: { ...invitation, password } }));
      startAfreshAt('/todo');
    },
  });

  function goToSignIn(): void {
    setCompany(invitation.companyCode);
    startAfreshAt('/sign-in');
  }

  if (signedInAs && !form.sending) {
    return (
      <>
        <Notice
          title={`You are signed in as ${signedInAs}.`}
          message={`Sign out to use the invitation for ${invitation.email}.`}
        />
        <Button label="Sign out and continue" onPress={() => void signOut()} />
        <Button label="Stay signed in" variant="grey" onPress={() => startAfreshAt('/todo')} />
      </>
    );
  }
  return (
    <>
      <EmailField readOnly value={invitation.email} help={`Company code ${invitation.companyCode}`} />
      <PasswordField isNew {...form.lastText('password')} />
      <ErrorNotice error={form.failure} onRetry={form.submit} />
      <Button label="Join" loading={form.sending} onPress={form.submit} />
      <Button label="I already have a password" variant="grey" onPress={goToSignIn} />
    </>
  );
}
