import Big from 'big.js';
import Fraction from 'fraction.js';

/** More decimals than any stored number can hold. */
export const FINEST_DECIMALS = 40;

const powersOfTen: bigint[] = [];

// The phone's compiler may turn `**` into Math.pow, which takes no BigInt.
export function powerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

/** The number that was written, so 0.1 is a tenth. Given a double, fraction.js would only find a fraction near it. */
export function toFraction(decimal: number | string): Fraction {
  const text = String(decimal);
  const [whole = '', decimals = ''] = (text.includes('e') ? new Big(text).toFixed() : text).split('.');
  return new Fraction(BigInt(whole + decimals), powerOfTen(decimals.length));
}

/** How many units of that decimal place the number holds. Halves go away from zero, where fraction.js takes them up. */
function countUnits({ n, d }: Fraction, decimals: number): bigint {
  const [top, bottom] = decimals < 0 ? [n, d * powerOfTen(-decimals)] : [n * powerOfTen(decimals), d];
  return (2n * top + bottom) / (2n * bottom);
}

/** With negative decimals it rounds to tens, hundreds and so on. */
export function roundFraction(value: Fraction, decimals: number): Fraction {
  const units = value.s * countUnits(value, decimals);
  return decimals < 0 ? new Fraction(units * powerOfTen(-decimals)) : new Fraction(units, powerOfTen(decimals));
}

/** The rounded number with exactly that many decimals, such as "-0.50". */
export function toDecimalText(value: Fraction, decimals: number): string {
  const units = countUnits(value, decimals);
  const digits = units.toString().padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return `${value.s * units < 0n ? '-' : ''}${digits.slice(0, point)}${decimals > 0 ? '.' : ''}${digits.slice(point)}`;
}
