export interface JobRow {
  name: string;
  /** A company has one job of each name and key. */
  key: string;
  /** Changes when the job is replaced. */
  id: string;
  /** In milliseconds since 1970. While a worker has the job, this is when its lease ends. */
  dueAt: number;
  /** What the clock said when `dueAt` was set. */
  scheduledAt: number;
  /** How often it has been leased. With `id`, it names the lease that may complete the job. */
  attempts: number;
  /** JSON. */
  payload: string;
}

export interface JobTables {
  jobs: JobRow;
}
