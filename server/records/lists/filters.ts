import { readSerialSearch, type Directory, type SerialSearch } from '@form-approval/core';
import type { RecordFilter } from '@form-approval/core/api';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { CompanyDb, Tables } from '../../db';
import { findIdsByName } from '../../directory/search-people';
import { dayPrefix, END } from '../positions';

export type Condition = (eb: ExpressionBuilder<Tables, 'records'>) => Expression<SqlBool>;

/** The positions from `floor` up to, but not including, `ceiling`. */
export interface Span {
  floor: string;
  ceiling: string;
}

export interface Search extends Omit<RecordFilter, 'from' | 'to' | 'q'>, Span {
  serial?: SerialSearch;
  applicantIds?: string[];
}

const later = (a: string, b: string): string => (a > b ? a : b);
export const earlier = (a: string, b: string): string => (a < b ? a : b);

/** Dates, and the day in a serial number, become a span of positions. Other text is taken for a name. */
export function readFilter({ from = '', to = '', q, ...rest }: RecordFilter, directory: Directory): Search {
  const serial = q ? readSerialSearch(q) : undefined;
  const serialDay = serial?.dayStart ?? '';
  return {
    templateId: rest.templateId,
    status: rest.status,
    serial,
    applicantIds: q && !serial ? findIdsByName(directory, q) : undefined,
    floor: later(dayPrefix(from), serialDay),
    ceiling: earlier(dayPrefix(to) + END, serialDay + END),
  };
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
