import { sql } from 'kysely';
import { migrations } from './migrations';
import { Schema } from './schema';
import type { Store } from './store';

/** Lists the migrations applied. It is the one table without a company. */
export const MIGRATIONS_TABLE = 'migrations';

export class NewerDatabaseError extends Error {
  constructor(unknownMigrations: string[]) {
    super(
      `This database was written by a newer version of form-approval (it has ${unknownMigrations.join(', ')}). ` +
        'Upgrade form-approval, or restore a backup made by this version.',
    );
    this.name = 'NewerDatabaseError';
  }
}

/** One transaction, which other processes wait for, so servers that start together migrate once. */
export function migrate(store: Store): Promise<void> {
  const table = sql.table(MIGRATIONS_TABLE);
  return store.writeUnscoped(async (db) => {
    await sql`create table if not exists ${table} (name text primary key)`.execute(db);
    const { rows } = await sql<{ name: string }>`select name from ${table}`.execute(db);
    const applied = rows.map((row) => row.name);
    const unknown = applied.filter((name) => !Object.hasOwn(migrations, name));
    if (unknown.length > 0) throw new NewerDatabaseError(unknown);

    for (const [name, migration] of Object.entries(migrations)) {
      if (applied.includes(name)) continue;
      await migration(new Schema(db, store.flavor));
      await sql`insert into ${table} (name) values (${name})`.execute(db);
    }
  });
}
