import { setImmediate as nextTurn } from 'node:timers/promises';
import type { StreamMessage } from '@form-approval/core/api';
import { loadListUpdates } from '../records/lists/list-updates';
import type { Services } from '../services';
import { findEndedSessions } from '../sessions/authenticate';
import { frameOf, type EventStream } from './event-stream';

const MESSAGES_PER_BATCH = 100;
/** Past this, a company's streams are ended. Their apps lose nothing: they connect again and fetch their lists. */
const MAX_WAITING_MESSAGES = 50_000;

interface Delivery {
  stream: EventStream;
  message: StreamMessage;
}

/**
 * Adds to each message the row that it names, so that one change costs a few queries, and not some calls from every
 * phone. Each company's messages go out in order, a batch at a time, and other calls get in between the batches.
 */
export class ListFeeds {
  readonly #services: Services;
  readonly #logFailure: (error: unknown) => void;
  readonly #waitingByCompany = new Map<string, Delivery[]>();

  constructor(services: Services, logFailure: (error: unknown) => void) {
    this.#services = services;
    this.#logFailure = logFailure;
  }

  send(stream: EventStream, message: StreamMessage): void {
    const waiting = this.#waitingByCompany.get(stream.companyId);
    if (!waiting) void this.#drain(stream.companyId, [{ stream, message }]);
    else if (waiting.length < MAX_WAITING_MESSAGES) waiting.push({ stream, message });
    else stream.end();
  }

  async #drain(companyId: string, waiting: Delivery[]): Promise<void> {
    this.#waitingByCompany.set(companyId, waiting);
    while (waiting.length > 0) {
      await nextTurn();
      const batch = waiting.splice(0, MESSAGES_PER_BATCH);
      await this.#deliver(companyId, batch).catch((error: unknown) => {
        this.#logFailure(error);
        for (const { stream } of batch) stream.end();
      });
    }
    this.#waitingByCompany.delete(companyId);
  }

  async #deliver(companyId: string, batch: Delivery[]): Promise<void> {
    const userIds = [...new Set(batch.map(({ stream }) => stream.userId))];
    const recordIds = [...new Set(batch.map(({ message }) => message.recordId))];
    // A row shows values, so a session that has ended cannot wait for the next heartbeat to be found out.
    const [endedSessions, updateFor] = await Promise.all([
      findEndedSessions(this.#services, new Set(batch.map(({ stream }) => stream.tokenHash))),
      loadListUpdates(this.#services, companyId, { userIds, recordIds }),
    ]);
    for (const { stream, message } of batch) {
      if (endedSessions.has(stream.tokenHash)) stream.end();
      else stream.write(frameOf({ ...message, lists: updateFor(stream.userId, message.recordId) }));
    }
  }
}
