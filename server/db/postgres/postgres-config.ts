import pg from 'pg';
import { isLoopback } from '../../support/loopback';
import { DEADLINES } from '../deadlines';

/** Sooner than firewalls forget an idle connection. */
const KEEP_ALIVE_MS = 30_000;

/** The first half of each advisory lock's key. */
export const LOCK_SPACE = { database: 1, company: 2 };

// Counts and sums come back as numbers, as they do from SQLite.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function connectionConfig(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    // This checks the certificate and its name, as `verify-full` does.
    ssl: isTlsImplied(url) || undefined,
    connectionTimeoutMillis: DEADLINES.connect,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    types,
  };
}

/** Whether the database is on another machine, and the operator has chosen no TLS mode. */
export function isTlsImplied(url: string): boolean {
  // The driver knows every place that a host can be given in. A client connects only when asked to.
  const { host } = new pg.Client(url);
  const isLocal = isLoopback(host) || host.startsWith('/');
  return !isLocal && !/[?&]sslmode=[^&]/.test(url) && !process.env.PGSSLMODE;
}
