import { requireAction } from '@form-approval/core';
import type { Caller } from '../accounts/authenticate';
import { releaseDraftFiles } from '../attachments/record-attachments';
import { publishDraftChange } from '../live/changes';
import type { Services } from '../services';
import { withRecord } from './act-on-record';

export function deleteDraft(services: Services, caller: Caller, id: string): Promise<void> {
  return withRecord(services, caller, id, async (tx, record, { now }) => {
    requireAction('delete', record.flow, caller.user.id, now);
    await releaseDraftFiles(services, tx, record);
    await tx.deleteFrom('records').where('id', '=', id).execute();
    publishDraftChange(tx, 'deleted', record.flow);
  });
}
