import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CompanyDb } from '../../db';
import type { RecordRow } from '../../db/tables/forms';
import { recordIdAt } from '../positions';

const LARGE_ROWS_PER_QUERY = 10;

/** Some columns of the records at these positions, in their order. */
export async function rowsAt<Column extends keyof RecordRow>(
  db: CompanyDb,
  positions: string[],
  columns: readonly (Column | 'id')[],
): Promise<Pick<RecordRow, Column | 'id'>[]> {
  const ids = positions.map(recordIdAt);
  if (ids.length === 0) return [];
  const query = db.selectFrom('records').select(columns).where(db.isAmong('id', ids));
  const rows = await query.$castTo<Pick<RecordRow, Column | 'id'>>().execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** The same for columns that may each hold megabytes. Other calls get their turn between the rows. */
export async function* largeRowsAt<Column extends keyof RecordRow>(
  db: CompanyDb,
  positions: string[],
  columns: readonly (Column | 'id')[],
): AsyncGenerator<Pick<RecordRow, Column | 'id'>> {
  for (let start = 0; start < positions.length; start += LARGE_ROWS_PER_QUERY) {
    const rows = await rowsAt(db, positions.slice(start, start + LARGE_ROWS_PER_QUERY), columns);
    for (const [index, row] of rows.entries()) {
      if (start + index > 0) await nextTurn();
      yield row;
    }
  }
}

/** `positions` holds more than `limit` when there is a next page. */
export function nextCursorOf(positions: string[], limit: number): string | null {
  return positions.length > limit ? (positions[limit - 1] ?? null) : null;
}
