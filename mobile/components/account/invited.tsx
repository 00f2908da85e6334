import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';

import { CheckFailure } from './check-failure';
import { requireActiveCompany } from './company-check';
import { EntryFrame } from './entry-frame';
import { JoinForm, type JoinFormProps } from './join-form';

interface InvitedProps extends JoinFormProps {
  onLeave: () => void;
}

/** The screen of an invitation link, which passes the company check like a typed code. */
export function Invited({ invitation, SignOut, onLeave }: InvitedProps): ReactElement {
  const check = useQuery({
    queryKey: ['invitation', invitation.companyCode],
    queryFn: () => requireActiveCompany(invitation.companyCode).then(() => true),
    gcTime: 0,
  });
  if (check.data) return <JoinForm invitation={invitation} SignOut={SignOut} />;
  return (
    <EntryFrame title="Your invitation" subtitle={`Company code ${invitation.companyCode}`}>
      {check.error ? (
        <>
          <CheckFailure error={check.error} onRetry={() => void check.refetch()} />
          <Button label="Go on without this invitation" variant="grey" onPress={onLeave} />
        </>
      ) : (
        <LoadingState />
      )}
    </EntryFrame>
  );
}
