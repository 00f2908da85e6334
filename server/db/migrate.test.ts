import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openStore, type StoreLocation } from '.';
import { testLocation } from '../testing/test-location';
import { accounts } from './migrations/accounts';
import type { Migration } from './schema';

const notes: Migration = async (schema) => {
  // Each connection to PostgreSQL prepares a statement on the companies' table.
  await accounts(schema);
  await schema.table('notes', { id: 'integer', text: 'text' }, { key: ['id'] });
};
const ROWS = 700;

async function oldDatabase() {
  const location = await testLocation();
  const store = await openStore(location, { migrations: { notes } });
  const rows = Array.from({ length: ROWS }, (_, id) => sql`(${`company ${id % 2}`}, ${id >> 1}, ${'x'.repeat(id)})`);
  await store.writeUnscoped(async (db) => {
    await sql`insert into notes values ${sql.join(rows)}`.execute(db);
    await sql`alter table migrations drop column progress`.execute(db);
  });
  await store.close();
  return location;
}

const measureNotes =
  (onBatch: (size: number) => void = () => {}): Migration =>
  async (schema) => {
    await schema.addColumn('notes', 'length', 'integer', -1);
    await schema.table('copies', { id: 'integer', text: 'text' }, { key: ['id'] });
    await schema.backfill<{ id: number; text: string }>('notes', { key: ['id'], read: ['text'] }, async (rows, db) => {
      await db.updateAll(
        'notes',
        ['id'],
        rows.map(({ id, text }) => ({ id, length: text.length })),
      );
      await db.insertAll(
        'copies',
        rows.map(({ id, text }) => ({ id, text })),
      );
      onBatch(rows.length);
    });
    await schema.dropColumn('notes', 'text');
  };

async function upgrade(location: StoreLocation, measure: Migration) {
  const lines: string[] = [];
  const store = await openStore(location, { migrations: { notes, measure }, report: (line) => lines.push(line) });
  const { rows } = await sql`
    select notes.* from notes join copies using ("companyId", id)
    where notes.length = length(copies.text) order by notes.length`.execute(store.unscoped);
  await store.close();
  expect(rows).toHaveLength(ROWS);
  expect(rows[5]).toEqual({ companyId: 'company 1', id: 2, length: 5 });
  return lines;
}

test('an upgrade that is cut short goes on where it was, and the old version refuses the database meanwhile', async () => {
  const location = await oldDatabase();
  let seen = 0;
  const failing = measureNotes((size) => {
    if ((seen += size) > 500) throw new Error('power cut');
  });
  await expect(upgrade(location, failing)).rejects.toThrow('power cut');
  await expect(openStore(location, { migrations: { notes } })).rejects.toThrow('newer version');

  seen = 0;
  const lines = await upgrade(
    location,
    measureNotes((size) => (seen += size)),
  );
  expect(seen).toBe(ROWS - 500);
  expect(lines[0]).toBe('Upgrading the database, part 1 of 1 (measure)');
  expect(await upgrade(location, measureNotes())).toEqual([]);
});

test('processes that start together upgrade once', async () => {
  const location = await oldDatabase();
  let seen = 0;
  const counting = measureNotes((size) => (seen += size));
  await Promise.all([1, 2, 3].map(() => upgrade(location, counting)));
  expect(seen).toBe(ROWS);
});

test('an upgrade is refused while an older server is up, and changes nothing', async () => {
  const location = await oldDatabase();
  const old = await openStore(location, { migrations: { notes } });
  await old.broadcast.subscribe({ onMessage() {} });
  await expect(upgrade(location, measureNotes())).rejects.toThrow('Stop every server first');
  expect((await sql`select * from migrations`.execute(old.unscoped)).rows).toEqual([{ name: 'notes' }]);
  await old.close();
  await upgrade(location, measureNotes());
});
