import { checkAway, refuseIfInvalid, type Away, type Directory } from '@form-approval/core';
import type { Me, NotificationSettings, Parsed, SignedIn } from '@form-approval/core/api';
import { changePeople, requirePerson } from '../people/change-people';
import { placeOf } from '../people/list-people';
import { rerouteTasksOf } from '../records/reroute-tasks';
import type { Services } from '../services';
import { authenticate, type Caller } from './authenticate';

const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = { tasks: true, results: true, comments: true };

export async function describeMe({ user, company, directory, db }: Caller): Promise<Me> {
  const row = await db.selectFrom('users').select('notificationSettings').where('id', '=', user.id).executeTakeFirst();
  return {
    user,
    company,
    ...placeOf(directory, user),
    delegateName: user.away && directory.refTo(user.away.delegateId).name,
    notificationSettings: row?.notificationSettings
      ? (JSON.parse(row.notificationSettings) as NotificationSettings)
      : DEFAULT_NOTIFICATION_SETTINGS,
  };
}

export async function describeSession(services: Services, token: string): Promise<SignedIn> {
  return { token, ...(await describeMe(await authenticate(services, token))) };
}

export async function updateMe(
  services: Services,
  caller: Caller,
  { notificationSettings, away }: Parsed<'PATCH /me', 'body'>,
): Promise<Me> {
  const { id, companyId } = caller.user;
  const directory = away === undefined ? caller.directory : await setAway(services, caller, away ?? undefined);
  if (notificationSettings) {
    await services.store.write(companyId, (tx) =>
      tx
        .updateTable('users')
        .set({ notificationSettings: JSON.stringify(notificationSettings) })
        .where('id', '=', id)
        .execute(),
    );
  }
  return describeMe({ ...caller, directory, user: requirePerson(directory, id) });
}

function setAway(services: Services, caller: Caller, away?: Away): Promise<Directory> {
  return changePeople(services, caller, async ({ tx, directory, save, audit }) => {
    const before = requirePerson(directory, caller.user.id);
    const user = { ...before, away };
    refuseIfInvalid(checkAway(directory, user), 'These away dates cannot be saved.');
    const state = away
      ? `is away from ${away.from} to ${away.to}, and ${directory.refTo(away.delegateId).name} stands in`
      : 'is no longer away';
    await audit('away_changed', `${user.name} ${state}.`);
    const saved = await save({ people: [user] });
    await rerouteTasksOf(services, tx, user.id, before.away);
    return saved;
  });
}
