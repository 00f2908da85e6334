import { keyValuesOf, resolveForm, searchFor, searchTextsOf } from '@form-approval/core';
import type { RecordSummary } from '@form-approval/core/api';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { currentFormulaContext } from '@/components/fields/formula-context';
import { useRecordList } from '@/components/records/use-record-list';
import { cachedRecord } from '@/lib/cache/record-cache';
import { locale } from '@/lib/device/locale';
import { useMe } from '@/stores/session';

import { hasUnsavedWork, type Draft } from './draft';
import { findDraft, listDrafts, loadDrafts, onDraftsChange } from './draft-store';
import { refreshDraft } from './draft-sync';

export interface DraftRow extends Pick<
  RecordSummary,
  'id' | 'title' | 'category' | 'icon' | 'urgent' | 'keyValues' | 'updatedAt'
> {
  /** It holds something that the server lacks. */
  onDeviceOnly?: boolean;
}

/** Returned forms have a segment of their own. */
const isListed = ({ round, isKept }: Draft): boolean => round === 0 && isKept;

function rowOf(draft: Draft): DraftRow {
  const { id, template, content, updatedAt } = draft;
  const { name: title, category, icon, fields } = template;
  const keyValues = keyValuesOf(
    fields,
    resolveForm(fields, content.values, currentFormulaContext()).values,
    content.people,
  );
  const onDeviceOnly = hasUnsavedWork(draft);
  return { id, title, category, icon, keyValues, updatedAt, urgent: content.urgent, onDeviceOnly };
}

/**
 * A draft that the server's list lacks, or has at another revision, was submitted, deleted or saved on another device.
 * Changes to a returned form are checked too, since they become a draft once it has been resubmitted without them.
 */
async function refreshOutdatedDrafts(listed: readonly RecordSummary[]): Promise<void> {
  await loadDrafts();
  const outdated = listDrafts().filter((draft) =>
    isListed(draft)
      ? !listed.some(({ id, revision }) => id === draft.id && revision === draft.revision)
      : hasUnsavedWork(draft),
  );
  await Promise.all(outdated.map(({ id }) => refreshDraft(id)));
}

/** The server searches only submitted values, so a draft is found by what this device holds of it. */
function textOf({ id, title, keyValues }: DraftRow, currency: string): string {
  const draft = findDraft(id);
  const held = draft ? { ...draft.content, template: draft.template } : cachedRecord(id);
  const answers = held
    ? searchTextsOf(held.template.fields, held.values, { locale, currency, nameOf: (named) => held.people[named] })
    : keyValues.map(({ value }) => value).filter((value) => typeof value === 'string');
  return [title, ...answers].join(' ');
}

/** The device's drafts merged with the server's, latest first, and the query behind the server's. */
export function useDraftRows(q: string | undefined): { rows: DraftRow[]; query: ReturnType<typeof useRecordList> } {
  const query = useRecordList({ view: 'mine', segment: 'draft' });
  const { data, dataUpdatedAt } = query;
  const { currency } = useMe().company;
  const focused = useIsFocused();
  const [drafts, setDrafts] = useState(listDrafts);

  // Only while in sight: under an open form, the list would render on every keystroke.
  useFocusEffect(
    useCallback(() => {
      const stop = onDraftsChange(() => setDrafts(listDrafts()));
      setDrafts(listDrafts());
      loadDrafts().catch(() => undefined);
      return stop;
    }, []),
  );

  useEffect(() => {
    // What fails is tried again with the next answer, and when the draft is opened.
    if (focused && data) refreshOutdatedDrafts(data.pages.flatMap(({ items }) => items)).catch(() => undefined);
  }, [focused, data, dataUpdatedAt]);

  const onServer = data?.pages.flatMap(({ items }) => items) ?? [];
  const isAheadOfList = (draft: Draft): boolean =>
    hasUnsavedWork(draft) || !onServer.some(({ id, revision }) => id === draft.id && revision >= draft.revision);
  const merged = [...onServer, ...drafts.filter(isListed).filter(isAheadOfList).map(rowOf)];
  const rows = [...new Map<string, DraftRow>(merged.map((row) => [row.id, row])).values()].filter(
    (row) => !q || searchFor(q).matches(textOf(row, currency)),
  );
  return { rows: rows.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)), query };
}
