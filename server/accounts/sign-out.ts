import { auditEntry, type AuditEvent } from '../audit/audit-entry';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { deleteSessions } from '../sessions/sessions';

export async function signOut({ store }: Services, { user, tokenHash }: Caller): Promise<void> {
  await store.write(user.companyId, (tx) => deleteSessions(tx, user.id).where('tokenHash', '=', tokenHash).execute());
}

/** A token's hash can end its session and do nothing else. An unknown one gets the same answer. */
export async function endSessionByHash({ store }: Services, tokenSha256: string): Promise<void> {
  const tokenHash = Buffer.from(tokenSha256, 'hex').toString('base64url');
  await store.writeUnscoped((db) => db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute());
}

export function signOutOthers({ store, clock }: Services, { user, tokenHash }: Caller): Promise<void> {
  const event: AuditEvent = { type: 'signed_out_elsewhere', data: { email: user.email }, actorId: user.id };
  return store.write(user.companyId, (tx) =>
    tx.applyAll([deleteSessions(tx, user.id).where('tokenHash', '!=', tokenHash), auditEntry(tx, clock(), event)]),
  );
}
