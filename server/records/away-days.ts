import { isAway, type Away } from '@form-approval/core';
import { companyDay } from '../companies/company-day';
import { changePeople, requirePerson } from '../people/change-people';
import type { Services } from '../services';
import { rerouteTasksOf } from './reroute-tasks';

/** Gives a job to run every minute. It acts once for each new day of a company, when away dates begin and end. */
export function watchAwayDays(services: Services): () => Promise<void> {
  const settledDays = new Map<string, string>();
  return async () => {
    const companies = await services.store.unscoped
      .selectFrom('companies')
      .select(['companyId', 'timeZone'])
      .where('status', '=', 'active')
      .execute();
    for (const company of companies) {
      const today = companyDay(company, services.clock());
      if (settledDays.get(company.companyId) === today) continue;
      await beginDay(services, company.companyId, today);
      settledDays.set(company.companyId, today);
    }
  };
}

async function beginDay(services: Services, companyId: string, today: string): Promise<void> {
  const { store } = services;
  const people = store.read(companyId).selectFrom('users').select(['id', 'away']).where('away', 'is not', null);
  for (const person of await people.execute()) {
    const away = JSON.parse(person.away ?? 'null') as Away;
    if (away.to < today) await endAbsence(services, companyId, person.id, today);
    else if (isAway({ away }, today)) await store.write(companyId, (tx) => rerouteTasksOf(services, tx, person.id));
  }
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
