import { sql } from 'kysely';
import type { Schema } from '../../schema';

/** An entry's words, each with the start of its company's id before it. */
const tagged = (companyId: string, words: string): string =>
  `replace(${words}, ' ', ' ' || substr(${companyId}, 1, 8))`;

const indexed = (row: string): string => `${row}.rowid, ${tagged(`${row}."companyId"`, `${row}.words`)}`;
const ADD = `insert into "searchIndex" (rowid, words) values (${indexed('new')});`;
const REMOVE = `insert into "searchIndex" ("searchIndex", rowid, words) values ('delete', ${indexed('old')});`;

const INDEX_STATEMENTS = {
  // The `ascii` tokenizer splits at the spaces, and leaves every character beyond ASCII as it is.
  sqlite: [
    `create virtual table "searchIndex" using fts5(words, content = '', tokenize = ascii, detail = none, columnsize = 0)`,
    `insert into "searchIndex" (rowid, words) select ${indexed('entry')} from "searchEntries" as entry order by rowid`,
    `create trigger search_entry_added after insert on "searchEntries" begin ${ADD} end`,
    `create trigger search_entry_changed after update on "searchEntries" begin ${REMOVE} ${ADD} end`,
    `create trigger search_entry_removed after delete on "searchEntries" begin ${REMOVE} end`,
  ],
  // The function's cost keeps the planner from scanning the table for a word that it takes to be common.
  postgres: [
    `create function "searchVector"(company text, words text) returns tsvector language plpgsql immutable cost 1000
      as $$ begin return ${tagged('company', 'words')}::tsvector; end $$`,
    `create index "searchIndex" on "searchEntries" using gin ("searchVector"("companyId", words))
      with (gin_pending_list_limit = 256)`,
  ],
};

export function createSearchEntries(schema: Schema): Promise<void> {
  if (schema.flavor === 'postgres') {
    return schema.table('searchEntries', { position: 'text', words: 'text' }, { key: ['position'] });
  }
  // The index names an entry by its rowid, which VACUUM may change unless it is declared.
  return schema.execute(sql`
    create table "searchEntries" (
      rowid integer primary key, "companyId" text not null, position text not null, words text not null,
      unique ("companyId", position)
    ) strict`);
}

export async function createSearchIndex(schema: Schema): Promise<void> {
  for (const statement of INDEX_STATEMENTS[schema.flavor]) await schema.execute(sql.raw(statement));
}
