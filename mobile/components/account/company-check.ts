import { NOT_REGISTERED } from '@form-approval/core';

import { api } from '@/lib/api';
import { ApiError } from '@/lib/api/api-error';
import { useSession } from '@/stores/session';

/** Resolves only for an active customer. A failed call rejects with its own error, never as "not registered". */
export async function requireActiveCompany(code: string): Promise<void> {
  const { active } = await api('POST /company/check', { body: { code } });
  if (!active) throw new ApiError({ error: 'not_found', message: NOT_REGISTERED });
}

/** Opens Sign-in and Register on this device, or with no code closes them again. */
export function setCompany(companyCode: string | undefined): void {
  useSession.setState({ companyCode, suspendedCode: undefined, ended: undefined });
}
