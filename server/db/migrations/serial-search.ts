import { sql } from 'kysely';
import type { Migration } from '../schema';

export const serialSearch: Migration = (schema) =>
  schema.index('records_by_serial', 'records', ['serialNo', 'position', 'templateId', 'browsable'], {
    where: sql`"serialNo" is not null`,
  });
