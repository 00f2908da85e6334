import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Away, Department, User } from '@form-approval/core';
import type { CompanyDb, Tx } from '../db';

const PAGE_ROWS = 250;

export interface DirectoryRows {
  people: readonly User[];
  departments: readonly Department[];
}

export async function loadRowsChangedSince(db: CompanyDb, version: number): Promise<DirectoryRows> {
  const { companyId } = db;
  // People first: a department that one of them has just joined is then sure to be read too.
  const people = await loadPeopleChangedSince(db, version);
  const departments = await db
    .selectFrom('departments')
    .select(['id', 'name', 'parentId', 'headId'])
    .where('directoryVersion', '>', version)
    .execute();
  return {
    people,
    departments: departments.map((row) => ({
      ...row,
      companyId,
      parentId: row.parentId ?? undefined,
      headId: row.headId ?? undefined,
    })),
  };
}

/**
 * Reads a page at a time, so that other companies' calls go on while a large one loads. A person who is changed
 * meanwhile moves to a later page.
 */
async function loadPeopleChangedSince(db: CompanyDb, version: number): Promise<User[]> {
  const inOrder = db
    .selectFrom('users')
    .select(['id', 'createdAt', 'email', 'name', 'phone', 'staffNo', 'jobTitle', 'departmentId', 'managerId'])
    .select(['roles', 'standsIn', 'roleScopes', 'status', 'away', 'directoryVersion'])
    .orderBy('directoryVersion')
    .orderBy('id')
    .limit(PAGE_ROWS);
  // Thousands of people have the same department, roles and status, and can share one copy in memory.
  const sharedText = sharing((text) => text);
  const sharedList = sharing((json) => JSON.parse(json) as string[]);

  const people: User[] = [];
  let query = inOrder.where('directoryVersion', '>', version);
  for (;;) {
    const rows = await query.execute();
    for (const row of rows) {
      people.push({
        id: row.id,
        companyId: db.companyId,
        name: row.name,
        email: row.email,
        phone: row.phone ?? undefined,
        staffNo: row.staffNo ?? undefined,
        jobTitle: row.jobTitle ? sharedText(row.jobTitle) : undefined,
        departmentId: sharedText(row.departmentId),
        managerId: row.managerId ? sharedText(row.managerId) : undefined,
        roles: sharedList(row.roles),
        standsIn: sharedList(row.standsIn ?? '[]'),
        roleScopes: row.roleScopes ? (JSON.parse(row.roleScopes) as User['roleScopes']) : undefined,
        status: sharedText(row.status) as User['status'],
        away: row.away ? (JSON.parse(row.away) as Away) : undefined,
        createdAt: sharedText(row.createdAt),
      });
    }
    const last = rows[PAGE_ROWS - 1];
    if (!last) return people;
    query = inOrder.where((eb) =>
      eb(eb.refTuple('directoryVersion', 'id'), '>', eb.tuple(last.directoryVersion, last.id)),
    );
    await nextTurn();
  }
}

function sharing<Value>(read: (stored: string) => Value): (stored: string) => Value {
  const values = new Map<string, Value>();
  return (stored) => {
    const value = values.get(stored) ?? read(stored);
    values.set(stored, value);
    return value;
  };
}

/** Adds or replaces the rows, stamped with `directoryVersion`. Passwords and settings stay as they are. */
export async function saveRows(
  tx: Tx,
  { people, departments }: DirectoryRows,
  directoryVersion: number,
): Promise<void> {
  await tx.upsertAll(
    'departments',
    'id',
    departments.map(({ id, name, parentId = null, headId = null }) => ({
      id,
      name,
      parentId,
      headId,
      directoryVersion,
    })),
  );
  await tx.upsertAll(
    'users',
    'id',
    people.map((person) => ({
      id: person.id,
      email: person.email,
      name: person.name,
      phone: person.phone ?? null,
      staffNo: person.staffNo ?? null,
      jobTitle: person.jobTitle ?? null,
      departmentId: person.departmentId,
      managerId: person.managerId ?? null,
      roles: JSON.stringify(person.roles),
      standsIn: person.standsIn.length > 0 ? JSON.stringify(person.standsIn) : null,
      roleScopes: person.roleScopes ? JSON.stringify(person.roleScopes) : null,
      status: person.status,
      away: person.away ? JSON.stringify(person.away) : null,
      createdAt: person.createdAt,
      directoryVersion,
    })),
  );
}
