import type { ListedUser } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';

import { StuckNotice } from '@/components/records/stuck-notice';
import { ActionDialog } from '@/components/ui/action-dialog';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';

import { InvitationActions, InvitationStatus } from './invitation-actions';
import { refreshPeople } from './people-data';

const CHANGES = {
  deactivated: {
    verb: 'Deactivate',
    done: 'Deactivated.',
    message:
      'They are signed out at once. Forms that wait for them move to their manager, their department head or an admin.',
  },
  active: { verb: 'Reactivate', done: 'Reactivated.', message: 'They can sign in and be asked to approve again.' },
};

/** Whether a person can sign in: their invitation, a password reset, and deactivation. */
export function PersonAccess({ person }: { person: ListedUser }): ReactElement {
  const [asking, setAsking] = useState(false);
  const present = person.status !== 'deactivated';
  const status = present ? 'deactivated' : 'active';
  const { verb, done, message } = CHANGES[status];

  async function changeStatus(): Promise<void> {
    await api('PATCH /users/:id', { params: { id: person.id }, body: { status } });
    showToast(done);
    refreshPeople();
  }

  return (
    <Section title="Access">
      <InvitationStatus person={person} />
      {present ? <InvitationActions person={person} /> : <StuckNotice />}
      <Button
        label={verb}
        size="small"
        variant={present ? 'dangerTinted' : 'successTinted'}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ActionDialog
          title={`${verb} ${person.name}?`}
          message={message}
          confirmLabel={verb}
          destructive={present}
          action={changeStatus}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
