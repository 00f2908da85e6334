import { isAway, type Away } from '@form-approval/core';
import { companyDay } from '../companies/company-day';
import { changePeople, requirePerson } from '../people/change-people';
import type { Services } from '../services';
import { rerouteTasksOf } from './reroute-tasks';

/** Gives a job to run every minute. Once a day for each person with away dates, it sees whether they begin or end. */
export function watchAwayDays(services: Services): () => Promise<void> {
  const settledDays = new Map<string, string>();
  return async () => {
    const people = await services.store.unscoped
      .selectFrom('users')
      .innerJoin('companies', 'companies.companyId', 'users.companyId')
      .select(['users.companyId', 'users.id', 'away', 'timeZone'])
      .where('away', 'is not', null)
      .where('companies.status', '=', 'active')
      .execute();
    for (const { companyId, id, ...person } of people) {
      const today = companyDay(person, services.clock());
      if (settledDays.get(id) === today) continue;
      const away = JSON.parse(person.away ?? 'null') as Away;
      if (away.to < today) await endAbsence(services, companyId, id, today);
      else if (isAway({ away }, today)) await services.store.write(companyId, (tx) => rerouteTasksOf(services, tx, id));
      settledDays.set(id, today);
    }
  };
}

function endAbsence(services: Services, companyId: string, userId: string, today: string): Promise<void> {
  return changePeople(services, { company: { id: companyId } }, async ({ tx, directory, save }) => {
    const { away, ...returned } = requirePerson(directory, userId);
    // Another server may have come first, or the person may have set new dates.
    if (!away || away.to >= today) return;
    await save({ people: [returned] });
    await rerouteTasksOf(services, tx, userId, away);
  });
}
