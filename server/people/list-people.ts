import { isAdmin, type Directory, type User } from '@form-approval/core';
import type { ListedDepartment, ListedUser, Page, Parsed } from '@form-approval/core/api';
import { findPeople } from '../directory/search-people';
import type { Caller } from '../sessions/authenticate';

export async function listUsers(
  caller: Caller,
  { q = '', status, role, cursor = '', limit }: Parsed<'GET /users', 'query'>,
): Promise<Page<ListedUser>> {
  if (status === 'deactivated' && !isAdmin(caller.user)) return { items: [], nextCursor: null };
  const found = await findPeople(caller.directory, {
    typed: q,
    accepts: (person) =>
      (status ? person.status === status : person.status !== 'deactivated') && (!role || person.roles.includes(role)),
    after: Buffer.from(cursor, 'base64url').toString(),
    count: limit + 1,
  });
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    items: await asListed(
      caller,
      found.slice(0, limit).map((entry) => entry.person),
    ),
    nextCursor: last ? Buffer.from(last.position).toString('base64url') : null,
  };
}

export async function asListed({ user, directory, db }: Caller, people: User[]): Promise<ListedUser[]> {
  const ids = people.map((person) => person.id);
  const invitations =
    isAdmin(user) && ids.length > 0
      ? await db.selectFrom('invitations').select(['userId', 'expiresAt']).where('userId', 'in', ids).execute()
      : [];
  return people.map((person) => ({
    ...person,
    ...placeOf(directory, person),
    invitationExpiresAt: invitations.find(({ userId }) => userId === person.id)?.expiresAt,
  }));
}

export function placeOf(directory: Directory, person: User): { departmentName: string; managerName?: string } {
  return {
    departmentName: directory.departments.get(person.departmentId)?.name ?? '',
    managerName: person.managerId && directory.refTo(person.managerId).name,
  };
}

/** The root first, then by name. */
export function listDepartments(directory: Directory): ListedDepartment[] {
  return [...directory.departments.values()]
    .sort((a, b) => Number(!!a.parentId) - Number(!!b.parentId) || a.name.localeCompare(b.name))
    .map((department) => ({ ...department, headName: department.headId && directory.refTo(department.headId).name }));
}
