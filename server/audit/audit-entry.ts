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

type AuditInsert = InsertQueryBuilder<Tables, 'auditEntries', InsertResult>;

/** The insert of an audit entry. Execute it, or pass it to `applyAll`, in the unit that makes the change. */
export function auditEntry(tx: Tx, now: Date, event: AuditEvent): AuditInsert {
  return auditEntries(tx, now, [event]);
}

export function auditEntries(tx: Tx, now: Date, events: AuditEvent[]): AuditInsert {
  const at = now.toISOString();
  return tx
    .insertInto('auditEntries')
    .values(events.map(({ type, summary, actorId = null }) => ({ id: orderedId(now), at, type, summary, actorId })));
}
