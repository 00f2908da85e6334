import type { Engine } from './engine';
import type { MigrateOptions } from './migrate';
import { migrations } from './migrations';
import { Store } from './store';

export type StoreLocation = { kind: 'memory' } | { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

/** Connects, and brings the schema up to date. */
export async function openStore(location: StoreLocation, options: Partial<MigrateOptions> = {}): Promise<Store> {
  return new Store(await openEngine(location, { migrations, report: () => undefined, ...options }));
}

// Only the driver in use is loaded, which shortens the start.
async function openEngine(location: StoreLocation, options: MigrateOptions): Promise<Engine> {
  if (location.kind === 'postgres')
    return (await import('./postgres/open-postgres')).openPostgres(location.url, options);
  const { openSqlite, openSqliteInMemory } = await import('./sqlite/open-sqlite');
  return location.kind === 'sqlite' ? openSqlite(location.file, options) : openSqliteInMemory(options);
}
