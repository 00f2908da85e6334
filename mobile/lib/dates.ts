import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A `yyyy-MM-dd` day or an ISO instant, as "5 Jan 2027". */
export function formatDay(dayOrInstant: string): string {
  return format(parseISO(dayOrInstant), 'd MMM yyyy');
}

/** An ISO instant on the device's clock, as "5 Jan 2027, 14:30". */
export function formatInstant(instant: string): string {
  return format(parseISO(instant), 'd MMM yyyy, HH:mm');
}

/** The day that a date falls on where the device is, as `yyyy-MM-dd`. */
export function toDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
