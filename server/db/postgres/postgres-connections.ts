import { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pg from 'pg';
import { DEADLINES } from '../deadlines';
import { FairShare } from './fair-share';
import { connectionConfig } from './postgres-config';
import { ignore, isConnectionLoss, rethrowAsOutage, rethrowClassified } from './postgres-errors';
import { PREPARE_FOR_LOCKS } from './postgres-locks';

const POOL_SIZE = 16;

/** A process's connections to PostgreSQL. It shares them fairly, and replaces them when they fall silent. */
export class PostgresConnections {
  readonly #config: pg.ClientConfig;
  readonly #pool: pg.Pool;
  readonly #shares = new FairShare(POOL_SIZE, DEADLINES.turn);
  readonly #sockets = new Set<Socket>();
  #isGathering = false;

  constructor(url: string) {
    this.#config = { ...connectionConfig(url), stream: () => this.#newSocket() };
    // These are statements and not start-up parameters, which a pooler would refuse.
    const setDeadlines = `set lock_timeout = ${DEADLINES.lock}; set statement_timeout = ${DEADLINES.statement};
      set idle_in_transaction_session_timeout = ${DEADLINES.idleTransaction}`;
    this.#pool = new pg.Pool({
      ...this.#config,
      max: POOL_SIZE,
      // Idle connections stay, since they hold the prepared statements.
      idleTimeoutMillis: 0,
      pipeline: true,
      // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits this hook, which its types omit.
      onConnect: (client) =>
        this.promptAnswer(client.on('error', ignore).query(`${setDeadlines}; ${PREPARE_FOR_LOCKS}`)),
    });
    // A lost connection fails its queries and leaves the pool. Unheard, the event would end the process too.
    this.#pool.on('error', ignore);
  }

  /** Lends a connection once it is the lane's turn. If that proves dead, `work` may be repeated once on another. */
  use<Result>(
    lane: string,
    work: (client: pg.PoolClient) => Promise<Result>,
    mayRepeat = () => false,
  ): Promise<Result> {
    return this.#shares.withPlace(lane, async () => {
      for (let isRepeat = false; ; isRepeat = true) {
        // Connections that were cut together leave the pool within a turn.
        if (isRepeat) await nextTurn();
        const client = await this.#pool.connect().catch(rethrowAsOutage);
        try {
          return await work(client);
        } catch (error) {
          if (isRepeat || !isConnectionLoss(error) || !mayRepeat()) throw error;
        } finally {
          // One that is still inside a transaction is closed, so that nobody inherits it.
          client.release(client.getTransactionStatus() !== 'I');
        }
      }
    });
  }

  /** A connection outside the pool, not yet opened. */
  newClient(): pg.Client {
    return new pg.Client(this.#config);
  }

  /** Runs a statement, which PostgreSQL either finishes or cancels by its deadline. */
  query<Row extends object>(client: pg.PoolClient, statement: string | pg.QueryConfig): Promise<pg.QueryResult<Row>> {
    this.#gatherWrites();
    return this.#within(DEADLINES.statement + DEADLINES.silence, client.query<Row>(statement));
  }

  /** Waits for something that takes PostgreSQL no time. */
  promptAnswer<Answer>(pending: Promise<Answer>): Promise<Answer> {
    return this.#within(DEADLINES.silence, pending);
  }

  async close(): Promise<void> {
    await this.#pool.end();
    // A dead connection never confirms its end, and would keep the process alive.
    setTimeout(() => this.#cutAll(), DEADLINES.silence).unref();
  }

  /** The statements of one tick leave together, which takes one system call and one packet for each connection. */
  #gatherWrites(): void {
    if (this.#isGathering) return;
    this.#isGathering = true;
    for (const socket of this.#sockets) socket.cork();
    process.nextTick(() => {
      this.#isGathering = false;
      for (const socket of this.#sockets) socket.uncork();
    });
  }

  async #within<Answer>(limitMs: number, pending: Promise<Answer>): Promise<Answer> {
    let verdict: NodeJS.Immediate | undefined;
    // The delay may be this process's own, so it first reads what has arrived.
    const timer = setTimeout(() => (verdict = setImmediate(() => this.#cutAll())), limitMs);
    try {
      return await pending;
    } catch (error) {
      return rethrowClassified(error);
    } finally {
      clearTimeout(timer);
      clearImmediate(verdict);
    }
  }

  /** What silences one connection, such as a failover or a firewall, has most likely silenced the others too. */
  #cutAll(): void {
    for (const socket of this.#sockets) socket.destroy();
  }

  #newSocket(): Socket {
    const socket = new Socket();
    this.#sockets.add(socket);
    return socket.once('close', () => this.#sockets.delete(socket));
  }
}
