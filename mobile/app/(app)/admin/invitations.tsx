import type { Invitation, ListedUser } from '@form-approval/core/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InvitationActions, InvitationStatus } from '@/components/admin/invitation-actions';
import { refreshPeople } from '@/components/admin/people-data';
import { PrintInvitations } from '@/components/admin/print-invitations';
import { ActionDialog } from '@/components/ui/action-dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SuccessDialog } from '@/components/ui/success-dialog';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { api } from '@/lib/api';
import { apiPages } from '@/lib/queries';

export default function InvitationsScreen(): ReactElement {
  const invited = useInfiniteQuery(apiPages('GET /users', { query: { status: 'invited' } }));
  const [asking, setAsking] = useState(false);
  const [issued, setIssued] = useState<Invitation[]>();
  const anyone = !!invited.data?.pages[0]?.items.length;
  const done = (): void => setIssued(undefined);

  async function issueAll(): Promise<void> {
    setIssued((await api('POST /invitations')).invitations);
    refreshPeople();
  }

  return (
    <Screen
      scroll={false}
      header={<Header title="Invitations" subtitle="People who have not joined" />}
      footer={
        anyone && (
          <Button label="Print a sheet for everyone" icon="print" size="large" onPress={() => setAsking(true)} />
        )
      }
    >
      <PagedList
        query={invited}
        renderItem={(person) => <InvitedCard person={person} />}
        empty={
          <EmptyState icon="how-to-reg" message="Everyone has joined." hint="Add or import people to invite more." />
        }
      />
      {asking && (
        <ActionDialog
          title="Issue new invitations?"
          message="Codes are not stored, so the sheet needs new ones. Those that you handed out before stop working."
          confirmLabel="Issue"
          action={issueAll}
          onClose={() => setAsking(false)}
        />
      )}
      {issued && (
        <SuccessDialog
          visible
          holdsInput
          title="Invitations are ready"
          message="Print them now: they are not shown again."
          onClose={done}
        >
          <PrintInvitations invitations={issued} />
          <Button label="Done" variant="grey" onPress={done} />
        </SuccessDialog>
      )}
    </Screen>
  );
}

function InvitedCard({ person }: { person: ListedUser }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.names}>
          <Text variant="strong">{person.name}</Text>
          <Text variant="small" color="muted">
            {person.email}
          </Text>
        </View>
        <InvitationStatus person={person} />
      </View>
      {/* The list recycles its rows, and one person's open dialog must not pass to another. */}
      <InvitationActions key={person.id} person={person} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  names: { maxWidth: '100%' },
});
