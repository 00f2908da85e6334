import pg from 'pg';
import { StoreUnavailableError } from '../engine';

/**
 * Connection, transaction rollback, insufficient resources, operator intervention (a statement's deadline among it),
 * I/O, a read-only standby, an idle transaction's deadline and a lock's.
 */
const OUTAGE_CODES = /^(08|40|53|57|58|25006|25P03|55P03)/;

export function ignore(): void {}

export function rethrowAsOutage(error: unknown): never {
  throw new StoreUnavailableError(error);
}

export function rethrowClassified(error: unknown): never {
  const isStatementAtFault = error instanceof pg.DatabaseError && !OUTAGE_CODES.test(error.code ?? '');
  throw isStatementAtFault ? error : new StoreUnavailableError(error);
}

/** Whether an error from `rethrowClassified` means that PostgreSQL gave no answer at all. */
export function isConnectionLoss(error: unknown): boolean {
  return error instanceof StoreUnavailableError && !(error.cause instanceof pg.DatabaseError);
}
