import { actorIdOf, DECISIONS, type FlowContext, type RecordEvent } from '@form-approval/core';
import type { Compilable } from 'kysely';
import { prepared, type Placeholders, type Tx } from '../db';
import type { ParticipantRow } from '../db/tables/forms';
import { laterPosition } from './positions';
import type { StoredRecord } from './stored-record';

const insertParticipant = prepared((db, row: Placeholders<ParticipantRow>) =>
  db
    .insertInto('participants')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'part', 'position']).doUpdateSet({ partPosition: row.partPosition }),
    ),
);

/** Someone has handled a form once they have decided on it, passed it on or added an approver. */
function isHandling(event: RecordEvent): boolean {
  if (event.type === 'approver_added') return true;
  return event.type === 'reassigned' ? event.reason === 'passed' : DECISIONS.some((type) => type === event.type);
}

/** Puts the record at the top of the Handled lists that these events call for. */
export function participantWrites(
  tx: Tx,
  { position, flow: { applicantId } }: StoredRecord,
  events: RecordEvent[],
  context: FlowContext,
): Compilable[] {
  const partPosition = laterPosition(position, context);
  return events
    .filter(isHandling)
    .flatMap((event) => actorIdOf(event) ?? [])
    .map((userId) => insertParticipant(tx, { userId, part: 'handled', position, partPosition, applicantId }));
}
