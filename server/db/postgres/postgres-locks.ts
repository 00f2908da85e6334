import { crc32 } from 'node:zlib';
import pg from 'pg';
import type { CompanyLock } from '../engine';
import { LOCK_SPACE } from './postgres-config';

/** Each connection runs this once, since planning the query takes several times as long as running it. */
export const PREPARE_FOR_LOCKS =
  'prepare directory_version (text) as select "directoryVersion" from companies where "companyId" = $1';

/** Literals, not parameters, so that these travel with BEGIN. Each statement sees what committed before it began. */
export function lockStatements(lock: CompanyLock | null): string {
  if (!lock) return `select pg_advisory_xact_lock(${LOCK_SPACE.database}, 0)`;
  const acquire = lock.exclusive ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared';
  return `select ${acquire}(${LOCK_SPACE.company}, ${crc32(lock.companyId) >>> 1});
    execute directory_version(${pg.escapeLiteral(lock.companyId)})`;
}
