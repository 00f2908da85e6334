import { useQuery } from '@tanstack/react-query';
import { useLinkingURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { EntryFrame } from '@/components/account/entry-frame';
import { JoinForm } from '@/components/account/join-form';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { LoadingState } from '@/components/ui/loading-state';
import { Notice } from '@/components/ui/notice';
import { requireActiveCompany } from '@/lib/company-check';
import { readInvitationUrl, type InvitationLink } from '@/lib/invitation-link';
import { startAfreshAt } from '@/lib/navigation';

export default function JoinScreen(): ReactElement {
  const invitation = readInvitationUrl(useLinkingURL() ?? '');
  return (
    <EntryFrame title="Welcome" subtitle="Choose a password to finish setting up your account.">
      {invitation ? (
        <CheckedInvitation invitation={invitation} />
      ) : (
        <>
          <Notice
            tone="warning"
            title="This invitation link is incomplete."
            message="Open the whole link, or type in the codes from your invitation."
          />
          <Button label="Type in the codes" onPress={() => startAfreshAt('/register')} />
        </>
      )}
    </EntryFrame>
  );
}

/** A link passes the company check like a typed code. */
function CheckedInvitation({ invitation }: { invitation: InvitationLink }): ReactElement {
  const check = useQuery({
    queryKey: ['invitation', invitation.companyCode],
    queryFn: () => requireActiveCompany(invitation.companyCode).then(() => true),
    gcTime: 0,
  });
  if (check.data) return <JoinForm invitation={invitation} />;
  return check.error ? <ErrorNotice error={check.error} onRetry={() => void check.refetch()} /> : <LoadingState />;
}
