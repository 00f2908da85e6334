import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { afterThisFile, onPostgres, testLocation } from '../testing/test-location';
import {
  isUniqueViolation,
  openStore,
  prepared,
  type CompanyDb,
  type StoreLocation,
  type Placeholders,
  type Tx,
} from '.';

async function open(location: StoreLocation) {
  const store = await openStore(location);
  afterThisFile(() => store.close());
  return store;
}

const department = (id: string, parentId: string | null = null) => ({
  id,
  name: id,
  parentId,
  headId: null,
  directoryVersion: 1,
});
const add = (tx: Tx, ...ids: string[]) => tx.insertInto('departments').values(ids.map((id) => department(id)));
const names = async (db: CompanyDb) =>
  (await db.selectFrom('departments').select('name').orderBy('name').execute()).map((row) => row.name);

const locations = [await testLocation(), ...(onPostgres ? [] : [{ kind: 'memory' } as const])];

describe.each(locations)('the $kind store', async (location) => {
  const store = await open(location);

  test('keeps selects, joins, subqueries, updates, upserts and deletes inside one company', async () => {
    const [ours, theirs] = [randomUUID(), randomUUID()];
    await store.write(theirs, (tx) => add(tx, 'a', 'b', 'parent').execute());
    await store.write(ours, async (tx) => {
      await tx
        .insertInto('departments')
        .values([department('a', 'parent'), department('b')])
        .execute();
      await tx
        .updateTable('departments')
        .set({ name: 'A' })
        .where(sql<boolean>`id = 'a' or id = 'parent'`)
        .execute();
      await tx.deleteFrom('departments').where('id', '=', 'b').execute();
      await add(tx, 'a')
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ directoryVersion: 2 }))
        .execute();
    });

    const rows = await store
      .read(ours)
      .selectFrom('departments')
      .leftJoin('departments as parent', 'parent.id', 'departments.parentId')
      .select(['departments.name', 'departments.directoryVersion', 'parent.name as parentName'])
      .select((eb) => eb.selectFrom('departments').select(eb.fn.countAll().as('count')).as('count'))
      .execute();
    expect(rows).toEqual([{ name: 'A', directoryVersion: 2, parentName: null, count: 1 }]);
    expect(await names(store.read(theirs))).toEqual(['a', 'b', 'parent']);
  });

  test('copies rows by insert-select, applies several writes at once and sorts by bytes', async () => {
    const company = randomUUID();
    await store.write(company, async (tx) => {
      await add(tx, 'b', 'gone').execute();
      const copy = tx
        .selectFrom('departments')
        .select([sql.lit('Z').as('id'), sql.lit('Z').as('name'), 'directoryVersion']);
      await tx.applyAll([
        add(tx, 'a'),
        tx.deleteFrom('departments').where('id', '=', 'gone'),
        tx
          .insertInto('departments')
          .columns(['id', 'name', 'directoryVersion'])
          .expression(copy.where('id', '=', 'b')),
      ]);
    });
    expect(await names(store.read(company))).toEqual(['Z', 'a', 'b']);
  });

  test('a prepared query serves each company its own rows, and sets only the columns that it is given', async () => {
    const change = prepared(
      (db, { ids, ...columns }: Placeholders<{ ids: string[]; name?: string; parentId?: string }>) =>
        db.updateTable('departments').set(columns).where(db.isAmong('id', ids)).returning(['name', 'parentId']),
    );
    const [ours, theirs] = [randomUUID(), randomUUID()];
    for (const company of [ours, theirs]) await store.write(company, (tx) => add(tx, 'a', 'b', 'c').execute());

    await store.write(ours, (tx) => tx.applyAll([change(tx, { ids: ['a', 'b'], name: '$1 ?' })]));
    await store.write(theirs, (tx) => change(tx, { ids: ['c'], name: 'C' }).execute());
    const moved = await store.write(ours, (tx) => change(tx, { ids: ['c'], name: undefined, parentId: 'a' }).execute());

    expect(moved).toEqual([{ name: 'c', parentId: 'a' }]);
    expect(await names(store.read(ours))).toEqual(['$1 ?', '$1 ?', 'c']);
    expect(await names(store.read(theirs))).toEqual(['C', 'a', 'b']);
  });

  test('a failed unit leaves nothing, runs no hook and spares the units beside it', async () => {
    const company = randomUUID();
    const committed: string[] = [];
    const attempt = (id: string, fails = false) =>
      store.write(company, async (tx) => {
        await add(tx, id).execute();
        tx.afterCommit(() => committed.push(id));
        if (fails) await add(tx, id).execute();
      });
    const results = await Promise.all([attempt('a'), attempt('b', true).catch(isUniqueViolation), attempt('c')]);
    expect(results).toEqual([undefined, true, undefined]);
    expect(committed.sort()).toEqual(['a', 'c']);
    expect(await names(store.read(company))).toEqual(['a', 'c']);
  });

  test('a unit fails with the error of an applied write, and its later reads see the earlier writes', async () => {
    const company = randomUUID();
    for (const readsAfterwards of [true, false]) {
      const failing = store.write(company, async (tx) => {
        await tx.applyAll([add(tx, 'a'), add(tx, 'b')]);
        expect(await names(tx)).toEqual(['a', 'b']);
        await tx.applyAll([add(tx, 'a'), add(tx, 'c')]);
        if (readsAfterwards) await names(tx);
      });
      await expect(failing).rejects.toSatisfy(isUniqueViolation);
    }
    expect(await names(store.read(company))).toEqual([]);
  });

  test('reads never see what has not committed', async () => {
    const company = randomUUID();
    let read;
    const failing = store.write(company, async (tx) => {
      await add(tx, 'a').execute();
      read = names(store.read(company));
      await new Promise((resolve) => setTimeout(resolve, 20));
      throw new Error('changed my mind');
    });
    await expect(failing).rejects.toThrow('changed my mind');
    expect(await read).toEqual([]);
  });

  test.each([true, false])('counts right under contention (exclusive unit, else row lock: %s)', async (exclusive) => {
    const company = randomUUID();
    await store.write(company, (tx) => add(tx, 'a').execute());
    const increment = async (tx: Tx) => {
      const row = await tx
        .selectFrom('departments')
        .selectAll()
        .$if(!exclusive, (query) => query.forUpdate())
        .executeTakeFirstOrThrow();
      await tx
        .updateTable('departments')
        .set({ directoryVersion: row.directoryVersion + 1 })
        .execute();
      return row.directoryVersion;
    };
    const seen = await Promise.all(Array.from({ length: 30 }, () => store.write(company, increment, { exclusive })));
    expect(new Set(seen).size).toBe(30);
  });

  test('refuses a handle kept past its unit', async () => {
    const tx = await store.write(randomUUID(), async (tx) => ({ kept: tx }));
    await expect(add(tx.kept, 'a').execute()).rejects.toThrow('has ended');
  });
});

