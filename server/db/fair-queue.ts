import { setImmediate as nextTurn } from 'node:timers/promises';
import { StoreUnavailableError } from './engine';

/** A call takes this many turns of the event loop to get from its socket to its write. */
const QUIET_TURNS = 2;

export interface Waiter {
  reject(error: unknown): void;
}

interface Entry<Item> {
  item: Item;
  deadline: NodeJS.Timeout;
}

/** A queue whose lanes take turns, so that a long lane delays another by one item at most. Nothing waits for ever. */
export class FairQueue<Item extends Waiter> {
  /** In the order of their turns. No lane is empty. */
  readonly #lanes = new Map<string, Set<Entry<Item>>>();
  readonly #patienceMs: number;
  #quietTurns = 0;

  constructor(patienceMs: number) {
    this.#patienceMs = patienceMs;
  }

  get isEmpty(): boolean {
    return this.#lanes.size === 0;
  }

  add(lane: string, item: Item): void {
    const giveUp = (): void => {
      this.#remove(lane, entry);
      item.reject(new StoreUnavailableError(new Error('Too many calls are waiting for it')));
    };
    const entry = { item, deadline: setTimeout(giveUp, this.#patienceMs) };
    this.#lanes.set(lane, (this.#lanes.get(lane) ?? new Set()).add(entry));
    this.#quietTurns = 0;
  }

  /** Lets the event loop run until items stop arriving, or the time is up. On an idle server that takes microseconds. */
  async gather(limitMs: number): Promise<void> {
    const deadline = performance.now() + limitMs;
    this.#quietTurns = 0;
    do {
      this.#quietTurns += 1;
      await nextTurn();
    } while (this.#quietTurns < QUIET_TURNS && performance.now() < deadline);
  }

  /** Takes the oldest item of the next lane that may go. */
  take(mayGo: (lane: string) => boolean = () => true): Item | undefined {
    for (const [lane, entries] of this.#lanes) {
      const [oldest] = entries;
      if (!oldest || !mayGo(lane)) continue;
      this.#remove(lane, oldest);
      if (this.#lanes.delete(lane)) this.#lanes.set(lane, entries);
      return oldest.item;
    }
    return undefined;
  }

  #remove(lane: string, entry: Entry<Item>): void {
    clearTimeout(entry.deadline);
    const entries = this.#lanes.get(lane);
    entries?.delete(entry);
    if (entries?.size === 0) this.#lanes.delete(lane);
  }
}
