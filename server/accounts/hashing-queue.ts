import { availableParallelism } from 'node:os';
import { Refusal } from '@form-approval/core';
import pLimit from 'p-limit';
import { CompanyQueues } from '../support/company-queues';

/** Node hashes and reads files on the same four threads. Hashing takes at most half of them, and half of the cores. */
const HASHES_AT_ONCE = availableParallelism() >= 4 ? 2 : 1;
const MAX_WAITING_PER_COMPANY = 2000;

const shared = pLimit(HASHES_AT_ONCE);
const queues = new CompanyQueues(HASHES_AT_ONCE);

/** Companies take turns: each has only a few hashes in the shared queue, however many of its people are waiting. */
export async function queueHashing<Result>(companyId: string, work: () => Promise<Result>): Promise<Result> {
  if (queues.sizeOf(companyId) >= MAX_WAITING_PER_COMPANY) {
    throw new Refusal('rate_limited', 'Too many people of this company are signing in at once. Try again in a minute.');
  }
  return queues.run(companyId, () => shared(work));
}
