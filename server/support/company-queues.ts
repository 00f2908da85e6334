import pLimit, { type LimitFunction } from 'p-limit';

/** A queue for each company, so that nobody's work waits behind another company's hundreds. An idle one is dropped. */
export class CompanyQueues {
  readonly #atOnce: number;
  readonly #queues = new Map<string, { limit: LimitFunction; size: number }>();

  constructor(atOnce: number) {
    this.#atOnce = atOnce;
  }

  /** How much of the company's work is running or waiting. */
  sizeOf(companyId: string): number {
    return this.#queues.get(companyId)?.size ?? 0;
  }

  async run<Result>(companyId: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.#queues.get(companyId) ?? { limit: pLimit(this.#atOnce), size: 0 };
    this.#queues.set(companyId, queue);
    queue.size++;
    try {
      return await queue.limit(work);
    } finally {
      if (--queue.size === 0) this.#queues.delete(companyId);
    }
  }
}
