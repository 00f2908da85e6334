import { DEFAULT_CALENDAR, type Company, type WorkCalendar } from '@form-approval/core';
import type { CompanyRow } from '../db/tables/accounts';

export const COMPANY_COLUMNS = [
  'companies.companyId',
  'code',
  'name',
  'status',
  'timeZone',
  'currency',
  'settingsConfirmedAt',
  'calendar',
  'directoryVersion',
] as const;

export type CompanyColumns = Omit<CompanyRow, 'codeKey' | 'createdAt'> & { companyId: string };

export function companyFrom(row: CompanyColumns): Company {
  const { companyId, code, name, status, timeZone, currency, settingsConfirmedAt } = row;
  const { workdays, workHours, holidays } = row.calendar
    ? (JSON.parse(row.calendar) as WorkCalendar)
    : DEFAULT_CALENDAR;
  const settingsConfirmed = settingsConfirmedAt !== null;
  return { id: companyId, code, name, status, timeZone, currency, settingsConfirmed, workdays, workHours, holidays };
}
