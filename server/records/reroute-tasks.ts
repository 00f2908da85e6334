import { rerouteTasks, type Away, type Directory } from '@form-approval/core';
import type { Tx } from '../db';
import type { Services } from '../services';
import { applyAction, contextFor } from './act-on-record';
import { waitingPosition } from './positions';
import { findRecord } from './stored-record';

/** Call it in the unit that changes a person's status or away dates, after the change is saved. */
export async function rerouteTasksOf(services: Services, tx: Tx, userId: string, formerAway?: Away): Promise<void> {
  const directory = await services.directories.of(tx);
  const holderIds = holdersAffectedBy(directory, userId, formerAway);
  const tasks = await tx.selectFrom('tasks').select('recordId').where(tx.isAmong('approverId', holderIds)).execute();
  if (tasks.length === 0) return;
  const company = await tx.selectFrom('companies').select('timeZone').executeTakeFirstOrThrow();

  // One order of locking, so that two of these cannot deadlock.
  for (const id of [...new Set(tasks.map(({ recordId }) => recordId))].sort()) {
    const record = await findRecord(services, tx, id);
    if (!record) continue;
    const after = await applyAction(tx, record, contextFor(services, company, directory, record), rerouteTasks);
    if (after !== record) continue;
    // A task that could not be moved changes the form's place on the admins' list.
    const place = waitingPosition(record.flow, directory);
    await tx.updateTable('records').set({ waitingPosition: place }).where('id', '=', id).execute();
  }
}

/** The person, those who name them as delegate, and the delegates of all these, who may have delegated in turn. */
function holdersAffectedBy({ people }: Directory, userId: string, formerAway: Away | undefined): string[] {
  const ids = new Set([userId, formerAway?.delegateId ?? userId]);
  for (const { id, away } of people.values()) if (away?.delegateId === userId) ids.add(id);
  // A set's iterator also visits what is added on the way.
  for (const id of ids) ids.add(people.get(id)?.away?.delegateId ?? id);
  return [...ids];
}
