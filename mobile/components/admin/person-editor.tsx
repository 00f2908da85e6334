import { checkEmail, isBlankText, keepRoleScopes } from '@form-approval/core';
import type { Invitation, ListedUser } from '@form-approval/core/api';
import { useState, type ReactElement } from 'react';

import { EmailField } from '@/components/account/credential-fields';
import { PersonSelect } from '@/components/people/person-select';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Header } from '@/components/ui/header';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/hooks/use-form';
import { api } from '@/lib/api';
import { goBack } from '@/lib/navigation';

import { DepartmentSelect } from './department-select';
import { InvitationSheet } from './invitation-sheet';
import { refreshPeople } from './people-data';
import { PersonAccess } from './person-access';
import { NO_ROLE_EDITS, RoleChips, tickedRoles } from './role-chips';
import { RoleDepartments } from './role-departments';

/** Edits a person, or without one adds and invites a new one. */
export function PersonEditor({ person }: { person?: ListedUser }): ReactElement {
  const [invitation, setInvitation] = useState<Invitation>();
  const { name = '', email = '', phone = '', staffNo = '', jobTitle = '', departmentId, managerId } = person ?? {};
  const form = useForm({
    initial: {
      name,
      email,
      phone,
      staffNo,
      jobTitle,
      departmentId,
      managerId,
      roles: NO_ROLE_EDITS,
      roleScopes: person?.roleScopes ?? {},
    },
    check: (values) => ({
      name: isBlankText(values.name) && 'Enter a name.',
      email: values.email !== person?.email && checkEmail(values.email),
    }),
    async send(values, { roles, ...changes }) {
      const ticked = tickedRoles(person, values.roles);
      const roleScopes = changes.roleScopes && {
        ...keepRoleScopes(values.roleScopes, (role) => ticked.includes(role)),
      };
      if (person) {
        const body = { ...changes, ...roles, roleScopes, departmentId: changes.departmentId ?? undefined };
        await api('PATCH /users/:id', { params: { id: person.id }, body });
        showToast('Saved.');
        goBack();
      } else {
        const { user, ...code } = await api('POST /users', {
          body: { ...values, roles: values.roles.addRoles, roleScopes },
        });
        setInvitation({ userId: user.id, name: user.name, email: user.email, ...code });
      }
      refreshPeople();
    },
  });

  const footer = (
    <>
      <ErrorNotice error={form.failure} />
      <Button label={person ? 'Save' : 'Add and invite'} size="large" loading={form.sending} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={<Header title={person?.name ?? 'Add person'} />} footer={footer}>
      <TextField label="Name" required autoComplete="off" autoCapitalize="words" {...form.text('name')} />
      <EmailField required autoComplete="off" {...form.text('email')} />
      <TextField label="Phone" inputMode="tel" autoComplete="off" {...form.text('phone')} />
      <TextField label="Staff number" autoComplete="off" autoCorrect={false} {...form.text('staffNo')} />
      <TextField label="Job title" autoComplete="off" {...form.text('jobTitle')} />
      <DepartmentSelect label="Department" {...form.choice('departmentId')} />
      <PersonSelect
        label="Manager"
        help="With no manager, the department's head signs in their place."
        excludeIds={person && [person.id]}
        {...form.choice('managerId')}
      />
      <RoleChips person={person} {...form.choice('roles')} />
      <RoleDepartments roles={tickedRoles(person, form.values.roles)} {...form.choice('roleScopes')} />
      {person && <PersonAccess person={person} />}
      {invitation && <InvitationSheet invitation={invitation} onClose={goBack} />}
      <LeaveGuard when={form.changed && !form.sending && !invitation} />
    </Screen>
  );
}
