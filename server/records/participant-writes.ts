import { actorIdOf, DECISIONS, type RecordEvent } from '@form-approval/core';
import type { Compilable } from 'kysely';
import { prepared, type Placeholders, type Tx } from '../db';
import type { ParticipantRow } from '../db/tables/forms';
import type { StoredRecord } from './stored-record';

const insertParticipant = prepared((db, row: Placeholders<ParticipantRow>) =>
  db
    .insertInto('participants')
    .values(row)
    .onConflict((conflict) => conflict.doNothing()),
);

/** Someone has handled a form once they have decided on it, passed it on or added an approver. */
function isHandling(event: RecordEvent): boolean {
  if (event.type === 'approver_added') return true;
  return event.type === 'reassigned' ? event.reason === 'passed' : DECISIONS.some((type) => type === event.type);
}

/** Puts the record into the Handled lists that these events call for. */
export function participantWrites(
  tx: Tx,
  { position, flow: { applicantId } }: StoredRecord,
  events: RecordEvent[],
): Compilable[] {
  return events
    .filter(isHandling)
    .flatMap((event) => actorIdOf(event) ?? [])
    .map((userId) => insertParticipant(tx, { userId, part: 'handled', position, applicantId }));
}
