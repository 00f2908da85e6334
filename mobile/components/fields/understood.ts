// A newer server may send a template with parts that this app has no code for.
import { CONDITION_OPS, isKnownType, type Computed, type Condition, type Field } from '@form-approval/core';

const CALCULATIONS = { sum: true, product: true, days: true } satisfies Record<Computed['op'], true>;

export function isKnownCondition(condition: Condition | undefined): boolean {
  return !condition || CONDITION_OPS.includes(condition.op);
}

function isKnownCalculation(computed: Computed | undefined): boolean {
  return !computed || computed.op in CALCULATIONS;
}

/**
 * Whether this app can tell which fields show, and can show each of them. A rule that it does not know stops nothing,
 * since the server checks every rule at the submit and names the field.
 */
export function canShowWhole(fields: readonly Field[]): boolean {
  return fields.every(
    ({ type, showIf, computed, columns = [] }) =>
      isKnownType(type) && isKnownCondition(showIf) && isKnownCalculation(computed) && canShowWhole(columns),
  );
}
