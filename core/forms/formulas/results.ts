import Fraction from 'fraction.js';
import type { DateRange } from '../kinds/daterange';
import { toFraction } from './fractions';

/** Every field in this part of the formula is empty or hidden. Totals pass over it. */
export const BLANK = Symbol('blank');
/** This part cannot be worked out although one of its fields is filled. Nor can any total that it enters. */
export const UNKNOWN = Symbol('unknown');

/** Dates and times are ISO texts, which sort as they should. */
export type Result = Fraction | string | boolean | DateRange | ResultList | typeof BLANK | typeof UNKNOWN;

/** Gives two results the same key when they are equal. */
export type KeyOf = (result: Result) => string | undefined;

export const ZERO = new Fraction(0);

/** A shared list may hold a number as text, as it was pasted. */
export function asNumber(result: Result | undefined): Fraction | undefined {
  if (result instanceof Fraction) return result;
  return typeof result === 'string' && /^-?\d{1,30}(\.\d{1,30})?$/.test(result) ? toFraction(result) : undefined;
}

/**
 * A table's column, or several choices. It remembers what it has been asked, so that 200 rows that each read the whole
 * column cost one pass over it.
 */
export class ResultList {
  readonly items: readonly Result[];
  readonly filled: readonly Result[];
  readonly hasUnknown: boolean;
  private readonly summaries = new Map<unknown, Result>();
  private readonly selections = new Map<readonly number[], ResultList>();
  private indexesByKey?: Map<string | undefined, number[]>;

  constructor(items: readonly Result[]) {
    this.items = items;
    this.filled = items.filter((item) => item !== BLANK);
    this.hasUnknown = items.includes(UNKNOWN);
  }

  /** What `summarize` makes of the filled items. It is worked out once for each `name`. */
  summary(name: unknown, summarize: (filled: readonly Result[]) => Result): Result {
    const summary = this.summaries.get(name) ?? (this.hasUnknown ? UNKNOWN : summarize(this.filled));
    this.summaries.set(name, summary);
    return summary;
  }

  /** Where the items that equal `wanted` stand, if any does. */
  indexesOf(wanted: Result, keyOf: KeyOf): readonly number[] | undefined {
    if (!this.indexesByKey) {
      const byKey = (this.indexesByKey = new Map<string | undefined, number[]>());
      this.items.forEach((item, index) => {
        const key = keyOf(item);
        if (key !== undefined && !byKey.get(key)?.push(index)) byKey.set(key, [index]);
      });
    }
    return this.indexesByKey.get(keyOf(wanted));
  }

  /** The items at the places that `indexesOf` gave for another column. */
  select(indexes: readonly number[]): ResultList {
    const selection = this.selections.get(indexes) ?? new ResultList(indexes.map((at) => this.items[at] ?? BLANK));
    this.selections.set(indexes, selection);
    return selection;
  }
}
