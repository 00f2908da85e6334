import { z } from 'zod';
import { LIMITS } from './limits';
import { checkLength, trimText } from './text';

export const id = z.string().min(1).max(100);
/** An id that the client picks, so that a retry names the same thing. */
export const clientId = z.guid('Use a UUID.').toLowerCase();
export const instant = z.iso.datetime();
export const day = z.iso.date('Use a date such as 2027-01-05.');

/** Turns one of the plain rules, which the phone runs too, into a check on a schema. */
export function rule<T>(problemWith: (value: T) => string | undefined): z.core.$ZodCheck<T> {
  return z.superRefine<T>((value, context) => {
    const message = problemWith(value);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

export function textUpTo(limit: number): z.ZodString {
  return z
    .string()
    .overwrite(trimText)
    .check(rule((text: string) => checkLength(text, limit)));
}

export function listUpTo<T extends z.ZodType>(item: T, limit: number, things: string): z.ZodArray<T> {
  return z.array(item).max(limit, `Use at most ${limit} ${things}.`);
}

export const name = textUpTo(LIMITS.nameLength).min(1, 'Enter a name.');
