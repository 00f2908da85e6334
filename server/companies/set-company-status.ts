import type { Company } from '@form-approval/core';
import { changePeople } from '../people/change-people';
import type { Services } from '../services';
import { requireCompany } from './find-company';

/** Only the status changes, so a reactivated company finds everything as it was. */
export async function setCompanyStatus(services: Services, code: string, status: Company['status']): Promise<Company> {
  const company = await requireCompany(services, code);
  if (company.status === status) return company;
  await changePeople(services, { company }, async ({ tx, audit }) => {
    await tx.updateTable('companies').set({ status }).execute();
    await audit({ type: status === 'active' ? 'company_reactivated' : 'company_suspended' });
  });
  return { ...company, status };
}
