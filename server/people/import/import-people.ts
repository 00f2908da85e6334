import { setImmediate as nextTurn } from 'node:timers/promises';
import { isAdmin, listRoles, type Directory } from '@form-approval/core';
import type { ImportResult } from '@form-approval/core/api';
import { audited, auditEntries, type AuditEvent } from '../../audit/audit-entry';
import type { Services } from '../../services';
import type { Caller } from '../../sessions/authenticate';
import { changePeople, type PeopleChange } from '../change-people';
import { prepareInvitations, type PreparedInvitations } from '../invitations';
import { planImport, type ImportPlan, type PlannedPerson } from './plan-import';
import type { StaffList } from './read-staff-list';

const CHANGES_SHOWN = 100;

export function previewImport({ clock }: Services, { directory }: Caller, list: StaffList): ImportResult {
  return summarize(directory, list, planImport(directory, list.rows, clock()));
}

/** All or nothing. Only new people are invited, so running it again spoils no code that was handed out. */
export async function importPeople(services: Services, caller: Caller, list: StaffList): Promise<ImportResult> {
  // Worked out before any write is held up, and again only if the company's people changed meanwhile.
  const early = await prepare(caller.directory, list, services.clock());
  const apply = async ({ tx, now, directory, save, audit }: PeopleChange): Promise<ImportResult> => {
    const { plan, invited } = directory === caller.directory ? early : await prepare(directory, list, now);
    const result = summarize(directory, list, plan);
    if (plan.people.length === 0) return result;

    await save({ people: plan.people.map(({ person }) => person), departments: plan.newDepartments });
    await invited.save(tx);
    const events = plan.people.flatMap((planned) => auditEventsOf(planned, caller.user.id));
    await tx.inBatches(events, (batch) => auditEntries(tx, now, batch));
    const { created, updated } = result;
    await audit({ type: 'people_imported', data: { created, updated, newDepartments: plan.newDepartments.length } });
    return { ...result, invitations: invited.invitations };
  };
  return changePeople(services, caller, apply, { exclusive: false });
}

async function prepare(
  directory: Directory,
  list: StaffList,
  now: Date,
): Promise<{ plan: ImportPlan; invited: PreparedInvitations }> {
  const plan = planImport(directory, list.rows, now);
  await nextTurn();
  const newcomers = plan.people.filter(({ isNew }) => isNew).map(({ person }) => person);
  return { plan, invited: prepareInvitations(newcomers, now) };
}

/** Plain newcomers are only counted, or they would bury the rest of the trail. */
function auditEventsOf({ person, isNew, changes }: PlannedPerson, actorId: string): AuditEvent[] {
  const about = { person: audited(person), imported: true };
  if (!isNew) return [{ type: 'user_changed', data: { ...about, changes }, actorId }];
  return person.roles.length > 1 ? [{ type: 'user_added', data: { ...about, roles: person.roles }, actorId }] : [];
}

function summarize(
  directory: Directory,
  { rows, ignoredColumns }: StaffList,
  { people, newDepartments }: ImportPlan,
): ImportResult {
  const created = people.filter(({ isNew }) => isNew).length;
  const knownRoles = new Set(listRoles(directory).map(({ name }) => name));
  const newRoles = new Set(people.flatMap(({ person }) => person.roles.filter((role) => !knownRoles.has(role))));
  const newAdmins = people.filter(
    ({ person }) => isAdmin(person) && !isAdmin(directory.people.get(person.id) ?? { roles: [] }),
  );
  return {
    created,
    updated: people.length - created,
    unchanged: rows.length - people.length,
    newDepartments: newDepartments.map(({ name }) => name),
    newRoles: [...newRoles],
    newAdmins: newAdmins.map(({ person }) => person.name),
    ignoredColumns,
    changes: people.slice(0, CHANGES_SHOWN).map(({ row, person: { name, email }, isNew, changes }) => ({
      row,
      name,
      email,
      isNew,
      changed: changes.map(({ part }) => part),
    })),
    invitations: [],
  };
}
