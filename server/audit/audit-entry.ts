import { randomBytes } from 'node:crypto';
import type { InsertQueryBuilder, InsertResult } from 'kysely';
import type { Tables, Tx } from '../db';

export interface AuditEvent {
  type: string;
  /** One sentence for the company's admins, with no secrets or form values. */
  summary: string;
  /** Absent for the service provider and for strangers. */
  actorId?: string;
}

const PROCESS_TAG = randomBytes(6).toString('hex');
let sequence = 0;

/** The insert of an audit entry. Execute it, or pass it to `applyAll`, in the unit that makes the change. */
export function auditEntry(
  tx: Tx,
  now: Date,
  { type, summary, actorId }: AuditEvent,
): InsertQueryBuilder<Tables, 'auditEntries', InsertResult> {
  const id = [now.getTime(), sequence++].map((part) => part.toString(36).padStart(9, '0')).join('') + PROCESS_TAG;
  return tx.insertInto('auditEntries').values({ id, at: now.toISOString(), type, summary, actorId: actorId ?? null });
}
