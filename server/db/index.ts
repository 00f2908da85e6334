export type { BroadcastListener } from './broadcast';
export { copyDatabase } from './copy-database';
export { isUniqueViolation, StoreUnavailableError } from './engine';
export { CompanyDb, Tx } from './handles';
export { MIGRATIONS_TABLE, NewerDatabaseError } from './migrate';
export { openStore, type StoreLocation } from './open-store';
export type { Store, UnscopedDb } from './store';
export type { Tables } from './tables';
export { prepared } from './prepared';
