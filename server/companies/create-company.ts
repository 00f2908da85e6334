import { randomUUID } from 'node:crypto';
import {
  ADMIN_ROLE,
  DEFAULT_CALENDAR,
  invalidField,
  JOB_ROLES,
  normalizeCode,
  type Company,
  type User,
} from '@form-approval/core';
import { isUniqueViolation } from '../db';
import { parseInput } from '../http';
import { newUser } from '../people/add-user';
import { changePeople } from '../people/change-people';
import { issueInvitation } from '../people/invitations';
import type { Services } from '../services';
import { randomCode } from '../sessions/secrets';
import { installCatalog } from '../templates/install-catalog';
import { nameFromAddress, newCompanySchema, type NewCompany } from './new-company';

export interface CreatedCompany {
  company: Company;
  admin: User;
  invitationCode: string;
}

/** A company that works at once: its first admin heads the root department and stands in for every job role. */
export async function createCompany(services: Services, input: NewCompany): Promise<CreatedCompany> {
  const { adminEmail, adminName, code = randomCode(2), ...details } = parseInput(newCompanySchema, input);
  const company: Company = {
    id: randomUUID(),
    code,
    status: 'active',
    settingsConfirmed: false,
    ...DEFAULT_CALENDAR,
    ...details,
  };

  try {
    return await changePeople(services, { company }, async ({ tx, now, directory, save, audit }) => {
      await tx
        .insertInto('companies')
        .values({
          ...details,
          code,
          codeKey: normalizeCode(code),
          status: 'active',
          directoryVersion: 0,
          createdAt: now.toISOString(),
        })
        .execute();
      const root = { id: randomUUID(), companyId: company.id, name: company.name };
      const profile = {
        email: adminEmail,
        name: adminName ?? nameFromAddress(adminEmail),
        roles: [ADMIN_ROLE, ...JOB_ROLES],
      };
      const admin = { ...newUser(directory.withChanges([], [root]), profile, now), standsIn: [...JOB_ROLES] };
      await save({ people: [admin], departments: [{ ...root, headId: admin.id }] });
      await installCatalog(tx, company.currency, now);
      await audit({ type: 'company_created', data: { name: company.name, adminEmail } });
      return { company, admin, invitationCode: (await issueInvitation(tx, admin, now)).invitationCode };
    });
  } catch (error) {
    throw isUniqueViolation(error) ? invalidField('code', `Another company has the code ${code}.`) : error;
  }
}
