const PULSE_MS = 3000;
const SILENCE_MS = 3 * PULSE_MS + 1000;
const FAREWELL = 'farewell';

/**
 * Notices a server that has stopped without a farewell. It may have died between a commit and its broadcast, which
 * nobody else can know. Each server sends a pulse, and one that falls silent counts as lost.
 */
export class PeerWatch {
  readonly #send: (word: string) => Promise<unknown>;
  readonly #onLost: () => void;
  readonly #deadlines = new Map<string, NodeJS.Timeout>();
  #nextPulse?: NodeJS.Timeout;

  constructor(send: (word: string) => Promise<unknown>, onLost: () => void) {
    this.#send = send;
    this.#onLost = onLost;
  }

  pulse(): void {
    clearTimeout(this.#nextPulse);
    this.#nextPulse = setTimeout(() => this.pulse(), PULSE_MS).unref();
    void this.#send('pulse');
  }

  hear(peer: string, word: string): void {
    if (!this.#nextPulse) return;
    const wasKnown = this.#forget(peer);
    if (word === FAREWELL) return;
    const lose = (): void => {
      this.#forget(peer);
      this.#onLost();
    };
    this.#deadlines.set(peer, setTimeout(lose, SILENCE_MS).unref());
    // A newcomer must know of this server from the start.
    if (!wasKnown) this.pulse();
  }

  async stop(): Promise<void> {
    if (!this.#nextPulse) return;
    clearTimeout(this.#nextPulse);
    this.#nextPulse = undefined;
    for (const peer of this.#deadlines.keys()) this.#forget(peer);
    await this.#send(FAREWELL);
  }

  #forget(peer: string): boolean {
    clearTimeout(this.#deadlines.get(peer));
    return this.#deadlines.delete(peer);
  }
}
