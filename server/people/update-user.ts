import {
  changesBetween,
  checkPerson,
  describeChanges,
  refuseIfInvalid,
  withEmployeeRole,
  type User,
} from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import { deleteInvitation } from '../accounts/invitations';
import { deleteSessions } from '../accounts/sessions';
import type { Tx } from '../db';
import { rerouteTasksOf } from '../records/reroute-tasks';
import type { Services } from '../services';
import { changePeople, nameAndAddress, requirePerson, type Actor } from './change-people';

type UserPatch = Parsed<'PATCH /users/:id', 'body'>;

export function updateUser(services: Services, actor: Actor, userId: string, patch: UserPatch): Promise<User> {
  return changePeople(services, actor, async ({ tx, directory, save, audit }) => {
    const before = requirePerson(directory, userId);
    const user: User = {
      ...before,
      email: patch.email ?? before.email,
      name: patch.name ?? before.name,
      phone: patch.phone === undefined ? before.phone : patch.phone || undefined,
      departmentId: patch.departmentId ?? before.departmentId,
      managerId: patch.managerId === undefined ? before.managerId : (patch.managerId ?? undefined),
      roles: withEmployeeRole(patch.roles ?? before.roles),
      status: patch.status === 'active' ? await statusWhenPresent(tx, userId) : (patch.status ?? before.status),
    };
    const problems = checkPerson(directory, user);
    refuseIfInvalid(problems, problems.status ?? 'This change cannot be made.');
    const changes = changesBetween(directory, before, user);
    if (changes.length === 0) return before;

    const isLeaving = user.status === 'deactivated' && before.status !== 'deactivated';
    await save({ people: [user] });
    await audit(
      isLeaving ? 'user_deactivated' : 'user_changed',
      `Changed ${nameAndAddress(before)}: ${describeChanges(changes)}.`,
    );
    // An invitation is for one address.
    if (isLeaving || user.email !== before.email) await deleteInvitation(tx, userId).execute();
    if (isLeaving) await deleteSessions(tx, userId).execute();
    if (user.status !== before.status) await rerouteTasksOf(services, tx, userId);
    return user;
  });
}

/** Someone who never set a password goes back to being invited. */
export async function statusWhenPresent(tx: Tx, userId: string): Promise<User['status']> {
  const row = await tx.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst();
  return row?.passwordHash ? 'active' : 'invited';
}
