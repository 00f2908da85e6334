import { foldForSearch, isAdmin, type Directory, type User } from '@form-approval/core';
import type { ListedDepartment, ListedUser, Page, Parsed } from '@form-approval/core/api';
import type { Caller } from '../accounts/authenticate';

interface SearchEntry {
  person: User;
  /** Orders by name, and serves as the cursor. */
  position: string;
  text: string;
}

// A directory never changes, and shares its unchanged people with the next one.
const entriesByPerson = new WeakMap<User, SearchEntry>();
const entriesByDirectory = new WeakMap<Directory, SearchEntry[]>();

export async function listUsers(
  caller: Caller,
  { q = '', status, cursor = '', limit }: Parsed<'GET /users', 'query'>,
): Promise<Page<ListedUser>> {
  if (status === 'deactivated' && !isAdmin(caller.user)) return { items: [], nextCursor: null };
  const words = foldForSearch(q).split(/\s+/);
  const after = Buffer.from(cursor, 'base64url').toString();
  const found: SearchEntry[] = [];
  for (const entry of entriesByName(caller.directory)) {
    const hasStatus = status ? entry.person.status === status : entry.person.status !== 'deactivated';
    if (hasStatus && entry.position > after && words.every((word) => entry.text.includes(word))) found.push(entry);
    if (found.length > limit) break;
  }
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

function entriesByName(directory: Directory): SearchEntry[] {
  let entries = entriesByDirectory.get(directory);
  if (!entries) {
    entries = Array.from(directory.people.values(), entryOf).sort((a, b) => (a.position < b.position ? -1 : 1));
    entriesByDirectory.set(directory, entries);
  }
  return entries;
}

function entryOf(person: User): SearchEntry {
  let entry = entriesByPerson.get(person);
  if (!entry) {
    const name = foldForSearch(person.name);
    entry = {
      person,
      position: `${Array.from(name).slice(0, 100).join('')}\t${person.id}`,
      text: `${name} ${foldForSearch(person.email)}`,
    };
    entriesByPerson.set(person, entry);
  }
  return entry;
}
