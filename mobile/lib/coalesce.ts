/**
 * Turns a burst of calls into one run of `task`. Calls made during a run, or in the `gapMs` after it, share one more
 * run, so the last call is always followed by a run that began after it.
 */
export function coalesce(task: () => Promise<unknown>, gapMs = 0): () => void {
  let wanted = false;
  let running = false;

  async function run(): Promise<void> {
    while (wanted) {
      wanted = false;
      await Promise.allSettled([task()]);
      if (gapMs > 0) await new Promise((resolve) => setTimeout(resolve, gapMs));
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (running) return;
    running = true;
    queueMicrotask(() => void run());
  };
}
