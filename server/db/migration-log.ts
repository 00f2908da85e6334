import { CompiledQuery, Kysely, sql } from 'kysely';
import type { PlainTables } from './bulk-sql';
import type { SqlFlavor } from './compiler';
import { dialectOver } from './dialect';
import type { RunQuery } from './engine';
import type { KeyValues } from './pages';

/** Lists the migrations that have begun. It is the one table without a company. */
export const MIGRATIONS_TABLE = 'migrations';

/** A connection with no deadlines, which one process at a time may hold. */
export interface MigrationConnection {
  flavor: SqlFlavor;
  run: RunQuery;
  /** Names the running servers that it can tell of, if there are any. */
  findOtherUsers(): Promise<string | undefined>;
}

interface BackfillPlace {
  lastKey: KeyValues;
  rowsDone: number;
}

/** How far an unfinished migration has come. */
export interface Progress {
  stepsDone: number;
  backfill?: BackfillPlace;
}

export interface Step {
  connection: MigrationConnection;
  db: Kysely<PlainTables>;
  resumeFrom?: BackfillPlace;
  /** Commits the work so far, together with the place to go on from. */
  checkpoint: (place: BackfillPlace, description: string) => Promise<void>;
}

export type RunStep = (work: (step: Step) => Promise<unknown>) => Promise<void>;

/** A migration is listed from its first commit, so an older version also refuses a database that is half upgraded. */
export class MigrationLog {
  readonly connection: MigrationConnection;
  readonly db: Kysely<PlainTables>;

  constructor(connection: MigrationConnection) {
    this.connection = connection;
    this.db = new Kysely({ dialect: dialectOver(connection.run, connection.flavor) });
  }

  /** Gives each listed migration's progress, which is null once it has finished. */
  async read(): Promise<Map<string, Progress | null>> {
    await sql`create table if not exists ${sql.table(MIGRATIONS_TABLE)} (name text primary key, progress text)`.execute(
      this.db,
    );
    const rows = await this.db.selectFrom(MIGRATIONS_TABLE).selectAll().execute();
    return new Map(
      rows.map(({ name, progress }) => [String(name), JSON.parse(String(progress ?? null)) as Progress | null]),
    );
  }

  /** Version 0.1.0 made the table without this column. */
  async addProgressColumn(): Promise<void> {
    const row = await this.db.selectFrom(MIGRATIONS_TABLE).selectAll().executeTakeFirst();
    if (row && !('progress' in row))
      await this.db.schema.alterTable(MIGRATIONS_TABLE).addColumn('progress', 'text').execute();
  }

  async note(name: string, progress: Progress | null): Promise<void> {
    const columns = { progress: progress && JSON.stringify(progress) };
    await this.db
      .insertInto(MIGRATIONS_TABLE)
      .values({ name, ...columns })
      .onConflict((conflict) => conflict.column('name').doUpdateSet(columns))
      .execute();
  }

  async begin(): Promise<void> {
    await this.connection.run(CompiledQuery.raw('begin'));
  }

  async commit(): Promise<void> {
    await this.connection.run(CompiledQuery.raw('commit'));
  }

  async checkpoint(name: string, progress: Progress): Promise<void> {
    await this.note(name, progress);
    await this.commit();
    await this.begin();
  }
}
