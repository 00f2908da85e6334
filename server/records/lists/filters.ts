import { readSerialSearch, type Directory, type SerialSearch } from '@form-approval/core';
import type { RecordFilter } from '@form-approval/core/api';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { CompanyDb, Tables } from '../../db';
import { findIdsByName } from '../../directory/search-people';
import { typedWords } from '../../support/search-words';
import { dayPrefix, END } from '../positions';

export type Condition = (eb: ExpressionBuilder<Tables, 'records'>) => Expression<SqlBool>;

/** The positions from `floor` up to, but not including, `ceiling`. */
export interface Span {
  floor: string;
  ceiling: string;
}

/** What a view is sorted by: the first submit, the closing, or the reader's own part, which lies between the two. */
export type Order = 'submitted' | 'part' | 'closed';

/**
 * Its own span is of positions in the view's order. A record matches `q` by its `serial` or its `applicantIds`, or else
 * by its `words`.
 */
export interface Search extends Pick<RecordFilter, 'templateId' | 'status'>, Span {
  order: Order;
  /** The days of the first submit and of the closing, where the order does not already see to them. */
  submitted?: Span;
  closed?: Span;
  serial?: SerialSearch;
  applicantIds?: string[];
  words: string[];
}

const later = (a: string, b: string): string => (a > b ? a : b);
export const earlier = (a: string, b: string): string => (a < b ? a : b);

const spanOfDays = (from = '', to = ''): Span => ({ floor: dayPrefix(from), ceiling: dayPrefix(to) + END });

const overlapOf = (a: Span, b = a): Span => ({
  floor: later(a.floor, b.floor),
  ceiling: earlier(a.ceiling, b.ceiling),
});

/** Dates become spans of positions. Text that is not the start of a serial number may be a name. */
export async function readFilter(filter: RecordFilter, order: Order, directory: Directory): Promise<Search> {
  const { templateId, status, from, to, closedFrom, closedTo, q } = filter;
  const serial = q ? readSerialSearch(q) : undefined;
  // Nothing happens to a record before its first submit, or after its closing.
  const lifetime = spanOfDays(from, closedTo);
  const spans = { submitted: spanOfDays(from, to), part: lifetime, closed: spanOfDays(closedFrom, closedTo) };
  return {
    ...overlapOf(spans[order], lifetime),
    order,
    submitted: order !== 'submitted' && (from ?? to) ? spans.submitted : undefined,
    closed: order !== 'closed' && (closedFrom ?? closedTo) ? spans.closed : undefined,
    templateId,
    status,
    serial,
    applicantIds: q && !serial ? await findIdsByName(directory, q) : undefined,
    words: q ? typedWords(q) : [],
  };
}

/** The day in a serial number is that of the first submit, which narrows where to look for it. */
export function narrowToSerial(search: Search): Search {
  const { serial, order, submitted } = search;
  if (!serial) return search;
  const days = spanOfDays(serial.dayStart, serial.dayStart);
  if (order === 'submitted') return { ...search, ...overlapOf(search, days) };
  return { ...search, floor: later(search.floor, days.floor), submitted: overlapOf(days, submitted) };
}

/** The first `count` of these positions, each once, in the order of every view but To Do. */
export function newestOf(positions: string[], count?: number): string[] {
  return [...new Set(positions)].sort().reverse().slice(0, count);
}

export function within(position: string | Expression<string>, { floor, ceiling }: Span): Expression<SqlBool> {
  const value = typeof position === 'string' ? sql.ref(position) : position;
  return sql`(${value} >= ${floor} and ${value} < ${ceiling})`;
}

/** Everything but the search's own span. */
export function matching(db: CompanyDb, search: Partial<Search>): Condition {
  const { templateId, status, submitted, closed, serial, applicantIds } = search;
  return (eb) =>
    eb.and([
      ...(templateId ? [eb('templateId', '=', templateId)] : []),
      ...(status ? [eb('records.status', '=', status)] : []),
      ...(submitted ? [within('records.position', submitted)] : []),
      ...(closed ? [within('closedPosition', closed)] : []),
      ...(serial ? [eb.between('serialNo', serial.serialStart, serial.serialStart + END)] : []),
      ...(applicantIds ? [db.isAmong('applicantId', applicantIds)] : []),
    ]);
}
