import { setImmediate as nextTurn } from 'node:timers/promises';

const BATCH_SIZE = 100;

/** Works through many items a batch at a time, and lets other calls in between the batches. */
export async function forEachBatch<Item>(items: Iterable<Item>, handle: (batch: Item[]) => unknown): Promise<void> {
  const all = [...items];
  for (let start = 0; start < all.length; start += BATCH_SIZE) {
    if (start > 0) await nextTurn();
    await handle(all.slice(start, start + BATCH_SIZE));
  }
}
