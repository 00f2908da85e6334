import type { Engine } from './engine';
import { migrate } from './migrate';
import { Store } from './store';

export type StoreLocation = { kind: 'memory' } | { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

/** Connects, and brings the schema up to date. */
export async function openStore(location: StoreLocation): Promise<Store> {
  const store = new Store(await createEngine(location));
  try {
    await migrate(store);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}

// Only the driver in use is loaded, which shortens the start.
async function createEngine(location: StoreLocation): Promise<Engine> {
  if (location.kind === 'postgres') return new (await import('./postgres-engine')).PostgresEngine(location.url);
  const { SqliteEngine, IN_MEMORY } = await import('./sqlite-engine');
  return new SqliteEngine(location.kind === 'sqlite' ? location.file : IN_MEMORY);
}
