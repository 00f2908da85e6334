import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openStore, StoreUnavailableError, type CompanyDb, type Tx } from '.';
import { gate } from '../testing/gate';
import { afterThisFile, onPostgres, testLocation } from '../testing/test-location';
import { DEADLINES } from './deadlines';

async function open() {
  const store = await openStore(await testLocation());
  afterThisFile(() => store.close());
  return store;
}

const start = (tx: Tx) => tx.insertInto('serialCounters').values({ series: 'a', count: 1 });
const double = (tx: Tx) => tx.updateTable('serialCounters').set({ count: sql`count * 2` });
const counts = (db: CompanyDb) => db.selectFrom('serialCounters').select('count').execute();

test('writes that are applied at the very start of a unit run in order, and roll back with it', async () => {
  const store = await open();
  const failing = store.write('company', async (tx) => {
    await tx.applyAll([start(tx)]);
    throw new Error('changed my mind');
  });
  await expect(failing).rejects.toThrow('changed my mind');

  const seen = await store.write('company', async (tx) => {
    await tx.applyAll([start(tx), double(tx), double(tx)]);
    return counts(tx);
  });
  expect(seen).toEqual([{ count: 4 }]);
});

if (onPostgres)
  test('a unit that gets no lock reads and writes nothing, and fails with that cause', async () => {
    const { lock } = DEADLINES;
    onTestFinished(() => void (DEADLINES.lock = lock));
    DEADLINES.lock = 50;
    const store = await open();
    const [locked, released] = [gate(), gate()];
    const holding = store.write('company', () => (locked.open(), released.opened), { exclusive: true });
    await locked.opened;

    await expect(store.write('company', counts)).rejects.toThrow(StoreUnavailableError);
    await expect(store.write('company', (tx) => tx.applyAll([start(tx)]))).rejects.toThrow(StoreUnavailableError);
    released.open();
    await holding;
    expect(await counts(store.read('company'))).toEqual([]);
  });
