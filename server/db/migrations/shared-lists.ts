import type { Migration } from '../schema';

export const sharedLists: Migration = async (schema) => {
  await schema.table(
    'lists',
    {
      id: 'text',
      name: 'text',
      revision: 'integer',
      updatedAt: 'text',
      itemCount: 'integer',
      columnNames: 'text',
      digest: 'text',
      items: 'text',
    },
    { key: ['id'], wideRows: true },
  );
};
