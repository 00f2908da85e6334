import { countOf } from '@form-approval/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "today at 14:30", "yesterday at 09:10", "5 Jan at 14:30", and with the year once it is not this one. */
export function describeMoment(instant: string | number, now: number): string {
  const date = new Date(instant);
  const sameYear = date.getFullYear() === new Date(now).getFullYear();
  const day = NEAR_DAYS[differenceInCalendarDays(date, now)] ?? format(date, sameYear ? 'd MMM' : 'd MMM yyyy');
  return `${day} at ${format(date, 'HH:mm')}`;
}

/** "5 minutes", "30 hours", "3 days". Hours last until two days, since "1 day" would cover too much. */
export function describeSpan(ms: number, round: (units: number) => number = Math.floor): string {
  const minutes = round(ms / MINUTE_MS);
  if (minutes < 1) return 'under a minute';
  if (minutes < 60) return countOf(minutes, 'minute');
  const hours = round(ms / HOUR_MS);
  return hours < 48 ? countOf(hours, 'hour') : countOf(round(ms / DAY_MS), 'day');
}

export function describeTimeSince(instant: string, now: number): string {
  return describeSpan(now - Date.parse(instant));
}

/** "just now", "5 minutes ago". */
export function describeAge(instant: string, now: number): string {
  return now - Date.parse(instant) < MINUTE_MS ? 'just now' : `${describeTimeSince(instant, now)} ago`;
}
