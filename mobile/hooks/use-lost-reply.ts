import { useEffect, useEffectEvent } from 'react';

import { isUnreachable } from '@/lib/api/api-error';

/** Finishes an action whose call got no answer, as soon as live data shows that it went through all the same. */
export function useLostReply(error: unknown, wentThrough: boolean, finish: () => void): void {
  const wasLost = wentThrough && isUnreachable(error);
  const onLost = useEffectEvent(finish);
  useEffect(() => {
    if (wasLost) onLost();
  }, [wasLost]);
}
