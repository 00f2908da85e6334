import { sql } from 'kysely';
import type { Migration } from '../schema';

export const attachments: Migration = async (schema) => {
  await schema.table(
    'attachments',
    {
      id: 'text',
      recordId: 'text',
      fieldKey: 'text',
      fileName: 'text',
      mime: 'text',
      sizeBytes: 'integer',
      storedAs: 'text',
      heldBy: 'text',
      createdAt: 'text',
    },
    { key: ['id'] },
  );
  await schema.index('attachments_by_record', 'attachments', ['recordId', 'createdAt']);
  await schema.index('attachments_unheld', 'attachments', ['createdAt'], { where: sql`"heldBy" = 'nothing'` });

  await schema.table('strayFiles', { storedAs: 'text', since: 'text' }, { key: ['storedAs'] });
};
