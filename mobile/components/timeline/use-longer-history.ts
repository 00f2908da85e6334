import type { RecordExtent } from '@form-approval/core/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '@/lib/api';

import type { RecordView } from './progress-words';

/** How many more comments, events or people one tap brings. */
export const MORE_AT_ONCE = 50;

interface LongerHistory {
  /** The given view until the longer record has arrived. */
  view: RecordView;
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

/** Fetches more of a brief record's history once `extent` is given, and again whenever the record changes. */
export function useLongerHistory(view: RecordView, extent: RecordExtent | undefined): LongerHistory {
  const { id, version } = view.record;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['longer history', id, version, extent],
    queryFn: ({ signal }) => api('GET /records/:id', { params: { id }, query: extent, signal }),
    enabled: extent !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    view: extent && data ? { ...view, record: data } : view,
    isLoading: isFetching,
    error,
    retry: () => void refetch(),
  };
}
