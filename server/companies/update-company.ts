import { isDeepStrictEqual } from 'node:util';
import { checkCalendar, refuseIfInvalid, type Company, type WorkCalendar } from '@form-approval/core';
import type { Parsed } from '@form-approval/core/api';
import { parseInput } from '../http';
import { publishLostAccess } from '../notifications/changes';
import { changePeople, type Actor } from '../people/change-people';
import type { Services } from '../services';
import { COMPANY_COLUMNS, companyFrom } from '../services/company-row';
import { rescaleCatalog } from '../templates/install-catalog';
import { settingsSchema } from './new-company';

/** The calendar alone, with its days in order and each once. */
function calendarOf({ workdays, workHours, holidays }: WorkCalendar): WorkCalendar {
  return { workdays: [...new Set(workdays)].sort(), workHours, holidays: [...new Set(holidays)].sort() };
}

/** Any call confirms the time zone and the currency, changed or not, unless it is only about the calendar. */
export function updateCompany(
  services: Services,
  actor: Actor,
  input: Parsed<'PATCH /company', 'body'>,
): Promise<Company> {
  const patch = parseInput(settingsSchema, input);
  return changePeople(services, actor, async ({ tx, now, directory, audit }) => {
    const before = companyFrom(await tx.selectFrom('companies').select(COMPANY_COLUMNS).executeTakeFirstOrThrow());
    const { timeZone = before.timeZone, currency = before.currency } = patch;
    const calendar = calendarOf({ ...before, ...input });
    refuseIfInvalid(checkCalendar(calendar), 'The working week needs your attention.');
    const isCalendarOnly = Object.keys(patch).length === 0 && Object.keys(input).length > 0;
    const isNewCalendar = !isDeepStrictEqual(calendar, calendarOf(before));
    const areNewSettings = timeZone !== before.timeZone || currency !== before.currency;
    const settingsConfirmed = before.settingsConfirmed || !isCalendarOnly;

    if (isNewCalendar) {
      const { workdays, workHours, holidays } = calendar;
      await tx
        .updateTable('companies')
        .set({ calendar: JSON.stringify(calendar) })
        .execute();
      const hours = `${workHours.from} to ${workHours.to}`;
      await audit({ type: 'calendar_changed', data: { workdays: workdays.length, hours, holidays: holidays.length } });
    }
    if (areNewSettings || settingsConfirmed !== before.settingsConfirmed) {
      await tx.updateTable('companies').set({ timeZone, currency, settingsConfirmedAt: now.toISOString() }).execute();
      const rescaled = await rescaleCatalog(services, tx, { from: before.currency, to: currency });
      await audit({ type: 'company_changed', data: { timeZone, currency, rescaled } });
    }
    // An app fetches its profile when its stream connects again, so nobody goes on filling in under the old settings.
    if (areNewSettings || isNewCalendar) publishLostAccess(tx, [...directory.people.values()]);
    return { ...before, ...calendar, timeZone, currency, settingsConfirmed };
  });
}
