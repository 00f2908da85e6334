import type { FormRecord, RecordSummary } from '@form-approval/core/api';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { personName } from '@/components/timeline/progress-words';
import { apiPages, apiQuery } from '@/lib/cache/queries';
import { isDealtWith, prefetchRecord } from '@/lib/cache/record-cache';

import { describeTaskEnd, type Task } from './use-task';

/** An approver's way through To Do, in which each decision opens the next form. */
export interface Run {
  skippedIds: string[];
  /** The form before this one, and what became of it. */
  previous: { id: string; skipped: boolean; words: string };
}

export interface RunProps {
  run: Run | undefined;
  onGoOn: (recordId: string, run: Run) => void;
}

export interface Queue {
  /** Undefined until To Do is known. */
  rest: { next: RecordSummary | undefined; count: number; skipped: number } | undefined;
  goOn: () => void;
}

/** What else waits for the approver of this form. During a run it goes on as soon as they are done here. */
export function useQueue(record: FormRecord, { isApprover, offered, end }: Task, { run, onGoOn }: RunProps): Queue {
  // The user's stream says when these are out of date.
  const options = { enabled: isApprover || run !== undefined, staleTime: Infinity };
  const list = useInfiniteQuery({ ...apiPages('GET /records', { query: { view: 'todo' } }), ...options });
  const total = useQuery({ ...apiQuery('GET /records/counts'), ...options }).data?.todo ?? 0;
  const { hasNextPage, isFetching, isError, fetchNextPage } = list;

  const skippedIds = run?.skippedIds ?? [];
  const others = list.data?.pages
    .flatMap(({ items }) => items)
    .filter((row) => row.id !== record.id && !isDealtWith(row));
  const unseen = others?.filter(({ id }) => !skippedIds.includes(id)) ?? [];
  const skipped = (others?.length ?? 0) - unseen.length;
  const [next] = unseen;
  const count = hasNextPage ? Math.max(total - skipped - (offered ? 1 : 0), unseen.length) : unseen.length;

  function goOn(): void {
    if (!next) return;
    const form = `${record.template.name} from ${personName({ record }, record.applicantId)}`;
    const words = offered ? `You skipped ${form}.` : describeTaskEnd(end ?? 'gone', form);
    AccessibilityInfo.announceForAccessibility(words);
    onGoOn(next.id, {
      skippedIds: offered ? [...skippedIds, record.id] : skippedIds,
      previous: { id: record.id, skipped: !end || end === 'gone', words },
    });
  }

  // The next form opens only right after the user's own action. One that opened later could catch a stray tap.
  const isDone = run !== undefined && end !== undefined && end !== 'gone';
  const onDone = useEffectEvent(goOn);
  useLayoutEffect(() => {
    if (isDone) onDone();
  }, [isDone]);

  const soonNeededId = (run ?? end) && next?.id;
  useEffect(() => {
    if (soonNeededId) prefetchRecord(soonNeededId);
  }, [soonNeededId]);

  const runsShort = run !== undefined && !next && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (runsShort) void fetchNextPage();
  }, [runsShort, fetchNextPage]);

  return { rest: others && { next, count, skipped }, goOn };
}
