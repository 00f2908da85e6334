import { kindOf } from './kinds';
import type { Condition, SingleCondition } from './schema';
import type { ConditionOp, FieldType } from './vocabulary';

/** The comparisons that make sense on a field type. */
export function opsFor(type: FieldType): readonly ConditionOp[] {
  return kindOf(type).comparison?.ops ?? [];
}

/** The conditions that one combines, at any depth, or else itself. */
export function singleConditionsOf(condition: Condition): SingleCondition[] {
  if ('all' in condition) return condition.all.flatMap(singleConditionsOf);
  return 'any' in condition ? condition.any.flatMap(singleConditionsOf) : [condition];
}

/** Replaces or drops each single condition. A combination goes when the last of its parts does. */
export function mapSingleConditions(
  condition: Condition,
  change: (single: SingleCondition) => SingleCondition | undefined,
): Condition | undefined {
  if (!('all' in condition || 'any' in condition)) return change(condition);
  const parts = 'all' in condition ? condition.all : condition.any;
  const kept = parts.flatMap((part) => mapSingleConditions(part, change) ?? []);
  if (kept.length === 0) return undefined;
  return 'all' in condition ? { all: kept } : { any: kept };
}
