import { StoreUnavailableError } from './engine';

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
