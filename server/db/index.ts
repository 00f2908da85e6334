export type { BroadcastListener } from './broadcast';
export { copyDatabase } from './copy-database';
export { isUniqueViolation, StoreSetupError, StoreUnavailableError } from './engine';
export { CompanyDb, Tx } from './handles';
export { MIGRATIONS_TABLE } from './migration-log';
export { openStore, type StoreLocation } from './open-store';
export type { Store, UnscopedDb } from './store';
export type { Tables } from './tables';
export { prepared } from './prepared';
