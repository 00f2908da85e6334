import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

/** The first half of each advisory lock's key. */
export const LOCK_SPACE = { database: 1, company: 2 };

// Counts and sums come back as numbers, as they do from SQLite.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function connectionConfig(url: string): pg.ClientConfig {
  return { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true, types };
}
