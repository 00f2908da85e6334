import type { Setup } from '../api/people';
import type { Directory } from './directory';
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
export function countSetupIssues({ withoutManager, rolesWithoutHolder, rolesOnlyWithFirstAdmin }: Setup): number {
  return [withoutManager.count, rolesWithoutHolder.length, rolesOnlyWithFirstAdmin.length].filter(Boolean).length;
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
    rolesOnlyWithFirstAdmin: [...new Set(standIns.flatMap(({ standsIn }) => standsIn))],
    notJoined: everyone.filter((person) => person.status === 'invited').length,
  };
}
