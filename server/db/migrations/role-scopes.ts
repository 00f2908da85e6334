import type { Migration } from '../schema';

export const roleScopes: Migration = (schema) => schema.addColumn('users', 'roleScopes', 'text?');
