import { randomBytes } from 'node:crypto';

const PROCESS_TAG = randomBytes(6).toString('hex');
let sequence = 0;

/** A unique id that sorts by time, so that new rows land at the end of an index. */
export function orderedId(now: Date): string {
  return firstIdAt(now) + sortable(sequence++) + PROCESS_TAG;
}

/** Sorts after the ids of earlier times and before the rest. */
export function firstIdAt(time: Date): string {
  return sortable(time.getTime());
}

function sortable(count: number): string {
  return count.toString(36).padStart(9, '0');
}
