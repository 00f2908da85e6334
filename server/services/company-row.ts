import type { Company } from '@form-approval/core';
import type { CompanyRow } from '../db/tables/accounts';

export const COMPANY_COLUMNS = [
  'companies.companyId',
  'code',
  'name',
  'status',
  'timeZone',
  'currency',
  'settingsConfirmedAt',
  'directoryVersion',
] as const;

export type CompanyColumns = Omit<CompanyRow, 'codeKey' | 'createdAt'> & { companyId: string };

export function companyFrom(row: CompanyColumns): Company {
  const { companyId, code, name, status, timeZone, currency, settingsConfirmedAt } = row;
  return { id: companyId, code, name, status, timeZone, currency, settingsConfirmed: settingsConfirmedAt !== null };
}
