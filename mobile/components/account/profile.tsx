import { describeRoles, EMPLOYEE_ROLE, heldRoles, standInRoles } from '@form-approval/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { MenuRow } from '@/components/ui/menu-row';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useMe } from '@/stores/session';

export function Profile(): ReactElement {
  const { user, company, departmentName, managerName } = useMe();
  const roles = heldRoles(user).filter((role) => role !== EMPLOYEE_ROLE);
  const covered = standInRoles(user);
  return (
    <View>
      <View style={styles.identity}>
        <Avatar name={user.name} size={56} />
        <View style={styles.names}>
          <Text variant="title">{user.name}</Text>
          <Text variant="callout" color="muted">
            {company.name}
          </Text>
        </View>
      </View>
      <MenuRow icon="mail" label="E-mail" value={user.email} />
      {!!user.phone && <MenuRow icon="phone" label="Phone" value={user.phone} />}
      {!!user.staffNo && <MenuRow icon="pin" label="Staff number" value={user.staffNo} />}
      {!!user.jobTitle && <MenuRow icon="work" label="Job title" value={user.jobTitle} />}
      <MenuRow icon="apartment" label="Department" value={departmentName} />
      {!!managerName && <MenuRow icon="supervisor-account" label="Manager" value={managerName} />}
      {roles.length > 0 && <MenuRow icon="badge" label="Roles" value={describeRoles(roles)} />}
      {covered.length > 0 && (
        <MenuRow
          icon="swap-horiz"
          label="Standing in"
          detail={`For ${describeRoles(covered)}, until someone else holds the role`}
        />
      )}
      <MenuRow icon="tag" label="Company code" value={company.code} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg, marginBottom: space.md },
  names: { flex: 1 },
});
