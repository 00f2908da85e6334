import { sql } from 'kysely';
import type { Migration } from '../schema';

export const browseIndexes: Migration = async (schema) => {
  await schema.index('records_by_serial', 'records', ['serialNo', 'position', 'templateId', 'browsable'], {
    where: sql`"serialNo" is not null`,
  });
  // Planners would take this one for its order, and sift every record for a rare template. So it has a condition
  // that always holds, and serves only the query that repeats it.
  await schema.index('records_by_position', 'records', ['position', 'templateId', 'status', 'applicantId'], {
    where: sql`browsable = 1 and "templateVersion" > 0`,
  });
};
