import type { Migration } from '../schema';
import { accountDetails } from './account-details';
import { accounts } from './accounts';
import { approversFiles } from './approvers-files';
import { attachments } from './attachments';
import { deletedDrafts } from './deleted-drafts';
import { fileDigests } from './file-digests';
import { forms } from './forms';
import { jobs } from './jobs';
import { live } from './live';
import { newestRecords } from './newest-records';
import { queryableRecords } from './queryable-records';
import { recordLinks } from './record-links';
import { roleScopes } from './role-scopes';
import { serialSearch } from './serial-search';
import { sharedLists } from './shared-lists';
import { staffDetails } from './staff-details';
import { standIns } from './stand-ins';
import { workCalendar } from './work-calendar';

/** Applied in this order and remembered by name. Once released, a migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  accounts,
  attachments,
  forms,
  live,
  serialSearch,
  newestRecords,
  jobs,
  accountDetails,
  standIns,
  deletedDrafts,
  queryableRecords,
  workCalendar,
  recordLinks,
  sharedLists,
  staffDetails,
  fileDigests,
  roleScopes,
  approversFiles,
};
