import Big from 'big.js';
import { countOf } from '../../text';
import { formatNumber } from '../number-format';
import type { Field } from '../schema';
import { ORDERING_OPS, type Comparison, type FieldKind } from './kind';

/** Below this, an amount with two decimals has 15 digits, which a double holds exactly. */
const TOO_LARGE = 1e13;

export function checkBounds(value: number, { min, max }: Field): string | undefined {
  if (Math.abs(value) >= TOO_LARGE) return 'Out of range: use at most 13 digits.';
  if ((min === undefined || value >= min) && (max === undefined || value <= max)) return undefined;

  const [low, high] = [min, max].map((bound) => (bound === undefined ? undefined : formatNumber(bound, 'en')));
  if (low && high) return `Out of range: must be from ${low} to ${high}.`;
  return low ? `Out of range: must be at least ${low}.` : `Out of range: must be at most ${String(high)}.`;
}

function checkDecimals(value: number, { decimals }: Field): string | undefined {
  if (decimals === undefined || new Big(value).round(decimals).eq(value)) return undefined;
  return decimals === 0 ? 'Enter a whole number.' : `Use at most ${countOf(decimals, 'decimal')}.`;
}

export const numberComparison: Comparison = {
  ops: ORDERING_OPS,
  canEqual: (comparand) => typeof comparand === 'number',
  describe: (comparand, { locale }) => (typeof comparand === 'number' ? formatNumber(comparand, locale) : ''),
};

/** Twenty minutes are stored as 0.3333333333333333 hours, and shown as 0.3333. */
function shorten(value: number): number {
  if (Number(value.toFixed(10)) === value) return value;
  return Number(Math.abs(value) < 1 ? value.toPrecision(4) : value.toFixed(4));
}

/** A bare figure says nothing. */
export const digestWithLabel = (_: unknown, shown: string, { label }: Pick<Field, 'label'>): string =>
  `${label} ${shown}`;

export const number: FieldKind<number> = {
  name: 'Number',
  settings: ['min', 'max', 'computed', 'decimals'],
  accepts: (value): value is number => Number.isFinite(value),
  expected: 'Enter a number.',
  check: (value, field) => checkBounds(value, field) ?? checkDecimals(value, field),
  typed: true,
  operand: 'number',
  comparison: numberComparison,
  arithmetic: { decimals: ({ decimals }) => decimals, fromDecimal: Number },
  gist: () => 'quantity',
  oftenShared: true,
  display: (value, { locale }, field) => formatNumber(field?.computed ? shorten(value) : value, locale),
  digest: digestWithLabel,
  searchText: (value) => String(value),
  exportCell: (value) => value,
  sample: ({ min = -Infinity, max = Infinity }) => Math.max(min, Math.min(max, 20)),
};
