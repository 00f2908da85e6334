import { countOf } from '@form-approval/core';
import type { Invitation, ListedUser } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HandOutDialog } from '@/components/admin/hand-out-dialog';
import { InvitationActions, InvitationStatus } from '@/components/admin/invitation-actions';
import { refreshPeople } from '@/components/admin/people-data';
import { SearchBar } from '@/components/ui/search-bar';
import { usePeopleList } from '@/components/admin/use-people-list';
import { ActionDialog } from '@/components/ui/action-dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { api } from '@/lib/api';

export default function InvitationsScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const invited = usePeopleList(search, 'invited');
  const [asking, setAsking] = useState(false);
  const [issued, setIssued] = useState<Invitation[]>();
  const anyone = !!invited.data?.pages[0]?.items.length;

  async function issueAll(): Promise<void> {
    setIssued((await api('POST /invitations')).invitations);
    refreshPeople();
  }

  return (
    <Screen
      scroll={false}
      header={<Header title="Invitations" subtitle="People who have not joined" />}
      footer={
        anyone &&
        !search && <Button label="Reissue for everyone" icon="qr-code-2" size="large" onPress={() => setAsking(true)} />
      }
    >
      <SearchBar label="Search invitations" value={search} onChange={setSearch} />
      <PagedList
        query={invited}
        renderItem={(person) => <InvitedCard person={person} />}
        empty={
          search ? (
            <EmptyState icon="person-search" message="Nobody matches." />
          ) : (
            <EmptyState icon="how-to-reg" message="Everyone has joined." hint="Add or import people to invite more." />
          )
        }
      />
      {asking && (
        <ActionDialog
          title="Issue new invitations?"
          message="Everyone who has not joined gets a new code, to print or to save, unless their invitation was revoked. Codes that you handed out before stop working."
          confirmLabel="Issue"
          action={issueAll}
          onClose={() => setAsking(false)}
        />
      )}
      {issued && (
        <HandOutDialog
          title="Invitations are ready"
          outcome={`${countOf(issued.length, 'new code')} issued.`}
          invitations={issued}
          onClose={() => setIssued(undefined)}
        />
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
