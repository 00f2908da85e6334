import type { Migration } from '../schema';

export const deletedDrafts: Migration = async (schema) => {
  await schema.table('deletedDrafts', { id: 'text', revision: 'integer', deletedAt: 'text' }, { key: ['id'] });
  await schema.index('deleted_drafts_by_age', 'deletedDrafts', ['deletedAt'], { acrossCompanies: true });
};
