import { tzOffset } from '@date-fns/tz';
import type { Company } from '@form-approval/core';

/** What the company's clocks show at that moment, as yyyy-MM-ddTHH:mm. */
export function companyTime({ timeZone }: Pick<Company, 'timeZone'>, at: Date): string {
  return new Date(at.getTime() + tzOffset(timeZone, at) * 60_000).toISOString().slice(0, 16);
}

export function companyDay(company: Pick<Company, 'timeZone'>, at: Date): string {
  return companyTime(company, at).slice(0, 10);
}
