import { normalizeCode, NOT_REGISTERED, Refusal, type Company } from '@form-approval/core';
import type { Services } from '../services';
import { COMPANY_COLUMNS, companyFrom } from '../services/company-row';

export async function findCompany({ store }: Services, typedCode: string): Promise<Company | undefined> {
  const row = await store.unscoped
    .selectFrom('companies')
    .select(COMPANY_COLUMNS)
    .where('codeKey', '=', normalizeCode(typedCode))
    .executeTakeFirst();
  return row && companyFrom(row);
}

/** For the service provider. */
export async function requireCompany(services: Services, typedCode: string): Promise<Company> {
  const company = await findCompany(services, typedCode);
  if (!company) throw new Refusal('not_found', `No company has the code ${typedCode}.`);
  return company;
}

/** For the public, who cannot tell an unknown company from a suspended one. */
export async function requireActiveCompany(services: Services, typedCode: string): Promise<Company> {
  const company = await findCompany(services, typedCode);
  if (company?.status !== 'active') throw new Refusal('company_suspended', NOT_REGISTERED);
  return company;
}
