import { formatNumber } from '../number-format';
import type { Field } from '../schema';
import type { FieldKind } from './kind';

/** Below this, an amount with two decimals has 15 digits, which a double holds exactly. */
const TOO_LARGE = 1e13;

export function checkBounds(value: number, { min, max }: Field): string | undefined {
  if (Math.abs(value) >= TOO_LARGE) return 'Out of range: use at most 13 digits.';
  if ((min === undefined || value >= min) && (max === undefined || value <= max)) return undefined;

  const [low, high] = [min, max].map((bound) => (bound === undefined ? undefined : formatNumber(bound, 'en')));
  if (low && high) return `Out of range: must be from ${low} to ${high}.`;
  return low ? `Out of range: must be at least ${low}.` : `Out of range: must be at most ${String(high)}.`;
}

export const number: FieldKind<number> = {
  accepts: (value): value is number => Number.isFinite(value),
  expected: 'Enter a number.',
  check: checkBounds,
  display: (value, { locale }) => formatNumber(value, locale),
};
