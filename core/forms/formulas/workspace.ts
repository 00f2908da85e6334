import Fraction from 'fraction.js';
import { LIMITS } from '../../limits';
import { comparableText } from '../../text';
import type { FormulaContext } from './context';
import { FINEST_DECIMALS, powerOfTen, roundFraction } from './fractions';
import { UNKNOWN, type KeyOf, type Result } from './results';

/** Up to this denominator, a step of arithmetic takes about a microsecond. */
const SHORT_DENOMINATOR = powerOfTen(10);
const LONGEST_DENOMINATOR = powerOfTen(60);
const LONGEST_NUMERATOR = powerOfTen(120);

const LONG_NUMBERS = 'These numbers are too long to work out exactly. Use fewer rows or fewer decimals.';
const LONG_TEXTS = 'The calculated texts are too long in all. Use fewer rows or shorter texts.';

/** What all the formulas of one form share while it is worked out: the context, and the bounds on their effort. */
export class Workspace {
  /** A submitted form is read without one. */
  context: FormulaContext | undefined;
  /** Says which bound was passed. Once one is, nothing more is worked out, and the form cannot be submitted. */
  overwork?: string;
  private longSteps = 0;
  private textLength = 0;
  private readonly comparableTexts = new Map<string, string>();

  constructor(context: FormulaContext | undefined) {
    this.context = context;
  }

  /**
   * Every result of arithmetic passes through here. A sum of unlike quotients, or a chain of squares, would otherwise
   * grow to thousands of digits, and each step on it would take milliseconds.
   */
  bound(value: Fraction): Fraction | typeof UNKNOWN {
    if (value.d > SHORT_DENOMINATOR && ++this.longSteps > LIMITS.longFractionSteps) this.overwork ??= LONG_NUMBERS;
    const bounded = value.d > LONGEST_DENOMINATOR ? roundFraction(value, FINEST_DECIMALS) : value;
    return bounded.n > LONGEST_NUMERATOR || this.overwork ? UNKNOWN : bounded;
  }

  /** Every calculated value passes through here. Thousands of cells that repeat one long text would fill the memory. */
  boundText(value: Result): Result {
    if (typeof value !== 'string') return value;
    this.textLength += value.length;
    if (this.textLength > LIMITS.calculatedTextLength) this.overwork ??= LONG_TEXTS;
    return this.overwork ? UNKNOWN : value;
  }

  readonly keyOf: KeyOf = (result) => {
    if (result instanceof Fraction) return result.toFraction();
    if (typeof result !== 'string') return typeof result === 'boolean' ? String(result) : undefined;
    let key = this.comparableTexts.get(result);
    if (key === undefined) this.comparableTexts.set(result, (key = comparableText(result)));
    return key;
  };
}
