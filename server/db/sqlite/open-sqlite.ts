import { StoreUnavailableError, type Engine } from '../engine';
import { isBusy, tryLockFile } from './file-lock';
import { migrate, waitForTurnToMigrate, type MigrateOptions } from '../migrate';
import type { MigrationConnection } from '../migration-log';
import { SqliteConnection } from './sqlite-connection';
import { IN_MEMORY, SqliteEngine } from './sqlite-engine';

/** Long enough for a command, or a server that is stopping, to close the database. */
const IN_USE_PATIENCE_MS = 1000;

export async function openSqlite(file: string, options: MigrateOptions): Promise<Engine> {
  // The lock comes first, so that a process which only waits for its turn does not count as using the database.
  const unlock = await waitForTurnToMigrate(() => tryLockFile(`${file}-migrate.lock`), options);
  try {
    const connection = new SqliteConnection(file);
    // Building an index sorts the whole table, which may not fit in memory.
    connection.command('pragma temp_store = FILE');
    // A power cut may then undo the latest batches, but each with its place, so they are done again.
    connection.command('pragma synchronous = NORMAL');
    await migrate(forMigrating(connection), options).finally(() => connection.close());
    return new SqliteEngine(file);
  } finally {
    unlock();
  }
}

export async function openSqliteInMemory(options: MigrateOptions): Promise<Engine> {
  const connection = new SqliteConnection(IN_MEMORY);
  await migrate(forMigrating(connection), options);
  return new SqliteEngine(IN_MEMORY, connection);
}

function forMigrating(connection: SqliteConnection): MigrationConnection {
  return {
    flavor: 'sqlite',
    run: (query) => connection.run(query),
    findOtherUsers: () => Promise.resolve(takeSoleUse(connection) ? undefined : 'another process'),
  };
}

/** Every open connection holds a shared lock on a WAL database, even while idle, and so prevents this. */
function takeSoleUse(connection: SqliteConnection): boolean {
  connection.command(`pragma busy_timeout = ${IN_USE_PATIENCE_MS}`);
  connection.command('pragma locking_mode = EXCLUSIVE');
  try {
    connection.command('begin immediate');
    connection.command('commit');
    return true;
  } catch (error) {
    if (error instanceof StoreUnavailableError && isBusy(error.cause)) return false;
    throw error;
  }
}
