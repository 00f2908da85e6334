import type { Migration } from '../schema';

export const deletedDrafts: Migration = (schema) =>
  schema.table('deletedDrafts', { id: 'text', revision: 'integer' }, { key: ['id'] });
