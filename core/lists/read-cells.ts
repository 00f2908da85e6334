import { readTypedNumber } from '../forms/typed-numbers';
import type { ListCell } from './schema';

/** A locale for each decimal mark. */
const LOCALE_WITH = { '.': 'en', ',': 'de' };
/** A number would lose the zero of a code such as 0042, and the end of a long account number. */
const CODE = /^0\d|\d{16}/;

function numberIn(text: string, locale: string): number | undefined {
  const read = readTypedNumber(text, 'number', locale);
  return typeof read === 'number' ? read : undefined;
}

/** `1.234` is one number with a decimal point, and another with a decimal comma. */
export function isAmbiguousNumber(cell: ListCell): cell is string {
  return typeof cell === 'string' && /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(cell);
}

/** The locale of the first cell that leaves no doubt about its decimal mark. */
export function localeShownBy(cells: readonly ListCell[]): string | undefined {
  for (const cell of cells) {
    if (typeof cell !== 'string' || isAmbiguousNumber(cell)) continue;
    if (/^-?[\d,\s]*\.\d+$/.test(cell)) return LOCALE_WITH['.'];
    if (/^-?[\d.\s]*,\d+$/.test(cell)) return LOCALE_WITH[','];
  }
  return undefined;
}

/** Text that is a number becomes one. All other text stays as it is. */
export function readListCell(cell: ListCell, locale: string): ListCell {
  return typeof cell === 'number' || CODE.test(cell) || !/^[-\d.,]/.test(cell)
    ? cell
    : (numberIn(cell, locale) ?? cell);
}
