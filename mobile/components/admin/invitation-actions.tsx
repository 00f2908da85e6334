import { formatDay } from '@form-approval/core';
import type { Invitation, ListedUser } from '@form-approval/core/api';
import { isPast } from 'date-fns/isPast';
import { useState, type ReactElement } from 'react';

import { ActionDialog } from '@/components/ui/action-dialog';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { StatusPill } from '@/components/ui/status-pill';
import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';

import { InvitationSheet } from './invitation-sheet';
import { refreshPeople } from './people-data';

export function InvitationStatus({ person: { status, invitationExpiresAt } }: { person: ListedUser }): ReactElement {
  if (status === 'deactivated') return <StatusPill label="Deactivated" tone="neutral" />;
  if (status === 'active') return <StatusPill label="Joined" tone="success" />;
  if (!invitationExpiresAt) return <StatusPill label="No invitation" tone="neutral" />;
  if (isPast(invitationExpiresAt)) return <StatusPill label="Invitation expired" tone="warning" />;
  return <StatusPill label={`Invited until ${formatDay(invitationExpiresAt)}`} tone="info" />;
}

/** Reissue and Revoke. For someone who has joined, a fresh invitation resets the password. */
export function InvitationActions({ person }: { person: ListedUser }): ReactElement {
  const [asking, setAsking] = useState<'issue' | 'revoke'>();
  const [issued, setIssued] = useState<Invitation>();
  const params = { id: person.id };
  const joined = person.status === 'active';
  const inviteLabel = person.invitationExpiresAt ? 'Reissue' : 'Invite';
  const close = (): void => setAsking(undefined);

  async function issue(): Promise<void> {
    setIssued(await api('POST /users/:id/invitation', { params }));
    refreshPeople();
  }

  async function revoke(): Promise<void> {
    await api('DELETE /users/:id/invitation', { params });
    showToast('Invitation revoked.');
    refreshPeople();
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={joined ? 'Reset password' : inviteLabel}
          variant="tinted"
          size="small"
          onPress={() => setAsking('issue')}
        />
        {!!person.invitationExpiresAt && (
          <Button label="Revoke" variant="grey" size="small" onPress={() => setAsking('revoke')} />
        )}
      </ButtonRow>
      {asking === 'issue' && (
        <ActionDialog
          title={`New invitation for ${person.name}?`}
          message={
            joined
              ? 'Whoever uses it sets a new password, which lifts a lock and signs this person out everywhere.'
              : 'Any earlier code stops working.'
          }
          confirmLabel="Issue"
          action={issue}
          onClose={close}
        />
      )}
      {asking === 'revoke' && (
        <ActionDialog
          title={`Revoke the invitation of ${person.name}?`}
          message="Its code and link stop working."
          confirmLabel="Revoke"
          destructive
          action={revoke}
          onClose={close}
        />
      )}
      {issued && <InvitationSheet invitation={issued} onClose={() => setIssued(undefined)} />}
    </>
  );
}
