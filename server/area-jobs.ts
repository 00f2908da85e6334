import type { Job } from './jobs';

/** Every job that a server runs. */
export const areaJobs: Job<unknown>[] = [];
