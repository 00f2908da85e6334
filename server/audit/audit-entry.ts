import type { InsertQueryBuilder, InsertResult } from 'kysely';
import type { Tables, Tx } from '../db';
import { orderedId } from '../db/ordered-id';
import type { AuditedPerson, AuditFact } from './wording';

export type AuditEvent = AuditFact & {
  /** Absent for the service provider and for strangers. */
  actorId?: string;
};

type AuditInsert = InsertQueryBuilder<Tables, 'auditEntries', InsertResult>;

/** The insert of an audit entry. Execute it, or pass it to `applyAll`, in the unit that makes the change. */
export function auditEntry(tx: Tx, now: Date, event: AuditEvent): AuditInsert {
  return auditEntries(tx, now, [event]);
}

export function auditEntries(tx: Tx, now: Date, events: AuditEvent[]): AuditInsert {
  const at = now.toISOString();
  const rows = events.map(({ type, data = {}, actorId = null }) => ({
    id: orderedId(now),
    at,
    type,
    data: JSON.stringify(data),
    summary: '',
    actorId,
  }));
  return tx.insertInto('auditEntries').values(rows);
}

/** The part of a person that an entry keeps. */
export function audited({ id, name, email }: AuditedPerson): AuditedPerson {
  return { id, name, email };
}
