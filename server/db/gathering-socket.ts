import { Socket } from 'node:net';

/** Sends all that is written in one tick together, so that a run of statements costs one system call and one packet. */
export class GatheringSocket extends Socket {
  #isGathering = false;

  override write(...parts: unknown[]): boolean {
    if (!this.#isGathering) {
      this.#isGathering = true;
      this.cork();
      process.nextTick(() => {
        this.#isGathering = false;
        this.uncork();
      });
    }
    return super.write(...(parts as Parameters<Socket['write']>));
  }
}
