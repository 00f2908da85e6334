import { LIMITS, Refusal } from '@form-approval/core';
import type { FastifyBaseLogger, FastifyReply } from 'fastify';
import type { BroadcastListener } from '../db';
import { isDraftChange, parseBroadcast, type Change } from '../notifications/changes';
import type { Services } from '../services';
import { findEndedSessions, type Caller } from '../sessions/authenticate';
import { forEachBatch } from '../support/for-each-batch';
import { EventStream, frameOf, HEARTBEAT } from './event-stream';
import { ListFeeds } from './list-feeds';
import { RecordFeeds } from './record-feeds';
import { StreamGroups } from './stream-groups';

export const HEARTBEAT_MS = 15_000;

/** This process's open streams. It hears every process's changes and hands each to the streams that it concerns. */
export class LiveHub implements BroadcastListener {
  readonly #services: Services;
  readonly #logFailure: (error: unknown) => void;
  /** Both kinds of stream, by user. */
  readonly #open = new StreamGroups<EventStream>();
  readonly #userStreams = new StreamGroups<EventStream>();
  /** The user streams that asked for draft events too. */
  readonly #draftStreams = new StreamGroups<EventStream>();
  /** Those that asked for list updates. */
  readonly #listStreams = new WeakSet<EventStream>();
  /** Those that asked for read events. */
  readonly #readStreams = new WeakSet<EventStream>();
  readonly #lists: ListFeeds;
  readonly #records: RecordFeeds;
  readonly #timer = setInterval(() => this.#beat(), HEARTBEAT_MS).unref();
  #isChecking = false;
  #isClosed = false;

  constructor(services: Services, log: FastifyBaseLogger) {
    this.#services = services;
    this.#logFailure = (error) => log.error({ err: error }, 'updating streams failed');
    this.#lists = new ListFeeds(services, this.#logFailure);
    this.#records = new RecordFeeds(services, this.#logFailure);
  }

  followUser(
    reply: FastifyReply,
    caller: Caller,
    { withDrafts, withLists, withReads }: Record<'withDrafts' | 'withLists' | 'withReads', boolean>,
  ): void {
    const stream = this.#openStream(reply, caller);
    void stream.closed.then(this.#userStreams.add(stream.userId, stream));
    if (withDrafts) void stream.closed.then(this.#draftStreams.add(stream.userId, stream));
    if (withLists) this.#listStreams.add(stream);
    if (withReads) this.#readStreams.add(stream);
  }

  /** Sends the events after `seenSeq`, and then each new one. The caller must be allowed to see the record. */
  followRecord(reply: FastifyReply, caller: Caller, recordId: string, seenSeq: number): void {
    this.#records.follow(this.#openStream(reply, caller), recordId, seenSeq);
  }

  onMessage(text: string): void {
    if (this.#open.isEmpty) return;
    const heard = parseBroadcast(text);
    if ('lostAccessIds' in heard) endAll(heard.lostAccessIds.flatMap((userId) => this.#userStreams.of(userId)));
    else if ('readerId' in heard) this.#deliverRead(heard.readerId);
    else this.#deliver(heard);
  }

  #deliverRead(userId: string): void {
    for (const stream of this.#userStreams.of(userId)) {
      if (this.#readStreams.has(stream)) stream.write(frameOf({ type: 'read' }));
    }
  }

  #deliver({ companyId, message, notification, audience }: Change): void {
    this.#records.noteChange(companyId, message.recordId);
    const streams = isDraftChange(message) ? this.#draftStreams : this.#userStreams;
    for (const [userId, isNotified] of audience) {
      for (const stream of streams.of(userId)) {
        const own = isNotified ? { ...message, notification } : message;
        if (this.#listStreams.has(stream)) this.#lists.send(stream, own);
        else stream.write(frameOf(own));
      }
    }
  }

  /** A user's stream cannot replay. Ending it makes the app connect again and fetch its lists. */
  onGap(): void {
    forEachBatch(this.#userStreams.all(), endAll)
      .then(() => this.#records.refreshAll())
      .catch(this.#logFailure);
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    clearInterval(this.#timer);
    const streams = this.#open.all();
    endAll(streams);
    await Promise.all(streams.map(({ closed }) => closed));
  }

  #openStream(reply: FastifyReply, caller: Caller): EventStream {
    if (this.#isClosed) throw new Refusal('unavailable', 'The server is stopping. Try again shortly.');
    if (this.#open.of(caller.user.id).length >= LIMITS.streamsPerUser) {
      throw new Refusal('rate_limited', `The limit is ${LIMITS.streamsPerUser} open streams. Close one first.`);
    }
    const stream = new EventStream(reply, caller);
    void stream.closed.then(this.#open.add(stream.userId, stream));
    return stream;
  }

  // Heartbeats do not wait for the checks, which a database in trouble can hold up.
  #beat(): void {
    void forEachBatch(this.#open.all(), (streams) => {
      for (const stream of streams) stream.write(HEARTBEAT);
    });
    if (this.#isChecking) return;
    this.#isChecking = true;
    forEachBatch(this.#open.all(), (streams) => this.#endSignedOut(streams))
      .then(() => this.#records.refreshAll())
      .catch(this.#logFailure)
      .finally(() => (this.#isChecking = false));
  }

  async #endSignedOut(streams: EventStream[]): Promise<void> {
    if (this.#isClosed) return;
    const sessions = streams.map(({ tokenHash }) => tokenHash);
    const ended = await findEndedSessions(this.#services, sessions);
    endAll(streams.filter(({ tokenHash }) => ended.has(tokenHash)));
  }
}

function endAll(streams: readonly EventStream[]): void {
  for (const stream of streams) stream.end();
}
