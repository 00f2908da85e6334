import { startTransition, useEffect, useState } from 'react';

const SCREENFUL = 12;
const BATCH = 4;

/** How many items of a long list to mount: a screenful at once, then a few at a time, between the user's keystrokes. */
export function useGrowingCount(total: number): number {
  const [count, setCount] = useState(SCREENFUL);
  useEffect(() => {
    if (count >= total) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + BATCH)));
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}
