import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { Broadcast, type BroadcastListener } from './broadcast';
import { PeerWatch } from './peer-watch';

const CHANNEL = 'form_approval';
const PEER_CHANNEL = 'form_approval_peers';
const BATCH_MS = 5;
const RECONNECT_MS = 500;

/**
 * Carries messages between processes by LISTEN/NOTIFY. They go out in batches after their commits, since a NOTIFY
 * inside a transaction makes all of the database's commits queue behind one lock.
 */
export class PostgresBroadcast extends Broadcast {
  readonly #config: pg.ClientConfig;
  readonly #pool: pg.Pool;
  readonly #origin = randomUUID();
  readonly #peers = new PeerWatch(
    (word) => this.#notify(PEER_CHANNEL, [word]),
    () => this.reportGap(),
  );
  #outbox: string[] = [];
  #sending?: Promise<void>;
  #listening?: Promise<void>;
  #client?: pg.Client;
  #reconnectTimer?: NodeJS.Timeout;
  #closed = false;

  constructor(config: pg.ClientConfig, pool: pg.Pool) {
    super();
    this.#config = config;
    this.#pool = pool;
  }

  override publish(message: string): void {
    super.publish(message);
    this.#outbox.push(message);
    this.#sending ??= this.#sendOutbox();
  }

  override async subscribe(listener: BroadcastListener): Promise<() => void> {
    await (this.#listening ??= this.#listen(false));
    return super.subscribe(listener);
  }

  async close(): Promise<void> {
    this.#closed = true;
    clearTimeout(this.#reconnectTimer);
    await this.#sending;
    await this.#peers.stop();
    await this.#client?.end();
  }

  async #sendOutbox(): Promise<void> {
    while (this.#outbox.length > 0) {
      await new Promise((resolve) => setTimeout(resolve, BATCH_MS));
      const messages = this.#outbox;
      this.#outbox = [];
      await this.#notify(CHANNEL, messages);
    }
    this.#sending = undefined;
  }

  async #notify(channel: string, messages: string[]): Promise<void> {
    await this.#pool
      .query('select pg_notify($1, $2::text || message) from unnest($3::text[]) as message', [
        channel,
        this.#origin,
        messages,
      ])
      // The outage that loses these also drops the listeners, who then report a gap.
      .catch(() => undefined);
  }

  async #listen(isReconnecting: boolean): Promise<void> {
    const client = (this.#client = new pg.Client(this.#config));
    client.on('notification', ({ channel, payload = '' }) => {
      const [origin, message] = [payload.slice(0, this.#origin.length), payload.slice(this.#origin.length)];
      if (origin === this.#origin) return;
      if (channel === PEER_CHANNEL) this.#peers.hear(origin, message);
      else this.deliver(message);
    });
    client.on('error', () => this.#reconnectAfter(client));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}; listen ${PEER_CHANNEL}`);
      if (!this.#closed) this.#peers.pulse();
      if (isReconnecting) this.reportGap();
    } catch {
      this.#reconnectAfter(client);
    }
  }

  #reconnectAfter(client: pg.Client): void {
    if (this.#closed || client !== this.#client) return;
    this.#client = undefined;
    void client.end();
    this.#reconnectTimer = setTimeout(() => void this.#listen(true), RECONNECT_MS);
  }
}
