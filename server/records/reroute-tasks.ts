import { isAway, rerouteTasks, type Away } from '@form-approval/core';
import { companyDay } from '../companies/company-day';
import type { Tx } from '../db';
import type { Services } from '../services';
import { applyAction, contextFor } from './act-on-record';
import { waitingPosition } from './positions';
import { findRecord } from './stored-record';

/** Call it in the unit that changes a person's status or away dates, after the change is saved. */
export async function rerouteTasksOf(services: Services, tx: Tx, userId: string): Promise<void> {
  const tasks = await tx.selectFrom('tasks').select('recordId').where('approverId', '=', userId).execute();
  if (tasks.length === 0) return;
  const directory = await services.directories.of(tx);
  const company = await tx.selectFrom('companies').select('timeZone').executeTakeFirstOrThrow();

  // One order of locking, so that two of these cannot deadlock.
  for (const id of tasks.map(({ recordId }) => recordId).sort()) {
    const record = await findRecord(services, tx, id);
    if (!record) continue;
    const after = await applyAction(tx, record, contextFor(services, company, directory, record), rerouteTasks);
    if (after !== record) continue;
    // A task that could not be moved changes the form's place on the admins' list.
    const place = waitingPosition(record.flow, directory);
    await tx.updateTable('records').set({ waitingPosition: place }).where('id', '=', id).execute();
  }
}

/** Hands waiting tasks to delegates once away dates, set in advance, have begun. */
export async function delegateWaitingTasks(services: Services): Promise<void> {
  const people = await services.store.unscoped
    .selectFrom('users')
    .innerJoin('companies', 'companies.companyId', 'users.companyId')
    .select(['users.companyId', 'users.id', 'away', 'timeZone'])
    .where('away', 'is not', null)
    .where('companies.status', '=', 'active')
    .execute();

  for (const person of people) {
    const away = JSON.parse(person.away ?? 'null') as Away;
    if (!isAway({ away }, companyDay(person, services.clock()))) continue;
    await services.store.write(person.companyId, (tx) => rerouteTasksOf(services, tx, person.id));
  }
}
