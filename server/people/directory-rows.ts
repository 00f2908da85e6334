import type { Away, Department, User } from '@form-approval/core';
import type { CompanyDb, Tx } from '../db';

export interface DirectoryRows {
  people: readonly User[];
  departments: readonly Department[];
}

export async function loadRowsChangedSince(db: CompanyDb, version: number): Promise<DirectoryRows> {
  const { companyId } = db;
  // People first: a department that one of them has just joined is then sure to be read too.
  const users = await db
    .selectFrom('users')
    .select(['id', 'createdAt', 'email', 'name', 'phone', 'departmentId', 'managerId', 'roles', 'status', 'away'])
    .where('directoryVersion', '>', version)
    .execute();
  const departments = await db
    .selectFrom('departments')
    .select(['id', 'name', 'parentId', 'headId'])
    .where('directoryVersion', '>', version)
    .execute();
  return {
    people: users.map((row) => ({
      ...row,
      companyId,
      phone: row.phone ?? undefined,
      managerId: row.managerId ?? undefined,
      roles: JSON.parse(row.roles) as string[],
      standsIn: [],
      away: row.away ? (JSON.parse(row.away) as Away) : undefined,
    })),
    departments: departments.map((row) => ({
      ...row,
      companyId,
      parentId: row.parentId ?? undefined,
      headId: row.headId ?? undefined,
    })),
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
      departmentId: person.departmentId,
      managerId: person.managerId ?? null,
      roles: JSON.stringify(person.roles),
      status: person.status,
      away: person.away ? JSON.stringify(person.away) : null,
      createdAt: person.createdAt,
      directoryVersion,
    })),
  );
}
