import type { Away } from '@form-approval/core';

import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';
import { refreshRecordLists } from '@/lib/cache/record-cache';
import { updateMe } from '@/lib/session/account';

/** Sets the user's away dates, or ends them. The server moves their tasks before it answers. */
export async function saveAway(away: Away | null): Promise<void> {
  updateMe(await api('PATCH /me', { body: { away } }));
  refreshRecordLists();
  showToast(away ? 'Your away dates are saved.' : 'You are no longer away.');
}
