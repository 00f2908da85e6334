import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { DEADLINES } from '../deadlines';
import type { PostgresConnections } from './postgres-connections';
import { ignore } from './postgres-errors';

const RECONNECT_MS = 500;

interface ListenerOptions {
  /** Begins with LISTEN, and is safe to repeat. */
  statement: string;
  onNotification: (notification: pg.Notification) => void;
  /** Notifications that were sent before a reconnection have been missed. */
  onListening: (isReconnection: boolean) => void;
}

/** Keeps one connection listening. It repeats its statement, since a connection that only listens could die unnoticed. */
export class PostgresListener {
  /** Resolves once the first attempt has succeeded or failed. */
  readonly started: Promise<void>;
  readonly #connections: PostgresConnections;
  readonly #options: ListenerOptions;
  #interruption = new AbortController();
  #isClosed = false;
  #loop?: Promise<void>;

  constructor(connections: PostgresConnections, options: ListenerOptions) {
    this.#connections = connections;
    this.#options = options;
    this.started = new Promise((resolve) => {
      this.#loop = this.#listenUntilClosed(resolve);
    });
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    this.#interruption.abort();
    await this.#loop;
  }

  async #listenUntilClosed(onStarted: () => void): Promise<void> {
    for (let isReconnection = false; !this.#isClosed; isReconnection = true) {
      const interruption = (this.#interruption = new AbortController());
      const { signal } = interruption;
      const client = this.#connections.newClient();
      client.on('notification', this.#options.onNotification).on('error', () => interruption.abort());
      const listen = (): Promise<unknown> => this.#connections.promptAnswer(client.query(this.#options.statement));
      try {
        if (isReconnection) await sleep(RECONNECT_MS, undefined, { signal });
        await client.connect();
        await listen();
        signal.throwIfAborted();
        this.#options.onListening(isReconnection);
        onStarted();
        for (;;) await sleep(DEADLINES.silence / 2, undefined, { signal }).then(listen);
      } catch {
        onStarted();
        await this.#connections.promptAnswer(client.end()).catch(ignore);
      }
    }
  }
}
