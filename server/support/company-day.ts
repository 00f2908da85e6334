import { tzOffset } from '@date-fns/tz';
import type { Company } from '@form-approval/core';

const MINUTE_MS = 60_000;

// Asking for an offset is slow, and most calls ask about the present minute.
const latestByZone = new Map<string, { minute: number; time: string }>();

/** What the company's clocks show at that moment, as yyyy-MM-ddTHH:mm. */
export function companyTime({ timeZone }: Pick<Company, 'timeZone'>, at: Date): string {
  const minute = Math.floor(at.getTime() / MINUTE_MS);
  const latest = latestByZone.get(timeZone);
  if (latest?.minute === minute) return latest.time;
  const time = new Date((minute + tzOffset(timeZone, at)) * MINUTE_MS).toISOString().slice(0, 16);
  latestByZone.set(timeZone, { minute, time });
  return time;
}

export function companyDay(company: Pick<Company, 'timeZone'>, at: Date): string {
  return companyTime(company, at).slice(0, 10);
}
