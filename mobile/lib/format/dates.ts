import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** An ISO instant on the device's clock, as "5 Jan 2027, 14:30". */
export function formatInstant(instant: string): string {
  return format(parseISO(instant), 'd MMM yyyy, HH:mm');
}

/** Writes ISO instants as the clocks of that zone showed them. A phone is slow to make one, so keep it for a list. */
export function instantFormatIn(timeZone: string): (instant: string) => string {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  return (instant) => clock.format(new Date(instant));
}

interface ZoneFormats {
  day: Intl.DateTimeFormat;
  time: Intl.DateTimeFormat;
}

const formatsByZone = new Map<string, ZoneFormats>();

function makeFormats(timeZone?: string): ZoneFormats {
  return {
    day: new Intl.DateTimeFormat('en-GB', { timeZone, day: '2-digit', month: '2-digit', year: 'numeric' }),
    time: new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
  };
}

function formatsIn(timeZone: string): ZoneFormats {
  let formats = formatsByZone.get(timeZone);
  try {
    formats ??= makeFormats(timeZone);
  } catch {
    // An older phone refuses a newer name, such as Europe/Kyiv. Its own zone is the likeliest to be the company's.
    formats = makeFormats();
  }
  formatsByZone.set(timeZone, formats);
  return formats;
}

/** The day that a date falls on in that zone, as `yyyy-MM-dd`. */
export function dayIn(timeZone: string, date: Date): string {
  return formatsIn(timeZone).day.format(date).split('/').reverse().join('-');
}

/** What the clocks of that zone show at that moment, as `yyyy-MM-ddTHH:mm`. */
export function dateTimeIn(timeZone: string, date: Date): string {
  return `${dayIn(timeZone, date)}T${formatsIn(timeZone).time.format(date)}`;
}

/** The day that a date falls on where the device is, as `yyyy-MM-dd`. */
export function toDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
