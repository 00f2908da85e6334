import { startTransition, useEffect, useState } from 'react';

const SCREENFUL = 8;
const BATCH = 8;

/** How many items of a long list to mount: a screenful at once, then a few at a time, without holding up the screen. */
export function useGrowingCount(total: number): number {
  const [count, setCount] = useState(SCREENFUL);
  useEffect(() => {
    if (count >= total) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + BATCH)));
    return () => clearTimeout(timer);
  }, [count, total]);
  return count;
}
