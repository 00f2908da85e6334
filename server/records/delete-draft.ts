import { requireAction } from '@form-approval/core';
import type { Caller } from '../accounts/authenticate';
import type { Services } from '../services';
import { withRecord } from './act-on-record';

export function deleteDraft(services: Services, caller: Caller, id: string): Promise<void> {
  return withRecord(services, caller, id, async (tx, { flow }, { now }) => {
    requireAction('delete', flow, caller.user.id, now);
    await tx.deleteFrom('records').where('id', '=', id).execute();
  });
}
