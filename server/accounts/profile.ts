import { checkAway, hasReturned, refuseIfInvalid, type Away, type Directory } from '@form-approval/core';
import type { Me, NotificationSettings, Parsed, SignedIn } from '@form-approval/core/api';
import { audited } from '../audit/audit-entry';
import type { Tx } from '../db';
import { changePeople, requirePerson } from '../people/change-people';
import { placeOf } from '../people/list-people';
import type { Services } from '../services';
import { authenticate, type Caller } from '../sessions/authenticate';
import { companyDay } from '../support/company-day';

const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = { tasks: true, results: true, comments: true };

export async function describeMe({ clock }: Services, { user: stored, company, directory, db }: Caller): Promise<Me> {
  // Away dates that are over stay stored until a sweep is sure of the time.
  const user = hasReturned(stored, companyDay(company, clock())) ? { ...stored, away: undefined } : stored;
  const row = await db
    .selectFrom('users')
    .select(['notificationSettings', 'standInNotice'])
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  return {
    user,
    company,
    ...placeOf(directory, user),
    departmentIds: directory.lineageOf(user.departmentId),
    delegateName: user.away && directory.refTo(user.away.delegateId).name,
    notificationSettings: readNotificationSettings(row.notificationSettings),
    standInNotice: row.standInNotice === 1,
  };
}

export async function describeSession(services: Services, token: string): Promise<SignedIn> {
  return { token, ...(await describeMe(services, await authenticate(services, token))) };
}

export async function updateMe(
  services: Services,
  caller: Caller,
  { notificationSettings, away, standInNotice }: Parsed<'PATCH /me', 'body'>,
): Promise<Me> {
  const { id, companyId } = caller.user;
  const directory = away === undefined ? caller.directory : await setAway(services, caller, away ?? undefined);
  if (notificationSettings) {
    await services.store.write(companyId, (tx) => changeNotificationSettings(tx, id, notificationSettings));
  }
  if (standInNotice === false) {
    await services.store.write(companyId, (tx) =>
      tx.updateTable('users').set({ standInNotice: null }).where('id', '=', id).execute(),
    );
  }
  return describeMe(services, { ...caller, directory, user: requirePerson(directory, id) });
}

function readNotificationSettings(stored: string | null): NotificationSettings {
  return stored ? (JSON.parse(stored) as NotificationSettings) : DEFAULT_NOTIFICATION_SETTINGS;
}

async function changeNotificationSettings(
  tx: Tx,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  const row = await tx
    .selectFrom('users')
    .select('notificationSettings')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const notificationSettings = JSON.stringify({ ...readNotificationSettings(row.notificationSettings), ...changes });
  await tx.updateTable('users').set({ notificationSettings }).where('id', '=', userId).execute();
}

function setAway(services: Services, caller: Caller, away?: Away): Promise<Directory> {
  return changePeople(services, caller, async ({ directory, save, audit }) => {
    const before = requirePerson(directory, caller.user.id);
    const user = { ...before, away };
    refuseIfInvalid(checkAway(directory, user), 'These away dates cannot be saved.');
    const absence = away && { from: away.from, to: away.to, delegate: directory.refTo(away.delegateId) };
    await audit({ type: 'away_changed', data: { person: audited(user), away: absence } });
    return save({ people: [user] });
  });
}
