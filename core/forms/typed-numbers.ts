import { isObject, isString } from './kinds/kind';
import { formatNumber } from './number-format';

/** What a draft holds in place of a number while the typed text cannot be read, so that the text is not lost. */
export interface UnreadableNumber {
  typed: string;
  problem: 'ambiguous' | 'malformed';
}

export const UNREADABLE_MESSAGES: Record<UnreadableNumber['problem'], string> = {
  ambiguous: 'This could mean two amounts. Type it without thousands separators.',
  malformed: 'Enter a number.',
};

export function isUnreadableNumber(value: unknown): value is UnreadableNumber {
  return isObject(value) && isString(value.typed) && (value.problem === 'ambiguous' || value.problem === 'malformed');
}

/** The zeros of the Arabic, Persian, Devanagari, Bengali, Thai and Myanmar digits that phone keypads offer. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Rewrites a number with ASCII digits and marks. Spaces and apostrophes, which only ever group, become "_". */
function toAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u1049]/g, (character) => {
      const digit = ZEROS.map((zero) => character.charCodeAt(0) - zero).find((offset) => offset >= 0 && offset <= 9);
      return digit === undefined ? character : String(digit);
    })
    .replace(/[$¢£¤¥฿\u20a0-\u20c0\u200e\u200f\u061c]/g, '')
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

type Reading = { whole: string; fraction: string } | UnreadableNumber['problem'];

function splitAtDecimalMark(text: string, locale: string): Reading {
  const [, whole = text, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (mark === undefined || whole.includes(mark)) return { whole: text, fraction: '' };

  const { decimal, group } = marksOf(locale);
  const followsAnotherMark = /\D/.test(whole);
  // A keypad may offer only the other mark, and one or two digits after it are never a group of thousands.
  if (mark === decimal || followsAnotherMark || fraction.length < 3 || /^0?$/.test(whole)) return { whole, fraction };
  return mark === group && isGrouped(text) ? { whole: text, fraction: '' } : 'ambiguous';
}

/** Reads typed text as the value of a number or money field, by the device's locale. It never guesses. */
export function readTypedNumber(
  typed: string,
  type: 'number' | 'money',
  locale: string,
): number | string | UnreadableNumber | undefined {
  if (typed.trim() === '') return undefined;
  const [, sign, text] = /^(-?)([\d.,_]{1,40})$/.exec(toAscii(typed)) ?? [];
  if (text === undefined || !/\d/.test(text)) return { typed, problem: 'malformed' };

  const reading = splitAtDecimalMark(text, locale);
  if (isString(reading)) return { typed, problem: reading };
  const { whole, fraction } = reading;
  if (/\D/.test(whole) && !isGrouped(whole)) return { typed, problem: 'malformed' };

  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const decimal = `${sign ?? ''}${digits}.${fraction.padEnd(2, '0')}`;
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

/**
 * The text to carry on with when the user edits what `writeTypedNumber` wrote. One key would leave its thousands
 * separators in the wrong places, where they could pass for a decimal mark, so they go. A paste is left as it is.
 */
export function continueTypedNumber(written: string, edited: string, locale: string): string {
  const [shorter, longer] = written.length < edited.length ? [written, edited] : [edited, written];
  const isOneKey = Array.from(longer).some((_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter);
  const { group } = marksOf(locale);
  return isOneKey && toAscii(written).includes(group) ? toAscii(edited).replaceAll(group, '') : edited;
}
