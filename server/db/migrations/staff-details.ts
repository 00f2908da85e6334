import type { Migration } from '../schema';

export const staffDetails: Migration = async (schema) => {
  await schema.addColumn('users', 'staffNo', 'text?');
  await schema.addColumn('users', 'jobTitle', 'text?');
};
