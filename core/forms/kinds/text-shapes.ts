import { checkEmail, normalizeEmail } from '../../people/credentials';
import { withAsciiDigits } from '../../text';
import type { Field } from '../schema';
import type { TextFormat } from '../vocabulary';

/** What a format or a mask asks of a text. */
interface TextShape {
  example: string;
  fits: (text: string) => boolean;
  expected: string;
  /** Adds what a person may leave out in typing. The app does this; the server takes only the whole text. */
  complete?: (typed: string) => string;
  /** By default only the outer spaces go. */
  normalize?: (text: string) => string;
  display?: (text: string) => string;
}

/** ISO 13616: with its first four characters moved to the end, and letters as 10 to 35, it leaves 1 when divided by 97. */
function isIban(text: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(text)) return false;
  const digits = (text.slice(4) + text.slice(0, 4)).replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)));
  return BigInt(digits) % 97n === 1n;
}

/** An international number has at most 15 digits, and the shortest local ones have 5. */
function isPhoneNumber(text: string): boolean {
  const { length } = text.replace(/\D/g, '');
  return /^\(?\+?[\d ()./-]+$/.test(text) && length >= 5 && length <= 15;
}

const FORMATS: Record<TextFormat, TextShape> = {
  email: {
    example: 'name@example.com',
    fits: (text) => checkEmail(text) === undefined,
    expected: 'Enter an e-mail address, such as name@example.com.',
    normalize: normalizeEmail,
  },
  phone: {
    example: '+44 20 7946 0000',
    fits: isPhoneNumber,
    expected: 'Enter a phone number, such as +44 20 7946 0000.',
    // A number that is copied from a phone's contacts brings direction marks, and its own spaces and dashes.
    normalize: (text) =>
      withAsciiDigits(text)
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Pd}/gu, '-')
        .trim(),
  },
  url: {
    example: 'https://example.com',
    fits: (text) => /^https?:\/\/[\p{L}\d][\p{L}\p{M}\d.-]*(:\d{1,5})?([/?#]\S*)?$/iu.test(text),
    expected: 'Enter a link, such as https://example.com.',
    complete: (typed) => (/^[\p{L}\d-]+\.[\p{L}\d]/u.test(typed.trim()) ? `https://${typed.trim()}` : typed),
  },
  iban: {
    example: 'GB82 WEST 1234 5698 7654 32',
    fits: isIban,
    expected: 'This is not a valid IBAN. Check it for a typing mistake.',
    normalize: (text) =>
      withAsciiDigits(text)
        .replace(/[\s\p{Cf}]/gu, '')
        .toUpperCase(),
    display: (text) => text.replace(/\s/g, '').replace(/.{4}(?=.)/g, '$& '),
  },
};

const MASK_SLOTS: Partial<Record<string, RegExp>> = { '#': /\d/, A: /\p{L}/u };

export function checkMask(mask: string): string | undefined {
  return /[#A]/.test(mask) ? undefined : 'Use # for each digit and A for each letter, as in AA-####.';
}

/** The text with the mask's own characters put in, or undefined if its digits and letters do not fit. */
function fillMask(mask: string, typed: string): string | undefined {
  const left = Array.from(typed.trim());
  let filled = '';
  for (const symbol of mask) {
    const slot = MASK_SLOTS[symbol];
    const next = left[0] ?? '';
    if (slot && !slot.test(next)) return undefined;
    if (slot ?? next.toUpperCase() === symbol.toUpperCase()) left.shift();
    filled += slot ? next : symbol;
  }
  return left.length === 0 ? filled : undefined;
}

/** For text that gives only what the mask leaves open, with any separators or none. */
function fillSlots(mask: string, typed: string): string | undefined {
  const given = Array.from(withAsciiDigits(typed).replace(/[^\p{L}\d]/gu, ''));
  const filled = mask.replace(/[#A]/g, () => given.shift() ?? '?');
  return given.length === 0 ? fillMask(mask, filled) : undefined;
}

function maskShape(mask: string): TextShape {
  let count = 0;
  const example = mask.replace(/#/g, () => String(++count % 10));
  return {
    example,
    fits: (text) => fillMask(mask, text) === text,
    expected: `Enter it in the form ${example}.`,
    complete: (typed) => fillMask(mask, typed) ?? fillSlots(mask, typed) ?? typed,
  };
}

/** Plain text has none. Nor has a format that only a newer server knows, which that server checks. */
export function textShapeOf({ format, mask }: Field): TextShape | undefined {
  if (format) return FORMATS[format];
  return mask ? maskShape(mask) : undefined;
}
