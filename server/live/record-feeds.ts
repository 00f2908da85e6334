import { setImmediate as nextTurn } from 'node:timers/promises';
import type { RecordEvent } from '@form-approval/core';
import type { Services } from '../services';
import { forEachBatch } from '../support/for-each-batch';
import { frameOf, type EventStream } from './event-stream';
import { loadTimelines } from './load-timelines';
import { StreamGroups } from './stream-groups';

interface Follower {
  stream: EventStream;
  recordId: string;
  /** The number of the last event that it has. */
  seenSeq: number;
}

/**
 * The streams of single records. A broadcast only says which record to look at: the events always come from the
 * database, and each stream is sent those after its last. So late, repeated and lost broadcasts make no gap or repeat.
 */
export class RecordFeeds {
  readonly #services: Services;
  readonly #logFailure: (error: unknown) => void;
  readonly #followers = new StreamGroups<Follower>();
  #changed = new Set<string>();

  constructor(services: Services, logFailure: (error: unknown) => void) {
    this.#services = services;
    this.#logFailure = logFailure;
  }

  follow(stream: EventStream, recordId: string, seenSeq: number): void {
    void stream.closed.then(this.#followers.add(keyOf(stream.companyId, recordId), { stream, recordId, seenSeq }));
    // Even with nothing to replay, the record may have changed since the caller's right to it was checked.
    this.noteChange(stream.companyId, recordId);
  }

  /** The changes of one turn of the event loop share their queries. */
  noteChange(companyId: string, recordId: string): void {
    const key = keyOf(companyId, recordId);
    if (this.#followers.of(key).length === 0) return;
    if (this.#changed.size === 0) this.#refreshChanged().catch(this.#logFailure);
    this.#changed.add(key);
  }

  /** Sends whatever any stream has missed, and ends those whose user may no longer see the record. */
  refreshAll(): Promise<void> {
    // Sorted, so that a batch spans few companies.
    return this.#refresh([...this.#followers.keys()].sort());
  }

  async #refreshChanged(): Promise<void> {
    await nextTurn();
    const keys = this.#changed;
    this.#changed = new Set();
    await this.#refresh(keys);
  }

  #refresh(keys: Iterable<string>): Promise<void> {
    return forEachBatch(keys, async (batch) => {
      const followers = batch.flatMap((key) => this.#followers.of(key));
      for (const companyId of new Set(followers.map(({ stream }) => stream.companyId))) {
        await this.#catchUp(
          companyId,
          followers.filter(({ stream }) => stream.companyId === companyId),
        );
      }
    });
  }

  async #catchUp(companyId: string, followers: Follower[]): Promise<void> {
    const requests = followers.map(({ stream, recordId, seenSeq }) => ({ userId: stream.userId, recordId, seenSeq }));
    const timelines = await loadTimelines(this.#services, companyId, requests);
    followers.forEach((follower, index) => {
      const timeline = timelines[index];
      if (timeline) sendMissed(follower, timeline);
      else follower.stream.end();
    });
  }
}

function keyOf(companyId: string, recordId: string): string {
  return `${companyId} ${recordId}`;
}

function sendMissed(follower: Follower, timeline: RecordEvent[]): void {
  const { stream, recordId, seenSeq } = follower;
  const missed = timeline.filter(({ seq }) => seq > seenSeq);
  if (missed.length === 0) return;
  follower.seenSeq += missed.length;
  const frames = missed.map(({ seq, type, status, currentStep }) =>
    frameOf({ recordId, seq, type, status, currentStep }, seq),
  );
  stream.write(frames.join(''));
}
