import { notFound, type Directory, type User } from '@form-approval/core';
import { auditEntry } from '../audit/audit-entry';
import type { Tx } from '../db';
import type { Services } from '../services';
import type { DirectoryRows } from './directory-rows';

/** Who changes which company. The service provider is no user. */
export interface Actor {
  company: { id: string };
  user?: { id: string };
}

export interface PeopleChange {
  tx: Tx;
  now: Date;
  /** As it was when the change began. */
  directory: Directory;
  /** Gives the directory with these rows in it. */
  save: (rows: Partial<DirectoryRows>) => Promise<Directory>;
  audit: (type: string, summary: string) => Promise<unknown>;
}

/**
 * A write unit with the company to itself, so that no step opens on someone who is being deactivated. A long change
 * that sends nobody away need not be `exclusive`: it then holds up only other changes to people.
 */
export function changePeople<Result>(
  { store, directories, clock }: Services,
  { company, user }: Actor,
  change: (change: PeopleChange) => Promise<Result>,
  { exclusive = true } = {},
): Promise<Result> {
  const unit = async (tx: Tx): Promise<Result> => {
    const now = clock();
    return change({
      tx,
      now,
      directory: await directories.lock(tx),
      save: (rows) => directories.save(tx, rows),
      audit: (type, summary) => auditEntry(tx, now, { type, summary, actorId: user?.id }).execute(),
    });
  };
  return store.write(company.id, unit, { exclusive });
}

export function requirePerson(directory: Directory, id: string): User {
  const person = directory.people.get(id);
  if (!person) throw notFound('person');
  return person;
}

export function nameAndAddress({ name, email }: User): string {
  return `${name} (${email})`;
}
