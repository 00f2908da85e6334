import { withSteps } from '@form-approval/core';
import type { EndpointName, FormRecord, Page, RecordSummary, Setup } from '@form-approval/core/api';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

/** One of the server's answers, as the device keeps it. */
export interface CachedAnswer {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** A row's position was not kept. With all of them alike, the rows stay in their order until the list is fetched. */
function upgradeRows(page: Page<RecordSummary>): Page<RecordSummary> {
  return { ...page, items: page.items.map((row) => ({ ...row, holderCount: row.holders.length, position: '' })) };
}

/** By endpoint, what differs today from what release 0.1.0 kept: the data, the key that it is found by, or both. */
const CHANGES: Partial<Record<EndpointName, (answer: CachedAnswer) => Partial<CachedAnswer>>> = {
  'GET /records'({ data }) {
    const list = data as InfiniteData<Page<RecordSummary>>;
    return { data: { ...list, pages: list.pages.map(upgradeRows) } };
  },
  'GET /records/:id'({ data }) {
    const record = data as Omit<FormRecord, 'steps'>;
    const counts = { version: record.timeline.length, commentCount: record.comments.length, partial: false };
    return { data: withSteps({ ...record, ...counts }, record.template.route) };
  },
  'GET /setup': ({ data }) => ({ data: { ...(data as Setup), rolesWithGaps: [] } }),
  // This is the admins' list, which is paged. `kept-templates.ts` takes over the New tab's.
  'GET /templates': ({ queryKey: [, input, paged] }) =>
    paged ? { queryKey: ['GET /templates/summaries', input, paged] } : {},
};

/** Brings an answer that release 0.1.0 kept into today's shape, so that it still shows offline. */
export function upgradeCachedAnswer(answer: CachedAnswer): CachedAnswer {
  return { ...answer, ...CHANGES[answer.queryKey[0] as EndpointName]?.(answer) };
}
