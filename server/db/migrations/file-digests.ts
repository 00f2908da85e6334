import { sql } from 'kysely';
import type { Migration } from '../schema';

export const fileDigests: Migration = async (schema) => {
  await schema.addColumn('attachments', 'sha256', 'text?');
  await schema.index('attachments_by_digest', 'attachments', ['sha256', 'createdAt'], {
    where: sql`"heldBy" = 'round'`,
  });
};
