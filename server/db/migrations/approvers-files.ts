import type { Migration } from '../schema';

export const approversFiles: Migration = async (schema) => {
  await schema.addColumn('attachments', 'approverId', 'text?');
};
