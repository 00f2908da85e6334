import { describeRoles, roleLabel } from '@form-approval/core';
import type { Setup } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonRow } from '@/components/admin/person-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { apiQuery } from '@/lib/cache/queries';

export default function SetupScreen(): ReactElement {
  const setup = useQuery(apiQuery('GET /setup'));
  return (
    <Screen header={<Header title="Set-up" subtitle="What would block or misroute a form" />}>
      <QueryView query={setup}>{(found) => <Checks {...found} />}</QueryView>
    </Screen>
  );
}

function Checks({
  withoutManager,
  rolesWithoutHolder,
  rolesWithGaps,
  rolesOnlyWithFirstAdmin,
  notJoined,
}: Setup): ReactElement {
  const unlisted = withoutManager.count - withoutManager.people.length;
  return (
    <>
      <Check
        count={withoutManager.count}
        passed="Everyone has a manager or a department head"
        failed="People with no manager or head"
        consequence="They cannot submit a form that has a manager step."
      >
        <View>
          {withoutManager.people.map((person) => (
            <PersonRow key={person.id} person={person} />
          ))}
        </View>
        {unlisted > 0 && (
          <Text variant="small" color="muted">
            And {unlisted} more.
          </Text>
        )}
        <Button
          label="Choose department heads"
          variant="tinted"
          size="small"
          onPress={() => router.push('/admin/departments')}
        />
      </Check>
      <RolesCheck
        roles={rolesWithoutHolder}
        passed="Every role has a holder"
        failed="Roles with no holder"
        consequence="Forms that need one of them cannot be submitted."
      />
      <Check
        count={rolesWithGaps.length}
        passed="No role leaves out a department"
        failed="Roles that leave out a department"
        consequence="People there cannot submit a form that needs the role."
      >
        {rolesWithGaps.map(({ role, departments }) => (
          <Text key={role} numberOfLines={6}>
            {roleLabel(role)} has no holder for {departments.join(', ')}.
          </Text>
        ))}
        <GiveRolesButton />
      </Check>
      <RolesCheck
        roles={rolesOnlyWithFirstAdmin}
        passed="Nobody is standing in for a role"
        failed="Roles that the first admin stands in for"
        consequence="That admin approves for each until someone holds it. Until then, nobody browses by it or gets its confidential forms."
      />
      <Check
        count={notJoined}
        passed="Everyone has joined"
        failed="People who have not joined"
        consequence="Forms sent to them wait until they do."
      >
        <Button
          label="See invitations"
          variant="tinted"
          size="small"
          onPress={() => router.push('/admin/invitations')}
        />
      </Check>
    </>
  );
}

interface CheckProps {
  /** How many fail the check. */
  count: number;
  passed: string;
  failed: string;
  consequence: string;
  children: ReactNode;
}

function RolesCheck({ roles, ...words }: Omit<CheckProps, 'count' | 'children'> & { roles: string[] }): ReactElement {
  return (
    <Check count={roles.length} {...words}>
      <Text>{describeRoles(roles)}</Text>
      <GiveRolesButton />
    </Check>
  );
}

function GiveRolesButton(): ReactElement {
  return (
    <Button label="Give roles to people" variant="tinted" size="small" onPress={() => router.push('/admin/people')} />
  );
}

function Check({ count, passed, failed, consequence, children }: CheckProps): ReactElement {
  const fails = count > 0;
  return (
    <Card>
      <View style={styles.top}>
        <IconTile round size={36} icon={fails ? 'priority-high' : 'check'} tone={fails ? 'warning' : 'success'} />
        <View style={styles.words}>
          <Text variant="strong">{fails ? `${failed} (${count})` : passed}</Text>
          {fails && (
            <Text variant="small" color="muted">
              {consequence}
            </Text>
          )}
        </View>
      </View>
      {fails && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
