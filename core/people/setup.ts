import type { Setup } from '../api/people';
import type { Directory } from './directory';
import { scopeOfRole } from './role-scopes';
import { ADMIN_ROLE, EMPLOYEE_ROLE, JOB_ROLES } from './roles';

const PEOPLE_NAMED = 20;

/** The built-in roles, then the company's own by name. */
export function listRoles(directory: Directory): { name: string; holders: number }[] {
  const holders = new Map<string, number>();
  for (const { roles, status } of directory.people.values()) {
    for (const role of roles) holders.set(role, (holders.get(role) ?? 0) + Number(status !== 'deactivated'));
  }
  const names = new Set([EMPLOYEE_ROLE, ADMIN_ROLE, ...JOB_ROLES, ...[...holders.keys()].sort()]);
  return Array.from(names, (name) => ({ name, holders: holders.get(name) ?? 0 }));
}

/** How many kinds of thing would block or misroute a form. */
export function countSetupIssues(setup: Setup): number {
  const { withoutManager, rolesWithoutHolder, rolesWithGaps, rolesOnlyWithFirstAdmin } = setup;
  const lists = [withoutManager.people, rolesWithoutHolder, rolesWithGaps, rolesOnlyWithFirstAdmin];
  return lists.filter(({ length }) => length > 0).length;
}

function findRolesWithGaps(roles: string[], directory: Directory): Setup['rolesWithGaps'] {
  const staffedIds = new Set(directory.holdersOf(EMPLOYEE_ROLE).map(({ departmentId }) => departmentId));
  return roles.flatMap((role) => {
    const scopes = directory.holdersOf(role).map((holder) => scopeOfRole(holder, role));
    if (scopes.length === 0 || !scopes.every((scope) => scope !== undefined)) return [];
    const coveredIds = new Set(directory.withDescendants(scopes.flat()));
    const departments = [...staffedIds]
      .filter((id) => !coveredIds.has(id))
      .flatMap((id) => directory.departments.get(id)?.name ?? []);
    return departments.length > 0 ? { role, departments } : [];
  });
}

/** What would block or misroute a form. */
export function reviewSetup(directory: Directory): Setup {
  const everyone = directory.people.values();
  const withoutManager = everyone.filter(
    (person) => person.status !== 'deactivated' && !directory.present(person.managerId) && !directory.headOf(person),
  );
  const jobRoles = listRoles(directory).filter(({ name }) => name !== EMPLOYEE_ROLE && name !== ADMIN_ROLE);
  const standIns = directory.standIns.filter(({ id }) => directory.present(id));
  return {
    withoutManager: {
      count: withoutManager.length,
      people: withoutManager.slice(0, PEOPLE_NAMED).map(({ id, name }) => ({ id, name })),
    },
    rolesWithoutHolder: jobRoles.filter(({ holders }) => holders === 0).map(({ name }) => name),
    rolesWithGaps: findRolesWithGaps(
      jobRoles.map(({ name }) => name),
      directory,
    ),
    rolesOnlyWithFirstAdmin: [...new Set(standIns.flatMap(({ standsIn }) => standsIn))],
    notJoined: everyone.filter((person) => person.status === 'invited').length,
  };
}
