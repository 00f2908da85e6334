export interface BroadcastListener {
  onMessage(message: string): void;
  /** Messages from other processes may have been lost, as after a database restart. */
  onGap?(): void;
}

/** Short messages to every server process on this database, this one included. Publish only what has committed. */
export class Broadcast {
  readonly #listeners = new Set<BroadcastListener>();

  /** Keep a message under 7,000 bytes: PostgreSQL carries no more. */
  publish(message: string): void {
    this.deliver(message);
  }

  /** Resolves, once listening, to a function that unsubscribes. */
  subscribe(listener: BroadcastListener): Promise<() => void> {
    this.#listeners.add(listener);
    return Promise.resolve(() => this.#listeners.delete(listener));
  }

  protected deliver(message: string): void {
    for (const listener of this.#listeners) listener.onMessage(message);
  }

  protected reportGap(): void {
    for (const listener of this.#listeners) listener.onGap?.();
  }
}
