import { normalizeCode } from '@form-approval/core';
import { endpoints } from '@form-approval/core/api';
import { z } from 'zod';

const person = endpoints['POST /users'].body.shape;

const timeZone = z.string().refine(isTimeZone, 'Use a time zone name, such as Europe/Berlin.').transform(withUsualCase);
const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'Use a currency code, such as EUR.');

export const settingsSchema = z.object({ timeZone, currency }).partial();

export const adminSchema = z.object({ email: person.email, name: person.name.optional() });

export const newCompanySchema = z.object({
  name: person.name,
  adminEmail: person.email,
  adminName: person.name.optional(),
  code: z
    .string()
    .trim()
    .max(64)
    .refine(
      (code) => /^[A-Z\d]{3,32}$/.test(normalizeCode(code)),
      'Use 3 to 32 letters and digits. Spaces and dashes may part them.',
    )
    .optional(),
  timeZone: timeZone.default('UTC'),
  currency: currency.default('USD'),
});

export type NewCompany = z.input<typeof newCompanySchema>;

/** Stands in until the admin gives their name at registration. */
export function nameFromAddress(email: string): string {
  return email.slice(0, email.indexOf('@'));
}

/** `Intl` also swaps some names for older ones, such as Kyiv for Kiev, so only its capitals are taken. */
function withUsualCase(name: string): string {
  const resolved = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  if (resolved.toLowerCase() === name.toLowerCase()) return resolved;
  return name.replace(/(?<=^|[/_])[a-z]/g, (initial) => initial.toUpperCase());
}

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
