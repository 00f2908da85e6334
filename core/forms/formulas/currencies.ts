import { isAmount } from '../kinds';
import type { Field } from '../schema';
import { asNumber } from './results';
import { findTarget, type Reach, type Target } from './targets';
import { FormulaError, readsFields, type Call, type Formula } from './tree';

/**
 * What currency a part of a formula is in: that of a choice, the company's, or none. `any` fits every currency. It is
 * what zero has, and an amount times a field, which may be a rate that converts it or a quantity that does not.
 */
type Currency = Field | 'company' | 'none' | 'any';

const isChosen = (currency: Currency): currency is Field => typeof currency === 'object';

/** The choice that gives an amount its currency, if it has one. */
export function currencyChoiceOf(
  { field, table }: Pick<Target, 'field' | 'table'>,
  { fields }: Reach,
): Target | undefined {
  return isAmount(field) && field.currencyField ? findTarget(field.currencyField, { fields, table }) : undefined;
}

function currencyOfField(place: Pick<Target, 'field' | 'table'>, reach: Reach): Currency {
  return currencyChoiceOf(place, reach)?.field ?? (isAmount(place.field) ? 'company' : 'none');
}

function needsRate({ label }: Field, part: Formula): FormulaError {
  return new FormulaError(`This amount is in the currency chosen in “${label}”. Multiply it by a rate first.`, part);
}

/** A constant cannot convert a currency that varies, and a whole number counts things. */
export function couldBeRate(part: Formula, reach: Reach): boolean {
  return readsFields(part) && (part.kind !== 'field' || findTarget(part.path, reach)?.field.decimals !== 0);
}

/**
 * Throws a `FormulaError` where amounts in different currencies would be added up or compared, or one in a chosen
 * currency held against a threshold. `result` is the field that the formula calculates, if any.
 */
export function checkCurrencies(formula: Formula, reach: Reach, result?: Field): void {
  function currencyOf(part: Formula): Currency {
    if (part.kind === 'call') return currencyOfCall(part);
    if (part.kind === 'literal') return asNumber(part.value)?.n === 0n ? 'any' : 'none';
    const target = part.kind === 'field' ? findTarget(part.path, reach) : undefined;
    const choice = target && currencyChoiceOf(target, reach);
    if (target?.isColumn && choice?.table) throw needsRate(choice.field, part);
    return target ? currencyOfField(target, reach) : 'none';
  }

  function sharedCurrency(parts: Formula[]): Currency {
    const all = parts.map((part) => ({ part, currency: currencyOf(part) }));
    const fixed = all.filter(({ currency }) => currency !== 'any');
    const areMixed = fixed.some(({ currency }) => currency !== fixed[0]?.currency);
    for (const { part, currency } of fixed) if (areMixed && isChosen(currency)) throw needsRate(currency, part);
    return (fixed.find(({ currency }) => currency !== 'none') ?? fixed[0])?.currency ?? 'any';
  }

  function currencyOfProduct({ name, args: [left = formula, right = formula] }: Call): Currency {
    const [a, b] = [currencyOf(left), currencyOf(right)];
    if (name === '/' && b !== 'none') return b === 'any' ? b : 'none';
    if (name === '/' && isChosen(a)) return a;
    const [currency, factor] = a === 'none' ? [b, left] : [a, right];
    return currency !== 'none' && couldBeRate(factor, reach) ? 'any' : currency;
  }

  function currencyOfCall(call: Call): Currency {
    const { name, args } = call;
    const checkWithin = (parts: Formula[]): void => parts.filter(({ kind }) => kind === 'call').forEach(currencyOf);
    switch (name) {
      case '*':
      case '/':
        return currencyOfProduct(call);
      case '+':
      case '-':
      case 'negate':
      case 'ABS':
      case 'MIN':
      case 'MAX':
      case 'SUM':
        return sharedCurrency(args);
      case 'ROUND':
        checkWithin(args.slice(1));
        return sharedCurrency(args.slice(0, 1));
      case 'IF':
        checkWithin(args.slice(0, 1));
        return sharedCurrency(args.slice(1));
      case 'SUMIF':
        sharedCurrency(args.slice(0, 2));
        return sharedCurrency(args.slice(2));
      case 'COUNT':
      case 'ISBLANK':
        checkWithin(args);
        return 'none';
      default:
        sharedCurrency(args);
        return 'none';
    }
  }

  const currency = currencyOf(formula);
  const wanted = result ? currencyOfField({ field: result, table: reach.table }, reach) : currency;
  if (isChosen(currency) && currency !== wanted) throw needsRate(currency, formula);
  if (isChosen(wanted) && currency === 'company') {
    throw new FormulaError('This amount is in the company’s currency. Multiply it by a rate first.', formula);
  }
}
