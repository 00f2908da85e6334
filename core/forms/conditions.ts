import { isBlank, kindOf } from './kinds';
import type { Condition, Field } from './schema';
import type { ConditionOp, FieldType } from './vocabulary';

/** The comparisons that make sense on a field type. */
export function opsFor(type: FieldType): readonly ConditionOp[] {
  return kindOf(type).comparison?.ops ?? [];
}

function compare({ op, value: wanted }: Condition, type: FieldType, actual: unknown): boolean {
  const equals = (one: unknown, other: unknown): boolean =>
    kindOf(type).comparison?.equals?.(one, other) ?? one === other;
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
  const { type } = field;
  const kind = kindOf(type);
  const answer = !isBlank(type, value) && kind.accepts(value) ? value : kind.untouched;
  return answer === undefined ? undefined : compare(condition, type, kind.arithmetic ? Number(answer) : answer);
}
