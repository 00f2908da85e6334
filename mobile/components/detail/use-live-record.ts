import { isClosed } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { apiPath } from '@/lib/api';
import { hasCode, isUnreachable } from '@/lib/api/api-error';
import { followStream, POLL_MS, type StreamState } from '@/lib/api/event-stream';
import { cachedRecord, fetchAgain, recordQuery } from '@/lib/cache/record-cache';
import { coalesce } from '@/lib/coalesce';

const REFRESH_GAP_MS = 100;
/** Everyone on a large step has the form open while all the others act on it, so their screens follow less closely. */
const CROWDED_GAP_MS = 3000;

interface LiveRecord {
  query: UseQueryResult<FormRecord>;
  /** Undefined when there is nothing to follow, as on a closed form. */
  stream: StreamState | undefined;
}

/** A record that follows its own stream for as long as its screen is on top. */
export function useLiveRecord(id: string): LiveRecord {
  const [stream, setStream] = useState<StreamState>('connecting');
  const query = useQuery({
    ...recordQuery(id),
    // An event whose fetch failed is not sent again.
    refetchInterval: ({ state }) => stream === 'live' && isUnreachable(state.error) && POLL_MS,
  });
  const onTop = useIsFocused();
  const canChange = query.data !== undefined && !isClosed(query.data) && !hasCode(query.error, 'not_found');
  const follows = onTop && canChange;
  const gapMs = query.data?.steps.some(({ state, omitted }) => state === 'current' && omitted)
    ? CROWDED_GAP_MS
    : REFRESH_GAP_MS;

  useEffect(() => {
    if (!follows) return;
    const lastSeq = (): number => cachedRecord(id)?.version ?? 0;
    const refetch = coalesce(() => fetchAgain(recordQuery(id).queryKey), gapMs);
    const stop = followStream({
      path: apiPath('GET /records/:id/events', { id }),
      resumeAfter: lastSeq,
      onMessage: ({ seq }) => seq > lastSeq() && refetch(),
      onState: setStream,
      onRefused: refetch,
      poll: refetch,
    });
    return () => {
      stop();
      setStream('connecting');
    };
  }, [id, follows, gapMs]);

  return { query, stream: follows ? stream : undefined };
}
