import { sql } from 'kysely';
import type { Migration, Schema } from '../../schema';
import { moveRecords } from './move-records';
import { createSearchEntries, createSearchIndex } from './search-index';
import { createIndexes, createTables } from './tables';

const OLD_TABLE = 'oldRecords';
const OLD_INDEXES = ['by_applicant', 'by_template', 'by_status', 'by_serial', 'by_position', 'waiting', 'approved'];

/**
 * Moves the records of 0.1.0 into their new tables. Writing each row once and building the indexes afterwards is several
 * times quicker than updating rows in place.
 */
export const queryableRecords: Migration = async (schema) => {
  await setOldTableAside(schema);
  await createTables(schema);
  await createSearchEntries(schema);
  await moveRecords(schema, OLD_TABLE);
  await schema.execute(sql`drop table ${sql.table(OLD_TABLE)}`);
  await createIndexes(schema);
  await createSearchIndex(schema);
};

async function setOldTableAside(schema: Schema): Promise<void> {
  for (const index of OLD_INDEXES) await schema.dropIndex(`records_${index}`);
  await schema.execute(sql`alter table records rename to ${sql.table(OLD_TABLE)}`);
  if (schema.flavor === 'postgres') await schema.execute(sql`alter index records_key rename to old_records_key`);
  // In this order the new rows are appended, and those of one page of a list lie together.
  await schema.index('old_records_by_position', OLD_TABLE, ['position']);
}
