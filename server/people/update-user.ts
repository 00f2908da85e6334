import { changeRoles, changesBetween, checkPerson, refuseIfInvalid, type User } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import { audited } from '../audit/audit-entry';
import type { Tx } from '../db';
import type { Services } from '../services';
import { deleteSessions } from '../sessions/sessions';
import { changePeople, requirePerson, type Actor } from './change-people';
import { expireInvitation } from './invitations';

type UserPatch = Parsed<'PATCH /users/:id', 'body'>;

export function updateUser(services: Services, actor: Actor, userId: string, patch: UserPatch): Promise<User> {
  return changePeople(services, actor, async ({ tx, now, directory, save, audit }) => {
    const before = requirePerson(directory, userId);
    const patched = (key: 'phone' | 'staffNo' | 'jobTitle'): string | undefined =>
      patch[key] === undefined ? before[key] : patch[key] || undefined;
    const user: User = {
      ...before,
      email: patch.email ?? before.email,
      name: patch.name ?? before.name,
      phone: patched('phone'),
      staffNo: patched('staffNo'),
      jobTitle: patched('jobTitle'),
      departmentId: patch.departmentId ?? before.departmentId,
      managerId: patch.managerId === undefined ? before.managerId : (patch.managerId ?? undefined),
      ...changeRoles(before, patch),
      status: patch.status === 'active' ? await statusWhenPresent(tx, userId) : (patch.status ?? before.status),
    };
    const problems = checkPerson(directory, user);
    refuseIfInvalid(problems, problems.status ?? 'This change cannot be made.');
    const changes = changesBetween(directory, before, user);
    if (changes.length === 0) return before;

    const isLeaving = user.status === 'deactivated' && before.status !== 'deactivated';
    await save({ people: [user] });
    await audit({ type: isLeaving ? 'user_deactivated' : 'user_changed', data: { person: audited(before), changes } });
    // An invitation is for one address.
    if (isLeaving || user.email !== before.email) await expireInvitation(tx, userId, now);
    if (isLeaving) await deleteSessions(tx, userId).execute();
    return user;
  });
}

/** Someone who never set a password goes back to being invited. */
export async function statusWhenPresent(tx: Tx, userId: string): Promise<User['status']> {
  const row = await tx.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst();
  return row?.passwordHash ? 'active' : 'invited';
}
