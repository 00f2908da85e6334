import { checkPassword } from '@form-approval/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useForm } from '@/hooks/use-form';
import { api } from '@/lib/api';
import { startAfreshAt } from '@/lib/navigation';
import { beginSession } from '@/lib/session/account';
import { useSession } from '@/stores/session';

import { setCompany } from './company-check';
import { EmailField, PasswordField } from './credential-fields';
import { EntryFrame } from './entry-frame';
import type { InvitationLink } from './invitation-link';
import { offerEmail } from './offered-email';
import type { SignOutButton } from './sign-out-button';

export interface JoinFormProps {
  invitation: InvitationLink;
  /** For a screen that a signed-in user can reach. It is passed in, so that its code is not part of the first download. */
  SignOut?: (props: ComponentProps<typeof SignOutButton>) => ReactNode;
}

export function JoinForm({ invitation, SignOut }: JoinFormProps): ReactElement {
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
    offerEmail(invitation.email);
    startAfreshAt('/sign-in');
  }

  if (signedInAs && !form.sending) {
    // People scan their slip again as a way to open the app.
    const isOwn = signedInAs === invitation.email;
    return (
      <EntryFrame
        title="You are signed in"
        subtitle={`Your account is ${signedInAs}. ${isOwn ? 'You need this link only if your password was just reset.' : `This invitation is for ${invitation.email}.`}`}
      >
        <Button label="Stay signed in" variant={isOwn ? 'filled' : 'grey'} onPress={() => startAfreshAt('/todo')} />
        {SignOut && <SignOut label="Sign out and use this link" variant={isOwn ? 'grey' : 'filled'} />}
      </EntryFrame>
    );
  }
  return (
    <EntryFrame title="Welcome" subtitle="Choose the password that you will sign in with.">
      <EmailField readOnly value={invitation.email} help={`Company code ${invitation.companyCode}`} />
      <PasswordField isNew {...form.lastText('password')} />
      <ErrorNotice error={form.failure} onRetry={form.submit} />
      <Button label="Join" loading={form.sending} onPress={form.submit} />
      <Button label="I already have a password" variant="grey" onPress={goToSignIn} />
    </EntryFrame>
  );
}
