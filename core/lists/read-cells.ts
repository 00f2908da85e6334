import { readTypedNumber } from '../forms/typed-numbers';
import type { ListCell } from './schema';

/** A locale for each decimal mark. */
const LOCALE_WITH = { '.': 'en', ',': 'de' };
/** A number would lose the zero of a code such as 0042, and the end of a long account number. */
const CODE = /^0\d|\d{16}/;
/** A spreadsheet copies and saves a number as it shows it: $0.45, 0,45 €, 19% or 6.5E-05. */
const SHOWN_NUMBER = /^\p{Sc}? ?(?<figures>[-\p{Nd}.,].*?) ?(?:\p{Sc}|(?<percent>%)|E(?<exponent>[+-]\d\d))?$/u;

function partsOf(text: string): Partial<Record<'figures' | 'percent' | 'exponent', string>> {
  return SHOWN_NUMBER.exec(text.normalize('NFKC'))?.groups ?? {};
}

const figuresOf = (cell: ListCell): string => (typeof cell === 'string' ? (partsOf(cell).figures ?? '') : '');

/** `1.234` is one number with a decimal point, and another with a decimal comma. */
export function isAmbiguousNumber(cell: ListCell): boolean {
  return /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(figuresOf(cell));
}

/** The locale of the first cell that leaves no doubt about its decimal mark. */
export function localeShownBy(cells: readonly ListCell[]): string | undefined {
  for (const cell of cells) {
    if (isAmbiguousNumber(cell)) continue;
    const figures = figuresOf(cell);
    if (/^-?[\d,\s]*\.\d+$/.test(figures)) return LOCALE_WITH['.'];
    if (/^-?[\d.\s]*,\d+$/.test(figures)) return LOCALE_WITH[','];
  }
  return undefined;
}

/** Text that is a number becomes one. All other text stays as it is. */
export function readListCell(cell: ListCell, locale: string): ListCell {
  if (typeof cell === 'number' || CODE.test(figuresOf(cell))) return cell;
  const { figures = '', percent, exponent = percent ? '-2' : '0' } = partsOf(cell);
  const decimal = readTypedNumber(figures, 'money', locale);
  return typeof decimal === 'string' ? Number(`${decimal}e${exponent}`) : cell;
}
