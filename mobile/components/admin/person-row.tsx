import type { ListedUser } from '@form-approval/core/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { MenuRow } from '@/components/ui/menu-row';
import { StatusPill } from '@/components/ui/status-pill';

type Person = Pick<ListedUser, 'id' | 'name'> & Partial<ListedUser>;

/** Opens the person for editing. */
export function PersonRow({ person }: { person: Person }): ReactElement {
  return (
    <MenuRow
      leading={<Avatar name={person.name} size={40} />}
      label={person.name}
      detail={person.departmentName}
      value={person.status === 'invited' && <StatusPill label="Invited" tone="info" />}
      onPress={() => router.push(`/admin/people/${person.id}`)}
    />
  );
}
