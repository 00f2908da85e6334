export { enqueue, type Job } from './job';
export { recurringJob } from './recurring-job';
export { sweepJob } from './sweep-job';
export { JobWorker } from './worker';
