import { readSerialSearch, type Directory, type SerialSearch } from '@form-approval/core';
import type { RecordFilter } from '@form-approval/core/api';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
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

/** A record matches `q` by its `serial` or its `applicantIds`, or else by its `words`. */
export interface Search extends Omit<RecordFilter, 'from' | 'to' | 'q'>, Span {
  serial?: SerialSearch;
  applicantIds?: string[];
  words: string[];
}

const later = (a: string, b: string): string => (a > b ? a : b);
export const earlier = (a: string, b: string): string => (a < b ? a : b);

/** Dates become a span of positions. Text that is not the start of a serial number may be a name. */
export async function readFilter(
  { from = '', to = '', q, ...rest }: RecordFilter,
  directory: Directory,
): Promise<Search> {
  const serial = q ? readSerialSearch(q) : undefined;
  return {
    templateId: rest.templateId,
    status: rest.status,
    serial,
    applicantIds: q && !serial ? await findIdsByName(directory, q) : undefined,
    words: q ? typedWords(q) : [],
    floor: dayPrefix(from),
    ceiling: dayPrefix(to) + END,
  };
}

/** The day in a serial number narrows the span in which to look for it. */
export function spanOfSerial({ floor, ceiling, serial }: Search): Span {
  const day = serial?.dayStart ?? '';
  return { floor: later(floor, day), ceiling: earlier(ceiling, day + END) };
}

/** The first `count` of these positions, each once, in the order of every view but To Do. */
export function newestOf(positions: string[], count?: number): string[] {
  return [...new Set(positions)].sort().reverse().slice(0, count);
}

export function within({ floor, ceiling }: Span): Condition {
  return (eb) => eb.and([eb('records.position', '>=', floor), eb('records.position', '<', ceiling)]);
}

/** Everything but the span. */
export function matching(db: CompanyDb, { templateId, status, serial, applicantIds }: Partial<Search>): Condition {
  return (eb) =>
    eb.and([
      ...(templateId ? [eb('templateId', '=', templateId)] : []),
      ...(status ? [eb('records.status', '=', status)] : []),
      ...(serial ? [eb.between('serialNo', serial.serialStart, serial.serialStart + END)] : []),
      ...(applicantIds ? [db.isAmong('applicantId', applicantIds)] : []),
    ]);
}
