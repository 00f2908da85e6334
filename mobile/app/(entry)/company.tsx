import { checkLength, normalizeCode, NOT_REGISTERED } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { CheckFailure } from '@/components/account/check-failure';
import { requireActiveCompany, setCompany } from '@/components/account/company-check';
import { CodeField } from '@/components/account/credential-fields';
import { EntryFrame } from '@/components/account/entry-frame';
import { readInvitationUrl, type InvitationLink } from '@/components/account/invitation-link';
import { Invited } from '@/components/account/invited';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useForm } from '@/hooks/use-form';
import { useOnline } from '@/hooks/use-online';
import { useSession } from '@/stores/session';

const LONGEST_CODE = 100;

export default function CompanyCheckScreen(): ReactElement {
  const online = useOnline();
  const suspended = useSession((state) => state.ended === 'suspended');
  const suspendedCode = useSession((state) => state.suspendedCode);
  const [invitation, setInvitation] = useState<InvitationLink>();
  const form = useForm({
    initial: { code: suspendedCode ?? '' },
    check: ({ code }) => ({
      code: normalizeCode(code) === '' ? 'Enter your company code.' : checkLength(code, LONGEST_CODE),
    }),
    async send({ code }) {
      await requireActiveCompany(code);
      setCompany(code.trim().toUpperCase());
    },
  });
  const field = form.lastText('code');

  // An invitation link opens in the browser, so whoever has installed the app pastes it here.
  function takeCodeOrLink(text: string): void {
    const pasted = readInvitationUrl(text);
    if (pasted) setInvitation(pasted);
    else field.onChangeText(text);
  }

  if (invitation) return <Invited invitation={invitation} onLeave={() => setInvitation(undefined)} />;
  return (
    <EntryFrame
      title="Find your company"
      subtitle="Fill in, submit and approve your company's forms, wherever you work."
    >
      {suspended && !form.failure && (
        <Notice
          tone="warning"
          title={NOT_REGISTERED}
          message="Its service is suspended, so you are signed out. Your forms and drafts are kept. Contact your administrator."
        />
      )}
      <CodeField label="Company code" {...field} onChangeText={takeCodeOrLink} />
      {online ? (
        <CheckFailure error={form.failure} onRetry={form.submit} />
      ) : (
        <Notice tone="warning" icon="cloud-off" message="Connect to check your company." />
      )}
      <Button label="Continue" loading={form.sending} disabled={!online} onPress={form.submit} />
      <Text variant="small" color="muted" centered>
        The code is on your invitation. You can also paste its link here, or scan its QR code with your camera.
      </Text>
    </EntryFrame>
  );
}
