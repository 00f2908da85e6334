import { requireAction } from '@form-approval/core';
import { prepared, type Placeholders, type Tx } from '../db';
import { publishDraftChange } from '../notifications/changes';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { withRecord } from './act-on-record';
import { releaseDraftFiles } from './record-attachments';

export function deleteDraft(services: Services, caller: Caller, id: string): Promise<void> {
  return withRecord(services, caller, id, async (tx, record, { now }) => {
    requireAction('delete', record.flow, caller.user.id, now);
    await releaseDraftFiles(services, tx, record);
    await tx.deleteFrom('records').where('id', '=', id).execute();
    await tx.insertInto('deletedDrafts').values({ id, revision: record.revision }).execute();
    publishDraftChange(tx, 'deleted', record.flow);
  });
}

const takeDeletedDraft = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.deleteFrom('deletedDrafts').where('id', '=', id).returning('revision'),
);

/**
 * Gives the revision of a draft that has just been inserted. One that was deleted before repeats no revision, since a
 * device that still held it could then save over answers that it has never seen.
 */
export async function resumeRevisions(tx: Tx, id: string): Promise<number> {
  const [deleted] = await takeDeletedDraft(tx, { id }).execute();
  if (!deleted) return 1;
  const revision = deleted.revision + 1;
  await tx.updateTable('records').set({ revision }).where('id', '=', id).execute();
  return revision;
}
