import type { Migration } from '../schema';

export const live: Migration = async (schema) => {
  await schema.table(
    'notifications',
    {
      userId: 'text',
      id: 'text',
      recordId: 'text',
      type: 'text',
      title: 'text',
      serialNo: 'text',
      actorId: 'text',
      createdAt: 'text',
      read: 'integer',
    },
    { key: ['userId', 'id'] },
  );
};
