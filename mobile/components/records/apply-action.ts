import type { FormRecord } from '@form-approval/core/api';

import { hasCode } from '@/lib/api/api-error';
import { fetchAgain, recordQuery, refreshRecordLists, storeRecord } from '@/lib/cache/record-cache';
import { haptic } from '@/lib/device/haptics';

/** Shows an action's result. If the form had moved on, it is fetched first, so the refusal comes with what is true now. */
export async function applyAction(id: string, reply: Promise<FormRecord>): Promise<void> {
  try {
    storeRecord(await reply);
    haptic('success');
  } catch (error) {
    if (hasCode(error, 'conflict', 'forbidden', 'not_found')) {
      refreshRecordLists();
      await fetchAgain(recordQuery(id).queryKey);
    }
    throw error;
  }
}
