import type { Lists } from '../../lists/list-index';
import { kindOf } from '../kinds';
import type { Field } from '../schema';
import { checkTypes } from './check-types';
import { checkCurrencies } from './currencies';
import { Plan } from './plan';
import { treeOf, type RuleSource } from './rules';
import { findTarget, type Reach } from './targets';
import { catchMistake, FormulaError, referencesOf } from './tree';

/** Where a rule stands in a template. */
export interface RulePlace extends Reach {
  /** The field that the rule calculates, shows or hides. The rule may not depend on it. */
  decides?: Field;
  /** The rule gives that field's value. Any other gives a yes or no. */
  calculates?: boolean;
  lists?: Lists;
}

/** The first mistake in a rule's formula, with its place. A simple form has no text, and checks its own types. */
export function findMistake(source: RuleSource, place: RulePlace): FormulaError | undefined {
  const { decides, fields, lists } = place;
  const calculated = place.calculates ? decides : undefined;
  return catchMistake(() => {
    const formula = treeOf(source, place);
    const wanted = (calculated && kindOf(calculated.type).operand) ?? 'boolean';
    if ('formula' in source) checkTypes(formula, wanted, place, lists);

    for (const reference of referencesOf(formula)) {
      const input = findTarget(reference.path, place)?.field;
      if (decides && input && Plan.of(fields).leadsBackTo(input, decides)) {
        const through = input === decides ? '' : `, through “${input.label}”`;
        throw new FormulaError(`This field depends on itself${through}.`, reference);
      }
    }
    checkCurrencies(formula, place, calculated);
    return undefined;
  });
}
