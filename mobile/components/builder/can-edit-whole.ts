import { fieldsByKey, TEXT_FORMATS, type RouteStep, type TemplateDefinition } from '@form-approval/core';

import { canShowWhole, isKnownCondition } from '@/components/fields/understood';

const APPROVER_TYPES = { user: true, role: true, manager: true, head: true, field: true } satisfies Record<
  RouteStep['approverType'],
  true
>;
const RULES = { any: true, all: true } satisfies Record<RouteStep['rule'], true>;

/** A formula is edited as text, so even one that does not parse loses nothing. */
const anyFormula = (): boolean => true;

/**
 * Whether the Builder's controls can stand for every choice in a template, which a newer app may have made. A setting
 * that has no control at all is safe, since each edit carries it along.
 */
export function canEditWhole({ fields, route }: TemplateDefinition): boolean {
  return (
    canShowWhole(fields, anyFormula) &&
    [...fieldsByKey(fields).values()].every(({ format }) => !format || TEXT_FORMATS.includes(format)) &&
    route.every(
      ({ approverType, rule, when }) =>
        approverType in APPROVER_TYPES && rule in RULES && isKnownCondition(when, anyFormula),
    )
  );
}
