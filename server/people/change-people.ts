import { lapseStandIns, notFound, type Directory, type User } from '@form-approval/core';
import { audited, auditEntry } from '../audit/audit-entry';
import type { AuditFact } from '../audit/wording';
import type { Tx } from '../db';
import type { DirectoryRows } from '../directory/directory-rows';
import { rerouteAfterPeopleChange } from '../records/reroute-tasks';
import type { Services } from '../services';
import { announcePeopleChange } from './announce-people-change';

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
  audit: (fact: AuditFact) => Promise<unknown>;
}

/**
 * A write unit with the company to itself, so that no step opens on someone who is being deactivated. A long change
 * that sends nobody away need not be `exclusive`: it then holds up only other changes to people.
 */
export function changePeople<Result>(
  services: Services,
  { company, user }: Actor,
  change: (change: PeopleChange) => Promise<Result>,
  { exclusive = true } = {},
): Promise<Result> {
  const { store, directories, clock } = services;
  const unit = async (tx: Tx): Promise<Result> => {
    const now = clock();
    const audit: PeopleChange['audit'] = (fact) => auditEntry(tx, now, { ...fact, actorId: user?.id }).execute();
    return change({
      tx,
      now,
      directory: await directories.lock(tx),
      save: (rows) => saveWithEffects(services, { tx, audit }, rows, exclusive),
      audit,
    });
  };
  return store.write(company.id, unit, { exclusive });
}

/** Every change to people comes through here, so what follows from one holds for the editor and the import alike. */
async function saveWithEffects(
  services: Services,
  { tx, audit }: Pick<PeopleChange, 'tx' | 'audit'>,
  { people: edited = [], departments = [] }: Partial<DirectoryRows>,
  exclusive: boolean,
): Promise<Directory> {
  const { directories } = services;
  const before = await directories.of(tx);
  const saved = await directories.save(tx, { people: edited, departments });
  const lapsed = lapseStandIns(saved);
  const after = lapsed.length > 0 ? await directories.save(tx, { people: lapsed }) : saved;
  for (const person of lapsed) {
    const roles = requirePerson(saved, person.id).standsIn.filter((role) => !person.standsIn.includes(role));
    await audit({ type: 'stand_in_lapsed', data: { person: audited(person), roles } });
  }

  const people = [...edited, ...lapsed];
  await rerouteAfterPeopleChange(services, tx, { before, after, people, exclusive });
  announcePeopleChange(tx, before, after, { people, departments });
  return after;
}

export function requirePerson(directory: Directory, id: string): User {
  const person = directory.people.get(id);
  if (!person) throw notFound('person');
  return person;
}
