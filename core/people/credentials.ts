import { countCodePoints } from '../text';

export const PASSWORD_LENGTH = { min: 12, max: 128 } as const;

/** The characters of RFC 5322's unquoted form, with the letters and digits of any script. */
const EMAIL = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)+$/u;
/** A dot may only stand between other characters. */
const STRAY_DOT = /^\.|\.[.@]/;
const NOT_AN_EMAIL = 'Enter an e-mail address, such as name@company.com.';

/** Said of an unknown and of a suspended company alike. */
export const NOT_REGISTERED = 'Your company is not registered for this service.';

/** Company and invitation codes ignore letter case, spaces and dashes. */
export function normalizeCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\-\u2010-\u2015\u2212]/g, '')
    .toUpperCase();
}

/** An address as its owner would type it, without what mail programs, word processors and keyboards add. */
export function normalizeEmail(typed: string): string {
  return typed
    .replace(/[´ʼ‘’]/g, "'")
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .toLowerCase()
    .replace(/^(\s*mailto:)+/, '')
    .trim();
}

export function checkEmail(typed: string): string | undefined {
  const email = normalizeEmail(typed);
  const wellFormed = email.length <= 254 && EMAIL.test(email) && !STRAY_DOT.test(email);
  return wellFormed ? undefined : NOT_AN_EMAIL;
}

/** For the address of an account that exists. A stored one need not pass `checkEmail`, and its owner must get in. */
export function checkAccountEmail(typed: string): string | undefined {
  return /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(normalizeEmail(typed)) ? undefined : NOT_AN_EMAIL;
}

/** The server also refuses common passwords, whose list is too large for the phone. */
export function checkPassword(password: string): string | undefined {
  const { min, max } = PASSWORD_LENGTH;
  const length = countCodePoints(password);
  return length >= min && length <= max ? undefined : `Use ${min} to ${max} characters.`;
}

/** Staff numbers are compared without letter case or width. */
export function staffNoKey(staffNo: string): string {
  return staffNo.normalize('NFKC').toLowerCase();
}

export function checkStaffNo(staffNo: string): string | undefined {
  return staffNoKey(staffNo).includes('@') ? 'A staff number cannot have an @ in it.' : undefined;
}
