import { sql } from 'kysely';
import pg from 'pg';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { openStore, StoreUnavailableError, type StoreLocation } from '.';
import { startFaultyLink } from '../testing/faulty-link';
import { gate } from '../testing/gate';
import { afterThisFile, onPostgres, testLocation } from '../testing/test-location';
import { DEADLINES } from './deadlines';
import { connectionConfig } from './postgres/postgres-config';

const usualDeadlines = { ...DEADLINES };
const shorten = (deadlines: Partial<typeof DEADLINES>) => Object.assign(DEADLINES, deadlines);
afterEach(() => void shorten(usualDeadlines));

async function open(location?: StoreLocation) {
  const store = await openStore(location ?? (await testLocation()));
  afterThisFile(() => store.close());
  return store;
}

test('a write that gets no turn is refused, and never runs', async () => {
  shorten({ turn: 200 });
  const store = await open();
  const stuck = gate();
  let started = 0;
  const writes = Array.from({ length: 20 }, () => store.write('busy', () => (started++, stuck.opened)));
  const outcomes = Promise.allSettled(writes);
  await expect(writes[19]).rejects.toThrow(StoreUnavailableError);
  stuck.open();
  expect((await outcomes).filter(({ status }) => status === 'fulfilled')).toHaveLength(started);
});

if (!onPostgres)
  test('a company’s write is answered before another company’s long queue has run', async () => {
    const store = await open();
    let done = 0;
    const slowWrite = async () => {
      for (const end = performance.now() + 2; performance.now() < end;);
      done += 1;
    };
    const flood = Array.from({ length: 100 }, () => store.write('busy', slowWrite));
    await store.write('bystander', async () => {});
    expect(done).toBeLessThan(10);
    await Promise.all(flood);
  });

if (onPostgres)
  describe('PostgreSQL', () => {
    async function linked(options?: { dropsNotifications: boolean }) {
      const location = (await testLocation()) as { kind: 'postgres'; url: string };
      const link = await startFaultyLink(location.url, options);
      afterThisFile(() => link.close());
      return { link, direct: await open(location), behindLink: await open({ kind: 'postgres', url: link.url }) };
    }

    test('companies whose writes are stuck can still read, and leave connections for the others', async () => {
      const store = await open();
      const stuck = gate();
      const writes = ['a', 'b', 'c'].flatMap((company) =>
        Array.from({ length: 20 }, () => store.write(company, () => stuck.opened)),
      );
      expect(await store.write('bystander', (tx) => tx.selectFrom('users').selectAll().execute())).toEqual([]);
      expect(await store.read('a').selectFrom('users').selectAll().execute()).toEqual([]);
      stuck.open();
      await Promise.all(writes);
    });

    test('a frozen server’s lock is not waited on for long, and is then taken from it', async () => {
      const location = await testLocation();
      shorten({ idleTransaction: 2000 });
      const frozen = await open(location);
      shorten({ ...usualDeadlines, lock: 50 });
      const other = await open(location);
      const [locked, thawed] = [gate(), gate()];
      const write = () => other.write('company', async () => 'written');
      await write();
      const interrupted = frozen.write('company', () => (locked.open(), thawed.opened), { exclusive: true });
      await locked.opened;

      await expect(write()).rejects.toThrow(StoreUnavailableError);
      expect(await vi.waitFor(write, 30_000)).toBe('written');
      thawed.open();
      await expect(interrupted).rejects.toThrow(StoreUnavailableError);
      expect(await frozen.write('company', async () => 'written')).toBe('written');
    });

    test('a statement that runs too long is cancelled', async () => {
      shorten({ statement: 100 });
      const { unscoped } = await open();
      await expect(sql`select pg_sleep(50)`.execute(unscoped)).rejects.toThrow(StoreUnavailableError);
    });

    test('silent connections are replaced, and both sides learn that they have missed messages', async () => {
      const { link, direct, behindLink } = await linked();
      shorten({ silence: 1500 });
      const heard = { direct: [] as string[], behindLink: [] as string[] };
      for (const [store, words] of [
        [direct, heard.direct],
        [behindLink, heard.behindLink],
      ] as const) {
        await store.broadcast.subscribe({ onMessage: (word) => words.push(word), onGap: () => words.push('gap') });
      }
      const read = () => behindLink.read('company').selectFrom('users').selectAll().execute();
      await Promise.all([read(), read(), read(), read()]);

      link.silence();
      behindLink.broadcast.publish('lost');
      expect(await Promise.all([read(), behindLink.write('company', async () => 'written')])).toEqual([[], 'written']);
      for (const words of Object.values(heard)) await vi.waitFor(() => expect(words).toContain('gap'), 30_000);
      direct.broadcast.publish('again');
      await vi.waitFor(() => expect(heard.behindLink).toContain('again'), 30_000);
    });

    test('a server refuses a pooler that drops LISTEN', async () => {
      const { direct, behindLink } = await linked({ dropsNotifications: true });
      await direct.startServing();
      shorten({ silence: 500 });
      await expect(behindLink.startServing()).rejects.toThrow('session mode');
    });
  });

// A client that is never connected shows what the driver would do.
test.each([
  ['postgres://forms@db.invalid/forms', true],
  ['postgres://forms@192.0.2.1/forms?application_name=forms', true],
  ['postgres://forms@localhost/forms?host=db.invalid', true],
  ['postgres://forms@db.invalid/forms?sslmode=', true],
  ['postgres://forms@db.invalid/forms?sslmode=disable', false],
  ['postgres://forms@db.invalid/forms?sslmode=no-verify', { rejectUnauthorized: false }],
  ['postgres://forms@localhost/forms', false],
  ['postgres://forms@127.0.0.1/forms', false],
  ['postgres://forms@[::1]/forms', false],
  ['postgres://forms@/forms?host=/run/postgresql', false],
])('the TLS setting for %s is %j', (url, ssl) => {
  expect(new pg.Client(connectionConfig(url)).ssl).toEqual(ssl);
});
