import type { Migration } from '../schema';

export const jobs: Migration = async (schema) => {
  await schema.table(
    'jobs',
    {
      name: 'text',
      key: 'text',
      id: 'text',
      dueAt: 'integer',
      scheduledAt: 'integer',
      attempts: 'integer',
      payload: 'text',
    },
    { key: ['name', 'key'], wideRows: true },
  );
  await schema.index('jobs_due', 'jobs', ['dueAt', 'companyId', 'name'], { acrossCompanies: true });
  await schema.index('jobs_due_by_company', 'jobs', ['dueAt']);
  await schema.index('jobs_by_id', 'jobs', ['id'], { unique: true });
};
