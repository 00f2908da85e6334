import { isDeepStrictEqual } from 'node:util';
import { heldRoles, type Directory, type User } from '@form-approval/core';
import type { Tx } from '../db';
import { hasDepartmentMoved } from '../directory/department-moves';
import type { DirectoryRows } from '../directory/directory-rows';
import { publishLostAccess } from '../notifications/changes';

/** Browse scopes name roles and departments, so losing a role or coming under another department may cost a right. */
export function announcePeopleChange(tx: Tx, before: Directory, after: Directory, saved: DirectoryRows): void {
  function mayHaveLostAccess(person: User): boolean {
    const was = before.people.get(person.id);
    if (!was) return false;
    const roles = heldRoles(person);
    if (heldRoles(was).some((role) => !roles.includes(role))) return true;
    if (!isDeepStrictEqual(was.roleScopes, person.roleScopes)) return true;
    return !isDeepStrictEqual(before.lineageOf(was.departmentId), after.lineageOf(person.departmentId));
  }

  const candidates = hasDepartmentMoved(before, after) ? [...after.people.values()] : saved.people;
  publishLostAccess(tx, candidates.filter(mayHaveLostAccess));
}
