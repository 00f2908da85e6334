export { enqueue, type Job } from './job';
export { recurringJob } from './recurring-job';
export { JobWorker } from './worker';
