import { keyValuesOf } from '@form-approval/core';
import type { RecordSummary } from '@form-approval/core/api';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { mayBeOnServer, type Draft } from '@/lib/drafts/draft';
import { inTurn } from '@/lib/drafts/in-turn';
import { catchUp } from '@/lib/drafts/reconcile';
import { listDrafts, loadDrafts, useDrafts } from '@/stores/drafts';

import { useRecordList } from './use-record-list';

export interface DraftRow extends Pick<
  RecordSummary,
  'id' | 'title' | 'category' | 'icon' | 'urgent' | 'keyValues' | 'updatedAt'
> {
  /** It holds something that the server lacks. */
  onDeviceOnly?: boolean;
}

/** Returned forms have a segment of their own. */
const ownDrafts = (): Draft[] => listDrafts().filter(({ round, state }) => round === 0 && state !== 'untouched');

function rowOf({ id, template, content, updatedAt, state }: Draft): DraftRow {
  const { name: title, category, icon, fields } = template;
  const keyValues = keyValuesOf(fields, content.values);
  return { id, title, category, icon, keyValues, updatedAt, urgent: content.urgent, onDeviceOnly: state === 'changed' };
}

/** The device's drafts merged with the server's, latest first, and the query behind the server's. */
export function useDraftRows(): { rows: DraftRow[]; query: ReturnType<typeof useRecordList> } {
  const query = useRecordList({ view: 'mine', segment: 'draft' });
  const { data, hasNextPage, dataUpdatedAt } = query;
  const focused = useIsFocused();
  const [drafts, setDrafts] = useState(ownDrafts);

  // Only while in sight: under an open form, the list would render on every keystroke.
  useFocusEffect(
    useCallback(() => {
      const stop = useDrafts.subscribe(() => setDrafts(ownDrafts()));
      setDrafts(ownDrafts());
      loadDrafts().catch(() => undefined);
      return stop;
    }, []),
  );

  // A draft that has left the server's list was submitted or deleted, perhaps on another device.
  useEffect(() => {
    if (!focused || !data || hasNextPage) return;
    const listed = new Set(data.pages.flatMap(({ items }) => items.map(({ id }) => id)));
    for (const { id } of ownDrafts().filter((draft) => mayBeOnServer(draft) && !listed.has(draft.id))) {
      inTurn(id, () => catchUp(id)).catch(() => undefined);
    }
  }, [focused, data, hasNextPage, dataUpdatedAt]);

  const onServer = data?.pages.flatMap(({ items }) => items) ?? [];
  const isOutdated = ({ id, state, revision }: Draft): boolean =>
    state === 'saved' && onServer.some((row) => row.id === id && row.revision > revision);
  const merged = [...onServer, ...drafts.filter((draft) => !isOutdated(draft)).map(rowOf)];
  const rows = [...new Map<string, DraftRow>(merged.map((row) => [row.id, row])).values()];
  return { rows: rows.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)), query };
}
