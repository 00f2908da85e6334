import type { InsertQueryBuilder, InsertResult } from 'kysely';
import type { Tables, Tx } from '../db';
import { orderedId } from '../db/ordered-id';

export interface AuditEvent {
  type: string;
  /** One sentence for the company's admins, with no secrets or form values. */
  summary: string;
  /** Absent for the service provider and for strangers. */
  actorId?: string;
}

/** The insert of an audit entry. Execute it, or pass it to `applyAll`, in the unit that makes the change. */
export function auditEntry(
  tx: Tx,
  now: Date,
  { type, summary, actorId }: AuditEvent,
): InsertQueryBuilder<Tables, 'auditEntries', InsertResult> {
  const id = orderedId(now);
  return tx.insertInto('auditEntries').values({ id, at: now.toISOString(), type, summary, actorId: actorId ?? null });
}
