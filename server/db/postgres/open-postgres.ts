import pg from 'pg';
import { StoreSetupError, type Engine } from '../engine';
import { migrate, waitForTurnToMigrate, type MigrateOptions } from '../migrate';
import { CHANNEL } from './postgres-broadcast';
import { connectionConfig, isTlsImplied, LOCK_SPACE } from './postgres-config';
import { PostgresEngine } from './postgres-engine';
import { ignore, rethrowAsOutage, rethrowClassified } from './postgres-errors';

export async function openPostgres(url: string, options: MigrateOptions): Promise<Engine> {
  const client = new pg.Client(connectionConfig(url)).on('error', ignore);
  await client.connect().catch(isTlsImplied(url) ? rethrowWithTlsAdvice : rethrowAsOutage);
  try {
    await migrateOver(client, options);
  } finally {
    // A pooler may keep the session, and with it the lock.
    await client.query('rollback; select pg_advisory_unlock_all()').catch(ignore);
    await client.end();
  }
  return new PostgresEngine(url);
}

function rethrowWithTlsAdvice(cause: unknown): never {
  throw new StoreSetupError(
    'Cannot connect to the database. It is on another machine, so sslmode=verify-full applies unless ' +
      '--database-url gives another sslmode',
    { cause },
  );
}

async function migrateOver(client: pg.Client, options: MigrateOptions): Promise<void> {
  const rowsOf = async <Row extends object>(text: string, values: readonly unknown[] = []): Promise<Row[]> =>
    (await client.query<Row>(text, [...values]).catch(rethrowClassified)).rows;

  // Every version's server keeps one connection whose latest statement is its LISTEN.
  async function findOtherUsers(): Promise<string | undefined> {
    const servers = await rowsOf<{ address: string }>(`
      select distinct coalesce(host(client_addr), 'localhost') as address from pg_stat_activity
      where datname = current_database() and query like 'listen ${CHANNEL};%'`);
    return servers.map(({ address }) => `a server at ${address}`).join(' and ') || undefined;
  }

  const tryLock = `select where pg_try_advisory_lock(${LOCK_SPACE.database}, 0)`;
  await waitForTurnToMigrate(async () => (await rowsOf(tryLock))[0], options);
  await migrate(
    { flavor: 'postgres', run: async (query) => ({ rows: await rowsOf(query.sql, query.parameters) }), findOtherUsers },
    options,
  );
}
