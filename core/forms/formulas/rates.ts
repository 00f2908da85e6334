import { isAmount, isBlank, rowsOf } from '../kinds';
import type { Field, Values } from '../schema';
import { couldBeRate, currencyChoiceOf } from './currencies';
import { Plan, type PlannedField } from './plan';
import { findTarget, type Reach, type Target } from './targets';
import type { Formula } from './tree';

/** A typed number that converts an amount out of the currency of `choice`. */
interface Rate {
  choice: Target;
  rate: Target;
}

/** The things that a product multiplies together. Either branch of an IF may be one. */
function factorsOf(part: Formula): Formula[] {
  if (part.kind !== 'call') return [part];
  if (part.name === '/') return part.args.slice(0, 1).flatMap(factorsOf);
  return part.name === '*' || part.name === 'IF'
    ? part.args.slice(Number(part.name === 'IF')).flatMap(factorsOf)
    : [part];
}

/** The factors of each product in a formula. */
function productsIn(part: Formula): Formula[][] {
  if (part.kind !== 'call') return [];
  if (part.name !== '*') return part.args.flatMap(productsIn);
  const factors = factorsOf(part);
  return [factors, ...factors.flatMap(productsIn)];
}

function targetOf(part: Formula | undefined, reach: Reach): Target[] {
  const target = part?.kind === 'field' && findTarget(part.path, reach);
  return target ? [target] : [];
}

/** Of several numbers, as in `{quantity} * {price} * {rate}`, the rate is the one so called, or else the last. */
function ratesOf({ field, table, computed }: PlannedField, fields: readonly Field[]): Rate[] {
  const reach = { fields, table };
  return (computed ? productsIn(computed.formula) : []).flatMap((factors) => {
    const targets = factors.filter((factor) => couldBeRate(factor, reach)).flatMap((factor) => targetOf(factor, reach));
    const [choice] = targets.flatMap((target) => currencyChoiceOf(target, reach) ?? []);
    const numbers = targets.filter((target) => !isAmount(target.field));
    const rate = numbers.find((target) => /exchange|^rate|fx/i.test(target.field.key)) ?? numbers.at(-1);
    if (!choice || !rate || rate.field.computed || (choice.table && choice.table !== rate.table)) return [];

    const isConverted = currencyChoiceOf({ field, table }, reach)?.field !== choice.field;
    const isLookedUp = factors.some(
      (one) => one.kind === 'call' && one.name === 'LOOKUP' && targetOf(one.args[0], reach)[0]?.field === choice.field,
    );
    return isConverted && !isLookedUp ? { choice, rate } : [];
  });
}

const ratesByForm = new WeakMap<readonly Field[], Rate[]>();

/**
 * The values after one answer was changed, without any rate that was typed for the currency that it named before. A
 * yen rate left beside pounds would give an amount that looks right and is not.
 */
export function withoutStaleRates(fields: readonly Field[], before: Values, after: Values): Values {
  let rates = ratesByForm.get(fields);
  if (!rates) ratesByForm.set(fields, (rates = Plan.of(fields).order.flatMap((planned) => ratesOf(planned, fields))));

  return rates.reduce((values, { choice, rate }) => {
    const { key, type } = choice.field;
    const hasChanged = (old: Values | undefined, now: Values): boolean =>
      !isBlank(type, old?.[key]) && old?.[key] !== now[key];
    const clear = ({ [rate.field.key]: _stale, ...others }: Values): Values => others;
    const { table } = rate;
    if (!table) return hasChanged(before, after) ? clear(values) : values;

    const [earlier, rows] = [rowsOf(table, before[table.key]), rowsOf(table, values[table.key])];
    const isStale = (row: Values, index: number): boolean =>
      choice.table ? hasChanged(earlier[index], row) : hasChanged(before, after);
    if (!rows.some(isStale)) return values;
    return { ...values, [table.key]: rows.map((row, index) => (isStale(row, index) ? clear(row) : row)) };
  }, after);
}
