import type { Migration } from '../schema';
import { accountDetails } from './account-details';
import { accounts } from './accounts';
import { attachments } from './attachments';
import { confidentialRouting } from './confidential-routing';
import { deletedDrafts } from './deleted-drafts';
import { forms } from './forms';
import { jobs } from './jobs';
import { live } from './live';
import { newestRecords } from './newest-records';
import { recordSnapshots } from './record-snapshots';
import { recordSteps } from './record-steps';
import { serialSearch } from './serial-search';
import { standIns } from './stand-ins';

/** Applied in this order and remembered by name. Once released, a migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  accounts,
  attachments,
  forms,
  live,
  serialSearch,
  newestRecords,
  recordSnapshots,
  jobs,
  accountDetails,
  standIns,
  recordSteps,
  confidentialRouting,
  deletedDrafts,
};
