import type { Company } from '@form-approval/core';
import type { Services } from '../services';
import { COMPANY_COLUMNS, companyFrom } from '../services/company-row';

export interface ListedCompany extends Company {
  /** Those not deactivated. */
  people: number;
  /** Those ever submitted. */
  forms: number;
}

export async function listCompanies({ store }: Services): Promise<ListedCompany[]> {
  const rows = await store.unscoped
    .selectFrom('companies')
    .select(COMPANY_COLUMNS)
    .select((eb) => [
      eb
        .selectFrom('users')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('users.companyId', '=', 'companies.companyId')
        .where('users.status', '!=', 'deactivated')
        .as('people'),
      eb
        .selectFrom('records')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('records.companyId', '=', 'companies.companyId')
        .where('records.status', '!=', 'draft')
        .as('forms'),
    ])
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...companyFrom(row), people: row.people ?? 0, forms: row.forms ?? 0 }));
}
