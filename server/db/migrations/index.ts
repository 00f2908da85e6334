import type { Migration } from '../schema';
import { accounts } from './accounts';
import { attachments } from './attachments';
import { browseIndexes } from './browse-indexes';
import { forms } from './forms';
import { live } from './live';

/** Applied in this order and remembered by name. Once released, a migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  accounts,
  attachments,
  forms,
  live,
  browseIndexes,
};
