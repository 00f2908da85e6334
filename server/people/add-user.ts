import { randomUUID } from 'node:crypto';
import {
  checkPerson,
  keepRoleScopes,
  refuseIfInvalid,
  withEmployeeRole,
  type Directory,
  type User,
} from '@form-approval/core';
import type { Parsed, Reply } from '@form-approval/core/api';
import { audited } from '../audit/audit-entry';
import type { Services } from '../services';
import { changePeople, type Actor } from './change-people';
import { issueInvitation } from './invitations';

type UserInput = Parsed<'POST /users', 'body'>;

export function addUser(services: Services, actor: Actor, input: UserInput): Promise<Reply<'POST /users'>> {
  return changePeople(services, actor, async ({ tx, now, directory, save, audit }) => {
    const user = newUser(directory, input, now);
    refuseIfInvalid(checkPerson(directory, user), 'This person cannot be added.');
    await save({ people: [user] });
    await audit({ type: 'user_added', data: { person: audited(user), roles: user.roles } });
    const { invitationCode, expiresAt } = await issueInvitation(tx, user, now);
    return { user, invitationCode, expiresAt };
  });
}

export function newUser(directory: Directory, input: UserInput, now: Date): User {
  const root = directory.rootDepartment;
  return {
    id: randomUUID(),
    companyId: root.companyId,
    email: input.email,
    name: input.name,
    phone: input.phone || undefined,
    staffNo: input.staffNo || undefined,
    jobTitle: input.jobTitle || undefined,
    departmentId: input.departmentId ?? root.id,
    managerId: input.managerId ?? undefined,
    roles: withEmployeeRole(input.roles ?? []),
    standsIn: [],
    roleScopes: keepRoleScopes(input.roleScopes, () => true),
    status: 'invited',
    createdAt: now.toISOString(),
  };
}
