import { serialNumber } from '@form-approval/core';
import { sql } from 'kysely';
import { prepared, type Placeholders, type Tx } from '../db';

const countOne = prepared((db, { series }: Placeholders<{ series: string }>) =>
  db
    .insertInto('serialCounters')
    .values({ series, count: 1 })
    .onConflict((conflict) => conflict.column('series').doUpdateSet({ count: sql`"serialCounters".count + 1` }))
    .returning('count'),
);

/** Locks the series until the unit ends, so a rollback leaves no gap. */
export async function nextSerialNumber(tx: Tx, series: string): Promise<string> {
  const [counter] = await countOne(tx, { series }).execute();
  if (!counter) throw new Error(`The counter of ${series} gave no number`);
  return serialNumber(series, counter.count);
}
