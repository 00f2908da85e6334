import { isDeepStrictEqual } from 'node:util';
import { heldRoles, type Directory, type Template, type User } from '@form-approval/core';
import type { Tx } from '../db';
import type { DirectoryRows } from '../people/directory-rows';
import { mayBrowse } from '../templates/find-templates';
import { publishLostAccess } from './changes';

/** Browse scopes name roles and departments, so losing a role or coming under another department may cost a right. */
export function announcePeopleChange(tx: Tx, before: Directory, after: Directory, saved: DirectoryRows): void {
  function mayHaveLostAccess(person: User): boolean {
    const was = before.people.get(person.id);
    if (!was) return false;
    const roles = heldRoles(person);
    if (heldRoles(was).some((role) => !roles.includes(role))) return true;
    return !isDeepStrictEqual(before.lineageOf(was.departmentId), after.lineageOf(person.departmentId));
  }

  const hasDepartmentMoved = saved.departments.some(
    ({ id, parentId }) => before.departments.has(id) && before.departments.get(id)?.parentId !== parentId,
  );
  const candidates = hasDepartmentMoved ? [...after.people.values()] : saved.people;
  publishLostAccess(tx, candidates.filter(mayHaveLostAccess));
}

/** A template's new version may let fewer people browse its records. */
export function announceNewVersion(tx: Tx, directory: Directory, previous: Template, next: Template): void {
  if (previous.confidential === next.confidential && isDeepStrictEqual(previous.browseScope, next.browseScope)) return;
  const hasLostAccess = (person: User): boolean =>
    mayBrowse(previous, person, directory) && !mayBrowse(next, person, directory);
  publishLostAccess(tx, [...directory.people.values()].filter(hasLostAccess));
}
