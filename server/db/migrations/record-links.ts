import type { Migration } from '../schema';

export const recordLinks: Migration = async (schema) => {
  await schema.table(
    'recordLinks',
    { earlierId: 'text', position: 'text', applicantId: 'text' },
    { key: ['earlierId', 'position'] },
  );
};
