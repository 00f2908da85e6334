import type { RecordStatus } from '@form-approval/core';
import { sql } from 'kysely';
import type { Tx } from '../db';
import { END, STUCK } from './positions';

/** Some records whose tasks may have to move. Jobs store this, so a later version must still understand it. */
export type Selection =
  { kind: 'held'; holderIds: string[] } | { kind: 'stuck' } | { kind: 'confidential'; status: RecordStatus };

/** The next few positions in a selection, in order. Each ends in a record's id, and serves as the cursor. */
export async function positionsIn(tx: Tx, selection: Selection, after: string, count: number): Promise<string[]> {
  switch (selection.kind) {
    case 'held': {
      const tasks = tx.selectFrom('tasks').select('recordId').where(tx.isAmong('approverId', selection.holderIds));
      const rows = await tasks.distinct().where('recordId', '>', after).orderBy('recordId').limit(count).execute();
      return rows.map(({ recordId }) => recordId);
    }
    case 'stuck': {
      const stuck = tx
        .selectFrom('records')
        .select('waitingPosition')
        .where('waitingPosition', '<', STUCK + END);
      const rows = await stuck.where('waitingPosition', '>', after).orderBy('waitingPosition').limit(count).execute();
      return rows.flatMap(({ waitingPosition }) => waitingPosition ?? []);
    }
    case 'confidential': {
      // The first two conditions are written as the partial index has them.
      const confidential = tx
        .selectFrom('records')
        .select('position')
        .where('browsable', '=', sql.lit(0))
        .where('serialNo', 'is not', null)
        .where('status', '=', selection.status);
      const rows = await confidential.where('position', '>', after).orderBy('position').limit(count).execute();
      return rows.map(({ position }) => position);
    }
  }
}
