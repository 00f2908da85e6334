import type { FieldErrors } from '../refusal';
import type { Directory } from './directory';
import { checkRoleScopes } from './role-scopes';
import { ADMIN_ROLE, EMPLOYEE_ROLE, isAdmin, MAX_ROLES } from './roles';
import type { Department, User } from './schema';

const LAST_ADMIN_MESSAGE = 'This is the last active administrator. Make someone else an administrator first.';
const CHOOSE_SOMEONE = 'Choose someone who works here.';

/** What is wrong with putting this new or changed person into the directory. */
export function checkPerson(directory: Directory, person: User): FieldErrors {
  const before = directory.people.get(person.id);
  const errors: FieldErrors = {};

  const namesake = directory.withEmail(person.email);
  if (namesake && namesake.id !== person.id) {
    const hint = namesake.status === 'deactivated' ? ' Reactivate them instead.' : '';
    errors.email = `${namesake.name} already has this address.${hint}`;
  }
  const sameNumber = person.staffNo ? directory.withStaffNo(person.staffNo) : undefined;
  if (sameNumber && sameNumber.id !== person.id) errors.staffNo = `${sameNumber.name} already has this staff number.`;
  if (!directory.departments.has(person.departmentId)) errors.departmentId = 'Choose one of the departments.';

  if (person.managerId !== undefined && person.managerId !== before?.managerId) {
    const managerOf = (id: string): string | undefined =>
      (id === person.id ? person : directory.people.get(id))?.managerId;
    if (!directory.present(person.managerId)) errors.managerId = CHOOSE_SOMEONE;
    else if (findLoops([person.id], managerOf).size > 0) errors.managerId = managerLoopMessage(person);
  }

  if (person.roles.filter((role) => role !== EMPLOYEE_ROLE).length > MAX_ROLES) {
    errors.roles = `Give a person at most ${MAX_ROLES} roles.`;
  }
  const scopeProblem = checkRoleScopes(person, directory);
  if (scopeProblem) errors.roleScopes = scopeProblem;
  if (before && isActiveAdmin(before) && !isActiveAdmin(person) && !hasOtherActiveAdmin(directory, person.id)) {
    errors[isAdmin(person) ? 'status' : 'roles'] = LAST_ADMIN_MESSAGE;
  }
  return errors;
}

export function checkDepartment(directory: Directory, department: Department): FieldErrors {
  const { id, name, parentId, headId } = department;
  const before = directory.departments.get(id);
  const errors: FieldErrors = {};

  const hasTwin = [...directory.departments.values()].some(
    (other) => other.id !== id && other.parentId === parentId && departmentKey(other.name) === departmentKey(name),
  );
  if (hasTwin) errors.name = 'A department with this name is already there.';

  if (parentId !== undefined && !directory.departments.has(parentId))
    errors.parentId = 'Choose one of the departments.';
  if (parentId !== undefined && directory.lineageOf(parentId).includes(id)) {
    errors.parentId = 'A department cannot lie inside itself, or inside one below it.';
  }
  if (headId !== undefined && headId !== before?.headId && !directory.present(headId)) errors.headId = CHOOSE_SOMEONE;
  return errors;
}

export function checkAway(directory: Directory, { id, away }: User): FieldErrors {
  const errors: FieldErrors = {};
  if (!away) return errors;
  if (away.to < away.from) errors['away.to'] = 'The last day cannot be before the first.';
  if (away.delegateId === id || !directory.present(away.delegateId)) errors['away.delegateId'] = 'Choose a colleague.';
  return errors;
}

function hasOtherActiveAdmin(directory: Directory, apartFromId: string): boolean {
  return directory.holdersOf(ADMIN_ROLE).some((admin) => admin.id !== apartFromId && isActiveAdmin(admin));
}

export function managerLoopMessage(person: User): string {
  return `This would make ${person.name} their own manager, directly or through others.`;
}

/** The ids that lie on a loop reached from `startIds`. It visits each id once. */
export function findLoops(startIds: Iterable<string>, next: (id: string) => string | undefined): Set<string> {
  const visited = new Set<string>();
  const looping = new Set<string>();
  for (const startId of startIds) {
    const path: string[] = [];
    let id: string | undefined = startId;
    for (; id !== undefined && !visited.has(id); id = next(id)) {
      visited.add(id);
      path.push(id);
    }
    if (id !== undefined && path.includes(id)) for (const member of path.slice(path.indexOf(id))) looping.add(member);
  }
  return looping;
}

/** Department names are compared without letter case or runs of spaces. */
export function departmentKey(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

function isActiveAdmin(person: User): boolean {
  return person.status === 'active' && isAdmin(person);
}
