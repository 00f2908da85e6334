import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Broadcast, type BroadcastListener } from '../broadcast';
import { DEADLINES } from '../deadlines';
import { PeerWatch } from './peer-watch';
import type { PostgresConnections } from './postgres-connections';
import { PostgresListener } from './postgres-listener';

export const CHANNEL = 'form_approval';
/** With its id after it, this is the `application_name` of a server's listening connection. */
export const SERVER_NAME_PREFIX = 'form-approval server ';

const PEER_CHANNEL = 'form_approval_peers';
const MESSAGES_LOST = 'messages lost';
const BATCH_MS = 5;
const ECHO_CHECK_MS = 10;

/**
 * Carries messages between processes by LISTEN/NOTIFY. They go out in batches after their commits, since a NOTIFY
 * inside a transaction makes all of the database's commits queue behind one lock.
 */
export class PostgresBroadcast extends Broadcast {
  readonly origin = randomUUID();
  readonly #connections: PostgresConnections;
  readonly #peers = new PeerWatch(
    (word) => this.#tellPeers(word),
    () => this.reportGap(),
  );
  #outbox: string[] = [];
  #sending?: Promise<void>;
  #listener?: PostgresListener;
  #hasLostMessages = false;
  #hasHeardItself = false;

  constructor(connections: PostgresConnections) {
    super();
    this.#connections = connections;
  }

  override publish(message: string): void {
    super.publish(message);
    this.#outbox.push(message);
    this.#sending ??= this.#sendOutbox();
  }

  override async subscribe(listener: BroadcastListener): Promise<() => void> {
    await this.#listen();
    return super.subscribe(listener);
  }

  /** Whether this process's own pulse comes back to it, as it does not through a pooler that drops LISTEN. */
  async hearsItself(): Promise<boolean> {
    await this.#listen();
    for (let waitedMs = 0; !this.#hasHeardItself && waitedMs < DEADLINES.silence; waitedMs += ECHO_CHECK_MS) {
      await sleep(ECHO_CHECK_MS);
    }
    return this.#hasHeardItself;
  }

  async close(): Promise<void> {
    await Promise.all([this.#listener?.close(), this.#sending]);
    await this.#peers.stop();
  }

  #listen(): Promise<void> {
    this.#listener ??= new PostgresListener(this.#connections, {
      statement: `listen ${CHANNEL}; listen ${PEER_CHANNEL}; set application_name = '${SERVER_NAME_PREFIX}${this.origin}'`,
      onNotification: ({ channel, payload = '' }) => this.#hear(channel, payload),
      onListening: (isReconnection) => {
        this.#peers.pulse();
        if (isReconnection) this.reportGap();
      },
    });
    return this.#listener.started;
  }

  #hear(channel: string, payload: string): void {
    const [origin, message] = [payload.slice(0, this.origin.length), payload.slice(this.origin.length)];
    if (origin === this.origin) this.#hasHeardItself = true;
    else if (channel === CHANNEL) this.deliver(message);
    else if (message === MESSAGES_LOST) this.reportGap();
    else this.#peers.hear(origin, message);
  }

  async #sendOutbox(): Promise<void> {
    while (this.#outbox.length > 0) {
      await sleep(BATCH_MS);
      if (!(await this.#notify(CHANNEL, this.#outbox.splice(0)))) this.#hasLostMessages = true;
    }
    this.#sending = undefined;
  }

  /** The other servers' connections may be sound, so only this one can tell them that they have missed something. */
  async #tellPeers(word: string): Promise<void> {
    const hadLostMessages = this.#hasLostMessages;
    this.#hasLostMessages = false;
    const wasSent = await this.#notify(PEER_CHANNEL, hadLostMessages ? [MESSAGES_LOST, word] : [word]);
    if (hadLostMessages && !wasSent) this.#hasLostMessages = true;
  }

  #notify(channel: string, messages: string[]): Promise<boolean> {
    const text = 'select pg_notify($1, $2::text || message) from unnest($3::text[]) as message';
    const query = { name: 'notify', text, values: [channel, this.origin, messages] };
    return this.#connections
      .use('notify', (client) => this.#connections.promptAnswer(client.query(query)))
      .then(
        () => true,
        () => false,
      );
  }
}
