import Big from 'big.js';
import Fraction from 'fraction.js';
import { isBlankText } from '../../text';
import { isBlank, kindOf, normalizeValue } from '../kinds';
import type { DateRange } from '../kinds/daterange';
import type { Field } from '../schema';
import { FINEST_DECIMALS, roundFraction, toDecimalText, toFraction } from './fractions';
import { asNumber, BLANK, ResultList, UNKNOWN, type Result } from './results';
import type { Target } from './targets';

/** A shown field's value, on the form or in one row. */
export interface Cell {
  /** What was typed, or what its calculation gave. While that is the same, so is the cell. */
  source: unknown;
  /** What is stored. */
  value: unknown;
  /** What formulas read. Most typed values are never read, so `readCell` fills this in. */
  result?: Result;
}

export function typedCell(field: Field, source: unknown): Cell {
  if (source === kindOf(field.type).untouched) return { source, value: source };
  return { source, value: isBlank(field.type, source) ? undefined : normalizeValue(field, source) };
}

/** What reads a rounded field gets the rounded value. Any other number passes its exact value on. */
export function calculatedCell(field: Field, source: Result): Cell {
  const { arithmetic } = kindOf(field.type);
  const isEmpty = source === BLANK || (typeof source === 'string' && isBlankText(source));
  const number = arithmetic && asNumber(source);
  if (number) {
    const decimals = arithmetic.decimals(field);
    const value = arithmetic.fromDecimal(toDecimalText(number, decimals ?? FINEST_DECIMALS));
    return { source, value, result: decimals === undefined ? number : roundFraction(number, decimals) };
  }

  // A shared list may hold a code as a number.
  const text = source instanceof Fraction ? new Big(toDecimalText(source, FINEST_DECIMALS)).toFixed() : source;
  if (!arithmetic && !isEmpty && typeof text === 'string') return { source, value: text, result: text };
  return { source, value: undefined, result: isEmpty ? BLANK : UNKNOWN };
}

/** A value that no field of its type could hold, such as a negative amount, enters no formula. Its field says so. */
function toResult(field: Field, typed: unknown): Result {
  const kind = kindOf(field.type);
  const value = kind.accepts(typed) ? typed : kind.untouched;
  if (value === undefined) return BLANK;
  const isPossible = (): boolean =>
    !kind.check?.(value, field) || !kind.check(value, { ...field, min: undefined, max: undefined });
  switch (kind.operand) {
    case 'number':
      return isPossible() ? toFraction(value as number | string) : BLANK;
    case 'range':
      return isPossible() ? (value as DateRange) : BLANK;
    case 'choices':
      return new ResultList(value as string[]);
    case undefined:
      // All that a formula can ask of a photo or a signature is whether it is there.
      return true;
    default:
      return value as string | boolean;
  }
}

/** A hidden field has no cell, and is blank. */
export function readCell(cell: Cell | undefined, { field, rangeEnd }: Target): Result {
  if (!cell) return BLANK;
  const result = (cell.result ??= toResult(field, cell.value));
  return rangeEnd && typeof result === 'object' && 'start' in result ? result[rangeEnd] : result;
}
