import { normalizeEmail, Refusal } from '@form-approval/core';
import type { Parsed, SignedIn } from '@form-approval/core/api';
import { auditEntry } from '../audit/audit-entry';
import { requireActiveCompany } from '../companies/find-company';
import type { Services } from '../services';
import { startSession } from '../sessions/sessions';
import { withRightPassword } from './check-password';
import { describeSession } from './profile';

export async function signIn(services: Services, input: Parsed<'POST /auth/login', 'body'>): Promise<SignedIn> {
  const company = await requireActiveCompany(services, input.companyCode);
  const email = normalizeEmail(input.email);
  const credentials = { companyId: company.id, email, password: input.password };

  const outcome = await withRightPassword(services, credentials, async (tx, account, now) => {
    if (account.status === 'deactivated') {
      await auditEntry(tx, now, {
        type: 'sign_in_failed',
        data: { email, isKnown: true, isDeactivated: true },
      }).execute();
      return new Refusal('account_locked', 'This account is locked. Contact your administrator.');
    }
    await auditEntry(tx, now, { type: 'signed_in', data: { email }, actorId: account.id }).execute();
    return startSession(tx, account.id, now);
  });
  if (typeof outcome !== 'string')
    throw outcome ?? new Refusal('invalid_credentials', 'The e-mail address or the password is wrong.');
  return describeSession(services, outcome);
}
