import { FairQueue, type Waiter } from '../fair-queue';

/**
 * Shares a number of places among lanes. A lane takes at most half of what the others leave, and the last quarter is
 * kept for lanes that hold none. So a few lanes that are stuck or flooded never shut out the rest.
 */
export class FairShare {
  readonly #reserved: number;
  readonly #held = new Map<string, number>();
  readonly #waiting: FairQueue<Waiter & { lane: string; resolve(): void }>;
  #free: number;

  constructor(places: number, patienceMs: number) {
    this.#free = places;
    this.#reserved = places / 4;
    this.#waiting = new FairQueue(patienceMs);
  }

  async withPlace<Result>(lane: string, work: () => Promise<Result>): Promise<Result> {
    if (this.#mayTake(lane)) this.#count(lane, 1);
    else await new Promise<void>((resolve, reject) => this.#waiting.add(lane, { lane, resolve, reject }));
    try {
      return await work();
    } finally {
      this.#count(lane, -1);
      for (let next; (next = this.#waiting.take(this.#mayTake));) {
        this.#count(next.lane, 1);
        next.resolve();
      }
    }
  }

  #mayTake = (lane: string): boolean => {
    const held = this.#held.get(lane);
    return this.#free > (held === undefined ? 0 : Math.max(held, this.#reserved));
  };

  #count(lane: string, change: 1 | -1): void {
    const held = (this.#held.get(lane) ?? 0) + change;
    this.#free -= change;
    if (held > 0) this.#held.set(lane, held);
    else this.#held.delete(lane);
  }
}
