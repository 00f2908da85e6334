import { sql } from 'kysely';
import type { Migration } from '../schema';

// Planners would take this index for its order, and scan every record for a rare template. So it has a condition that
// always holds, and serves only the query that repeats it.
export const newestRecords: Migration = (schema) =>
  schema.index('records_by_position', 'records', ['position', 'templateId', 'status', 'applicantId'], {
    where: sql`browsable = 1 and "templateVersion" > 0`,
  });
