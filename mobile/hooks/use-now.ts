import { useSyncExternalStore } from 'react';

const TICK_MS = 20_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

const currentTick = (): number => Math.floor(Date.now() / TICK_MS) * TICK_MS;

/** The time, coarse enough to render by. It keeps "waiting 5 minutes" true while the screen stays open. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, currentTick);
}
