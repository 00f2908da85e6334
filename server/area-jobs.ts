import { sweepAccounts } from './accounts/sweep';
import { sweepAttachments } from './attachments/sweep';
import { sweepJob, type Job } from './jobs';
import { sweepNotifications } from './notifications/notifications';
import { settleAwayDay, sweepEndedAbsences, watchAwayDays } from './people/away-days';
import { copying } from './records/copies';
import { sweepDeletedDrafts } from './records/delete-draft';
import { rerouting } from './records/reroute-tasks';

/** Every job that a server runs. */
export const areaJobs: Job<unknown>[] = [
  watchAwayDays,
  settleAwayDay,
  rerouting,
  copying,
  sweepJob('sweep-absences', sweepEndedAbsences),
  sweepJob('sweep-accounts', sweepAccounts),
  sweepJob('sweep-attachments', sweepAttachments),
  sweepJob('sweep-deleted-drafts', sweepDeletedDrafts),
  sweepJob('sweep-notifications', sweepNotifications),
];
