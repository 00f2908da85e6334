import type { FieldErrors } from './refusal';

/** When a company works. */
export interface WorkCalendar {
  /** Monday is 1 and Sunday is 7. */
  workdays: number[];
  workHours: { from: string; to: string };
  holidays: string[];
}

export const DEFAULT_CALENDAR: WorkCalendar = {
  workdays: [1, 2, 3, 4, 5],
  workHours: { from: '09:00', to: '17:00' },
  holidays: [],
};

/** What is wrong with a calendar, by key. */
export function checkCalendar({ workdays, workHours: { from, to } }: WorkCalendar): FieldErrors {
  return {
    ...(workdays.length === 0 && { workdays: 'Choose at least one working day.' }),
    ...(!(from && from < to) && { workHours: 'Choose a start, and an end that is after it.' }),
  };
}

const DAY_MS = 86_400_000;
const FIRST_MONDAY = Date.parse('0001-01-01T00:00Z');

/** Counts from a Monday, so that the remainder by 7 tells the day of the week. */
function dayNumber(day: string): number {
  return (Date.parse(day) - FIRST_MONDAY) / DAY_MS;
}

const weekdayOf = (day: number): number => (day % 7) + 1;

const lostDaysByCalendar = new WeakMap<WorkCalendar, number[]>();

/** The holidays that fall on a working day, as day numbers. */
function lostDaysOf(calendar: WorkCalendar): number[] {
  let days = lostDaysByCalendar.get(calendar);
  if (!days) {
    days = [...new Set(calendar.holidays)].map(dayNumber).filter((day) => calendar.workdays.includes(weekdayOf(day)));
    lostDaysByCalendar.set(calendar, days);
  }
  return days;
}

/** Both end days count. Whole weeks are counted at once, so a span of centuries costs no more than one of days. */
export function countWorkdays(calendar: WorkCalendar, start: string, end: string): number {
  const [first, last] = [dayNumber(start), dayNumber(end)];
  const weeks = Math.floor((last - first + 1) / 7);
  let count = weeks * calendar.workdays.length;
  for (let day = first + weeks * 7; day <= last; day++) if (calendar.workdays.includes(weekdayOf(day))) count++;
  for (const day of lostDaysOf(calendar)) if (day >= first && day <= last) count--;
  return count;
}
