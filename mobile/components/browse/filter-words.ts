import { formatDay, RECORD_STATUS_LABELS } from '@form-approval/core';
import type { RecordFilter, Sent } from '@form-approval/core/api';

export type ExportQuery = Sent<'GET /records/export', 'query'>;

/** In any script, these leave room for the status and the dates in the 255 bytes of a file's name. */
const NAME_IN_TITLE = 32;
const SEARCH_IN_TITLE = 14;

/** Each filter that is in force, with its key. */
export function describeFilters(filter: RecordFilter, templateName = 'One template'): [key: string, words: string][] {
  const { templateId, status, from, to, closedFrom, closedTo, q } = filter;
  return Object.entries({
    templateId: templateId && templateName,
    status: status && RECORD_STATUS_LABELS[status],
    from: from && `From ${formatDay(from)}`,
    to: to && `To ${formatDay(to)}`,
    closedFrom: closedFrom && `Closed from ${formatDay(closedFrom)}`,
    closedTo: closedTo && `Closed to ${formatDay(closedTo)}`,
    q: q && `Matching “${q}”`,
  } satisfies Record<keyof RecordFilter, unknown>).filter((entry): entry is [string, string] => !!entry[1]);
}

/** A file's name has every filter in it, so that a part of a month never passes for the whole. */
export function exportTitle(
  { table, status, from, to, closedFrom, closedTo, q }: ExportQuery,
  templateName = 'Records',
): string {
  const cut = (text: string, length: number): string => Array.from(text).slice(0, length).join('');
  const parts = [
    cut(templateName, NAME_IN_TITLE),
    table && 'lines',
    status && RECORD_STATUS_LABELS[status].toLowerCase(),
    from && `from ${from}`,
    to && `to ${to}`,
    (closedFrom ?? closedTo) && 'closed',
    closedFrom && `from ${closedFrom}`,
    closedTo && `to ${closedTo}`,
    q && `matching ${cut(q, SEARCH_IN_TITLE)}`,
  ];
  return parts.filter(Boolean).join(' ');
}