test('servers that start together migrate once, and a newer database is refused', async () => {
  const location = await testLocation();
  const [store] = await Promise.all([open(location), open(location), open(location)]);
  await store.writeUnscoped((db) => sql`insert into migrations (name) values ('from-the-future')`.execute(db));
  await expect(openStore(location)).rejects.toThrow('newer version');
});

test('a snapshot stands still while writes go on', async () => {
  const store = await open(await testLocation());
  await store.snapshot(async (db) => {
    const rows = () => db.selectFrom('departments').selectAll().execute();
    await rows();
    await store.write('company', (tx) => add(tx, 'a').execute());
    expect(await rows()).toEqual([]);
  });
});

if (onPostgres)
  test('reads and broadcasts recover after every connection is cut', async () => {
    const location = await testLocation();
    const [first, second] = [await open(location), await open(location)];
    const heard: string[] = [];
    await second.broadcast.subscribe({ onMessage: (message) => heard.push(message), onGap: () => heard.push('gap') });
    await first.writeUnscoped((db) =>
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`.execute(
        db,
      ),
    );
    await vi.waitFor(() => expect(heard).toEqual(['gap']), 10_000);
    expect(await names(second.read('company'))).toEqual([]);
    first.broadcast.publish('one');
    first.broadcast.publish('two');
    await vi.waitFor(() => expect(heard).toEqual(['gap', 'one', 'two']), 10_000);
  });
