import { isBlankText, isSameText, withAsciiDigits } from '../text';
import { isObject, isString } from './kinds/kind';
import { currencySigns, formatNumber } from './number-format';

/** What a draft holds in place of a number while the typed text cannot be read, so that the text is not lost. */
export interface UnreadableNumber {
  typed: string;
  problem: 'ambiguous' | 'malformed' | 'currency';
}

/** A number, an amount as decimal text, or undefined for an empty input. */
export type TypedNumber = number | string | UnreadableNumber | undefined;

export const UNREADABLE_MESSAGES: Record<UnreadableNumber['problem'], string> = {
  ambiguous: 'This could mean two amounts. Type it without thousands separators.',
  malformed: 'Enter a number.',
  currency: 'This is another currency. Convert the amount to the one shown.',
};

export function isUnreadableNumber(value: unknown): value is UnreadableNumber {
  return (
    isObject(value) &&
    isString(value.typed) &&
    isString(value.problem) &&
    Object.hasOwn(UNREADABLE_MESSAGES, value.problem)
  );
}

/** Rewrites a number with ASCII digits and marks. Spaces and apostrophes, which only ever group, become "_". */
function toAscii(text: string): string {
  return withAsciiDigits(text)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(/\u2212/g, '-')
    .replace(/\u066b/g, '.')
    .replace(/[\s'’\u066c]/g, '_');
}

/** In threes, or in the Indian way (12,34,567). */
function isGrouped(whole: string): boolean {
  const marks = new Set(whole.replace(/\d/g, ''));
  return marks.size === 1 && /^([1-9]\d{0,2}(\D\d{3})+|[1-9]\d?(\D\d{2})+\D\d{3})$/.test(whole);
}

function marksOf(locale: string): { decimal: string; group: string } {
  const marks = toAscii(formatNumber(1234567.5, locale)).replace(/\d/g, '');
  return { decimal: marks.slice(-1), group: marks.charAt(0) };
}

type NumberParts = { whole: string; fraction: string } | UnreadableNumber['problem'];

function splitAtDecimalMark(text: string, locale: string): NumberParts {
  const [, whole = text, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (mark === undefined || whole.includes(mark)) return { whole: text, fraction: '' };

  const { decimal, group } = marksOf(locale);
  const followsAnotherMark = /\D/.test(whole);
  // A keypad may offer only the other mark, and one or two digits after it are never a group of thousands.
  if (mark === decimal || followsAnotherMark || fraction.length < 3 || /^0?$/.test(whole)) return { whole, fraction };
  return mark === group && isGrouped(text) ? { whole: text, fraction: '' } : 'ambiguous';
}

const CURRENCY_SIGN = /[$¢£¤¥฿\u20a0-\u20c0]/;

/** A minus, a unit, the figures and a unit, of which only the figures must be there. */
const TYPED_NUMBER = /^(-?)([^\d.,_-]{0,5})_?(-?)([\d.,_]{1,40}?)_?([^\d.,_-]{0,5})$/;

/**
 * Reads typed text as the value of a number or money field, by the device's locale. It never guesses. An amount may
 * carry the sign or the code of its own currency, and no other.
 */
export function readTypedNumber(
  typed: string,
  type: 'number' | 'money',
  locale: string,
  currency?: string,
): TypedNumber {
  if (isBlankText(typed)) return undefined;
  const [, outerMinus = '', before = '', innerMinus = '', text = '', after = ''] =
    TYPED_NUMBER.exec(toAscii(typed)) ?? [];
  const [sign, unit] = [outerMinus + innerMinus, before + after];
  // The dot in “Rs.50” may end the abbreviation or start the decimals.
  if (!/\d/.test(text) || sign.length > 1 || /\p{L}\.\d/u.test(typed)) return { typed, problem: 'malformed' };
  if (unit && !(currency && currencySigns(currency, locale).some((own) => isSameText(own, unit)))) {
    return { typed, problem: currency && CURRENCY_SIGN.test(unit) ? 'currency' : 'malformed' };
  }

  const parts = splitAtDecimalMark(text, locale);
  if (isString(parts)) return { typed, problem: parts };
  const { whole, fraction } = parts;
  if (/\D/.test(whole) && !isGrouped(whole)) return { typed, problem: 'malformed' };

  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const decimal = `${sign}${digits}.${fraction.padEnd(2, '0')}`;
  return type === 'money' ? decimal : Number(decimal);
}

/** The text that an input shows for a number or money value. Reading it back gives the same value. */
export function writeTypedNumber(value: unknown, locale: string): string {
  if (isUnreadableNumber(value)) return value.typed;
  if (typeof value === 'number') return formatNumber(value, locale);

  const [, sign = '', whole, fraction] = (isString(value) && /^(-?)(\d+)(?:\.(\d+))?$/.exec(value)) || [];
  if (whole === undefined) return '';
  const grouped = Number.isSafeInteger(Number(whole)) ? toAscii(formatNumber(Number(whole), locale)) : whole;
  return `${sign}${grouped.replace(/_/g, '\u00a0')}${marksOf(locale).decimal}${fraction ?? '00'}`;
}

/** The places of the thousands separators in what `writeTypedNumber` wrote. */
export function findSeparators(written: string, locale: string): number[] {
  const { group } = marksOf(locale);
  return written.split('').flatMap((character, at) => (toAscii(`0${character}0`) === `0${group}0` ? at : []));
}
