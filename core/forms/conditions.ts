import { isBlank, kindOf } from './kinds';
import type { Condition, Field } from './schema';
import type { ConditionOp, FieldType } from './vocabulary';

const MATCHING = ['eq', 'ne', 'in'] as const;
const ORDERING = ['eq', 'ne', 'gt', 'gte', 'lt', 'lte', 'in'] as const;

/** The comparisons that make sense on each field type. */
export const OPS_BY_TYPE: Partial<Record<FieldType, readonly ConditionOp[]>> = {
  text: MATCHING,
  select: MATCHING,
  multiselect: MATCHING,
  user: MATCHING,
  checkbox: ['eq', 'ne'],
  number: ORDERING,
  money: ORDERING,
  date: ORDERING,
};

function compare({ op, value: wanted }: Condition, type: FieldType, actual: unknown): boolean {
  const equals = (one: unknown, other: unknown): boolean => kindOf(type).equals?.(one, other) ?? one === other;
  const matches = [actual].flat().some((one) => [wanted].flat().some((other) => equals(one, other)));
  if (op === 'eq' || op === 'in') return matches;
  if (op === 'ne') return !matches;

  const isAbove = (actual as number | string) > (wanted as number | string);
  if (op === 'gt') return isAbove;
  if (op === 'gte') return isAbove || matches;
  return op === 'lte' ? !isAbove : !isAbove && !matches;
}

/**
 * Tests the value of a shown field. The answer is undefined when there is no value to test. An unticked checkbox is an
 * answer, "no", and a multiselect matches when any of its choices does.
 */
export function testCondition(condition: Condition, field: Field, value: unknown): boolean | undefined {
  if (field.type === 'checkbox') return compare(condition, field.type, value === true);
  if (isBlank(field.type, value) || !kindOf(field.type).accepts(value)) return undefined;
  return compare(condition, field.type, field.type === 'money' ? Number(value) : value);
}
