import Fraction from 'fraction.js';
import { countWorkdays } from '../../calendar';
import { countDays } from '../kinds/daterange';
import { FINEST_DECIMALS, roundFraction } from './fractions';
import { asNumber, BLANK, ResultList, UNKNOWN, ZERO, type Result } from './results';
import type { OperationName } from './tree';
import type { Workspace } from './workspace';

/** Gives nothing when its arguments are not enough for an answer. The evaluator then tells blank from unknown. */
type Operation = (args: readonly Result[], workspace: Workspace) => Result | undefined;

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

function arithmetic(calculate: (a: Fraction, b: Fraction) => Fraction | undefined, blankAs?: Fraction): Operation {
  return ([left, right], workspace) => {
    const a = left === BLANK ? blankAs : asNumber(left);
    const b = right === BLANK ? blankAs : asNumber(right);
    const result = a && b && calculate(a, b);
    return result && workspace.bound(result);
  };
}

const add = arithmetic((a, b) => a.add(b), ZERO);

/** Below zero if `a` comes first. */
function order(a: Result | undefined, b: Result | undefined): number | undefined {
  const [x, y] = [asNumber(a), asNumber(b)];
  if (x || y) return x && y && x.compare(y);
  return typeof a === 'string' && typeof b === 'string' ? Number(a > b) - Number(a < b) : undefined;
}

function ordering(answer: (difference: number, args: readonly Result[]) => Result | undefined): Operation {
  return (args) => {
    const difference = order(args[0], args[1]);
    return difference === undefined ? undefined : answer(difference, args);
  };
}

function equality(whenEqual: boolean): Operation {
  return ([a = BLANK, b = BLANK], { keyOf }) => {
    if (a === BLANK || b === BLANK) return undefined;
    const areEqual = a instanceof Fraction || b instanceof Fraction ? order(a, b) === 0 : keyOf(a) === keyOf(b);
    return areEqual === whenEqual;
  };
}

/** AND and OR. One argument with the deciding value settles it, whatever is missing among the others. */
function logic(deciding: boolean): Operation {
  return (args) => {
    if (args.includes(deciding)) return deciding;
    return args.every((arg) => arg === !deciding) ? !deciding : undefined;
  };
}

/** Combines single values and whole columns two at a time, and passes over blanks. */
function aggregate(combine: Operation): Operation {
  return (args, workspace) => {
    function combineAll(results: readonly Result[]): Result {
      let total: Result = BLANK;
      for (const result of results) {
        const next = result instanceof ResultList ? result.summary(combine, combineAll) : result;
        if (next !== BLANK) total = total === BLANK ? next : (combine([total, next], workspace) ?? UNKNOWN);
      }
      return total;
    }
    return combineAll(args);
  };
}

const sum = aggregate(add);

const count: Operation = (args) => {
  const lists = args.map((arg) => (arg instanceof ResultList ? arg : new ResultList([arg])));
  if (lists.some(({ hasUnknown }) => hasUnknown)) return UNKNOWN;
  return new Fraction(lists.reduce((total, { filled }) => total + filled.length, 0));
};

const countIf: Operation = ([list, wanted = BLANK], { keyOf }) => {
  if (list === BLANK) return ZERO;
  if (!(list instanceof ResultList) || list.hasUnknown || keyOf(wanted) === undefined) return undefined;
  return new Fraction(list.indexesOf(wanted, keyOf)?.length ?? 0);
};

const sumIf: Operation = ([tested, wanted = BLANK, added], workspace) => {
  if (!(added instanceof ResultList)) return BLANK;
  if (tested === BLANK) return ZERO;
  if (!(tested instanceof ResultList) || tested.hasUnknown || wanted === BLANK) return undefined;
  const indexes = tested.indexesOf(wanted, workspace.keyOf);
  return indexes ? sum([added.select(indexes)], workspace) : ZERO;
};

const has: Operation = ([list, wanted = BLANK], { keyOf }) => {
  if (!(list instanceof ResultList) || wanted === BLANK) return undefined;
  return list.indexesOf(wanted, keyOf) !== undefined || (list.hasUnknown && UNKNOWN);
};

const round: Operation = ([value, decimals = ZERO]) => {
  const [number, places] = [asNumber(value), asNumber(decimals)?.valueOf()];
  if (!number || places === undefined) return undefined;
  return roundFraction(number, Math.trunc(Math.max(-FINEST_DECIMALS, Math.min(places, FINEST_DECIMALS))));
};

/** A date from a shared list has not been checked as a field's has. */
function isIsoDay(result: Result | undefined): result is string {
  return typeof result === 'string' && /^\d{4}-\d\d-\d\d$/.test(result) && !Number.isNaN(Date.parse(result));
}

/** Counts backwards as a spreadsheet does, so that `DAYS(TODAY(), {start}) >= 14` fails for a day in the past. */
function dayCount(countForwards: (start: string, end: string, workspace: Workspace) => number | undefined): Operation {
  return ([from, to], workspace) => {
    if (!isIsoDay(from) || !isIsoDay(to)) return undefined;
    const days = from <= to ? countForwards(from, to, workspace) : countForwards(to, from, workspace);
    return days === undefined ? undefined : new Fraction(from <= to ? days : -days);
  };
}

/** Times are what the clock on the wall said, so they are read in UTC, where no clock ever changes. */
const hours: Operation = ([from, to]) => {
  if (typeof from !== 'string' || typeof to !== 'string') return undefined;
  const day = from.includes('T') ? '' : '2000-01-01T';
  const minutes = (Date.parse(`${day}${to}Z`) - Date.parse(`${day}${from}Z`)) / MINUTE_MS;
  return Number.isInteger(minutes) ? new Fraction(day && minutes < 0 ? minutes + DAY_MINUTES : minutes, 60) : undefined;
};

/** The operations that may have an answer although an argument is unknown, or all are blank. */
export const ANSWERS_DESPITE_GAPS = new Set<OperationName>(['AND', 'OR', 'COUNT', 'COUNTIF', 'ISBLANK']);

/** IF and LOOKUP need more than their arguments' values, so the evaluator has them. */
export const OPERATIONS: Record<Exclude<OperationName, 'IF' | 'LOOKUP'>, Operation> = {
  '+': add,
  '-': arithmetic((a, b) => a.sub(b), ZERO),
  '*': arithmetic((a, b) => a.mul(b)),
  '/': arithmetic((a, b) => (b.n === 0n ? undefined : a.div(b))),
  negate: ([value]) => asNumber(value)?.neg(),
  '=': equality(true),
  '<>': equality(false),
  '<': ordering((difference) => difference < 0),
  '<=': ordering((difference) => difference <= 0),
  '>': ordering((difference) => difference > 0),
  '>=': ordering((difference) => difference >= 0),
  AND: logic(false),
  OR: logic(true),
  NOT: ([value]) => (typeof value === 'boolean' ? !value : undefined),
  ROUND: round,
  ABS: ([value]) => asNumber(value)?.abs(),
  MIN: aggregate(ordering((difference, [a, b]) => (difference <= 0 ? a : b))),
  MAX: aggregate(ordering((difference, [a, b]) => (difference >= 0 ? a : b))),
  SUM: sum,
  COUNT: count,
  COUNTIF: countIf,
  SUMIF: sumIf,
  HAS: has,
  ISBLANK: ([value]) => value === BLANK,
  TODAY: (_, { context }) => context?.today,
  DAYS: dayCount((start, end) => countDays({ start, end })),
  WORKDAYS: dayCount((start, end, { context }) => context && countWorkdays(context.calendar, start, end)),
  HOURS: hours,
};
