import type { Company } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import { parseInput } from '../http';
import { publishLostAccess } from '../notifications/changes';
import { changePeople, type Actor } from '../people/change-people';
import type { Services } from '../services';
import { COMPANY_COLUMNS, companyFrom } from '../services/company-row';
import { rescaleCatalog } from '../templates/install-catalog';
import { settingsSchema } from './new-company';

/** Saving the settings also confirms them, whether or not any has changed. */
export function updateCompany(
  services: Services,
  actor: Actor,
  input: Parsed<'PATCH /company', 'body'>,
): Promise<Company> {
  const patch = parseInput(settingsSchema, input);
  return changePeople(services, actor, async ({ tx, now, directory, audit }) => {
    const before = companyFrom(await tx.selectFrom('companies').select(COMPANY_COLUMNS).executeTakeFirstOrThrow());
    const { timeZone = before.timeZone, currency = before.currency } = patch;
    if (before.settingsConfirmed && timeZone === before.timeZone && currency === before.currency) return before;

    await tx.updateTable('companies').set({ timeZone, currency, settingsConfirmedAt: now.toISOString() }).execute();
    const rescaled = await rescaleCatalog(services, tx, { from: before.currency, to: currency });
    await audit({ type: 'company_changed', data: { timeZone, currency, rescaled } });
    // An app fetches its profile when its stream connects again, so nobody goes on typing under the old currency.
    if (currency !== before.currency) publishLostAccess(tx, [...directory.people.values()]);
    return { ...before, timeZone, currency, settingsConfirmed: true };
  });
}
