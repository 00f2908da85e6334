import { hasReturned, type Away } from '@form-approval/core';
import { enqueue, recurringJob, type Job } from '../jobs';
import { rerouteTasksOf } from '../records/reroute-tasks';
import type { Services } from '../services';
import { companyDay } from '../support/company-day';
import { changePeople, requirePerson } from './change-people';

interface Absence {
  companyId: string;
  userId: string;
  away: Away;
  /** The company's day. */
  today: string;
}

type DayByCompany = Partial<Record<string, string>>;

/** Puts a person's tasks where their away dates want them today. */
export const settleAwayDay: Job<{ userId: string }> = {
  name: 'settle-away-day',
  run: ({ services, payload, commit }) => commit((tx) => rerouteTasksOf(services, tx, payload.userId)),
};

/** When a company's day has changed, it adds a job for each of its people who has away dates. */
export const watchAwayDays = recurringJob<DayByCompany>(
  'watch-away-days',
  { minutes: 1 },
  async (services, settled) => {
    const absences = await findAbsences(services, services.clock());
    for (const { companyId, userId, today } of absences) {
      if (settled?.[companyId] === today) continue;
      await services.store.write(companyId, (tx) =>
        enqueue(tx, settleAwayDay, { userId }, { now: services.clock(), key: userId }),
      );
    }
    return Object.fromEntries(absences.map(({ companyId, today }) => [companyId, today]));
  },
);

export async function sweepEndedAbsences(services: Services, asOf: Date): Promise<void> {
  for (const { companyId, userId, today, ...found } of await findAbsences(services, asOf)) {
    if (!hasReturned(found, today)) continue;
    await changePeople(services, { company: { id: companyId } }, async ({ directory, save }) => {
      const { away, ...returned } = requirePerson(directory, userId);
      // The person may have set new dates just now.
      if (!hasReturned({ away }, today)) return;
      await save({ people: [returned] });
    });
  }
}

async function findAbsences({ store }: Services, now: Date): Promise<Absence[]> {
  const people = await store.unscoped
    .selectFrom('users')
    .innerJoin('companies', 'companies.companyId', 'users.companyId')
    .select(['users.companyId', 'users.id as userId', 'away', 'timeZone'])
    .where('away', 'is not', null)
    .where('companies.status', '=', 'active')
    .execute();
  return people.map(({ away, timeZone, ...ids }) => ({
    ...ids,
    away: JSON.parse(away ?? 'null') as Away,
    today: companyDay({ timeZone }, now),
  }));
}
