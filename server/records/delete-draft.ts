import { requireAction } from '@form-approval/core';
import { milliseconds } from 'date-fns/milliseconds';
import { prepared, type Placeholders, type Tx } from '../db';
import { publishDraftChange } from '../notifications/changes';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { withRecord } from './act-on-record';
import { releaseDraftFiles } from './record-attachments';

/** No device is expected to hold a deleted draft for this long without hearing of it. */
const REMEMBERED_FOR_MS = milliseconds({ years: 1 });

export function deleteDraft(services: Services, caller: Caller, id: string): Promise<void> {
  return withRecord(services, caller, id, async (tx, record, { now }) => {
    requireAction('delete', record.flow, caller.user.id, now);
    await releaseDraftFiles(services, tx, record);
    await tx.deleteFrom('records').where('id', '=', id).execute();
    await tx.insertInto('deletedDrafts').values({ id, revision: record.revision, deletedAt: now }).execute();
    publishDraftChange(tx, 'deleted', record.flow);
  });
}

export async function sweepDeletedDrafts({ store }: Services, asOf: Date): Promise<void> {
  const oldestKept = new Date(asOf.getTime() - REMEMBERED_FOR_MS).toISOString();
  await store.writeUnscoped((db) => db.deleteFrom('deletedDrafts').where('deletedAt', '<', oldestKept).execute());
}

interface DeletedDraft {
  id: string;
  revision: number;
}

const selectDeletedDraft = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('deletedDrafts').select(['id', 'revision']).where('id', '=', id),
);

export async function findDeletedDraft(tx: Tx, id: string): Promise<DeletedDraft | undefined> {
  return (await selectDeletedDraft(tx, { id }).execute())[0];
}

/**
 * Gives the revision of a draft that has just been inserted. One that was deleted before repeats no revision, since a
 * device that still held it could then save over answers that it has never seen.
 */
export async function resumeRevisions(tx: Tx, deleted: DeletedDraft): Promise<number> {
  const revision = deleted.revision + 1;
  await tx.applyAll([
    tx.deleteFrom('deletedDrafts').where('id', '=', deleted.id),
    tx.updateTable('records').set({ revision }).where('id', '=', deleted.id),
  ]);
  return revision;
}
