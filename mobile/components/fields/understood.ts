// A newer server may send a template with parts that this app has no code for.
import {
  canParse,
  CONDITION_OPS,
  isKnownType,
  singleConditionsOf,
  type Computed,
  type Condition,
  type Field,
} from '@form-approval/core';

const CALCULATIONS = { sum: true, product: true, days: true, formula: true } satisfies Record<Computed['op'], true>;

type FormulaTest = (formula: string) => boolean;

export function isKnownCondition(condition: Condition | undefined, isKnownFormula: FormulaTest): boolean {
  return (condition ? singleConditionsOf(condition) : []).every((single) =>
    'formula' in single ? isKnownFormula(single.formula) : 'applicantIn' in single || CONDITION_OPS.includes(single.op),
  );
}

function isKnownCalculation(computed: Computed | undefined, isKnownFormula: FormulaTest): boolean {
  return !computed || (computed.op === 'formula' ? isKnownFormula(computed.formula) : computed.op in CALCULATIONS);
}

/**
 * Whether this app can tell which fields show, and can show each of them. A published formula that it cannot parse has
 * a newer function in it. A rule that only refuses an answer stops nothing, since the server checks every rule at the
 * submit and names the field.
 */
export function canShowWhole(fields: readonly Field[], isKnownFormula: FormulaTest = canParse): boolean {
  return fields.every(
    ({ type, showIf, computed, columns = [] }) =>
      isKnownType(type) &&
      isKnownCondition(showIf, isKnownFormula) &&
      isKnownCalculation(computed, isKnownFormula) &&
      canShowWhole(columns, isKnownFormula),
  );
}
