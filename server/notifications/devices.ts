import type { Device, Page } from '@form-approval/core/api';
import type { Tx } from '../db';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { hasExpired } from '../sessions/sessions';

// A device is kept on the row of its session, so its registration ends in every way that the session can.

export async function registerDevice(
  { store }: Services,
  { user, tokenHash }: Caller,
  { pushId, platform }: Omit<Device, 'userId'>,
): Promise<void> {
  await store.write(user.companyId, async (tx) => {
    await clearPushId(tx, user.id, pushId);
    await tx.updateTable('sessions').set({ pushId, platform }).where('tokenHash', '=', tokenHash).execute();
  });
}

export function forgetDevice({ store }: Services, { user }: Caller, pushId: string): Promise<void> {
  return store.write(user.companyId, (tx) => clearPushId(tx, user.id, pushId));
}

export async function listDevices({ clock }: Services, { user, db }: Caller): Promise<Page<Device>> {
  const sessions = await db.selectFrom('sessions').selectAll().where('userId', '=', user.id).execute();
  const items = sessions
    .filter((session) => !hasExpired(session, clock()))
    .flatMap(({ userId, pushId, platform }) => (pushId && platform ? [{ userId, pushId, platform }] : []));
  return { items, nextCursor: null };
}

async function clearPushId(tx: Tx, userId: string, pushId: string): Promise<void> {
  await tx
    .updateTable('sessions')
    .set({ pushId: null, platform: null })
    .where('userId', '=', userId)
    .where('pushId', '=', pushId)
    .execute();
}
