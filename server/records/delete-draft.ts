import { requireAction } from '@form-approval/core';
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
    publishDraftChange(tx, 'deleted', record.flow);
  });
}
