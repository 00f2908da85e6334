import Big from 'big.js';
import { kindOf, valueAs } from './kinds';
import { countDays } from './kinds/daterange';
import type { Computed, Field } from './schema';

type ReadValue = (key: string) => unknown;

/** A number that its own field refuses, such as a negative amount, enters no calculation. */
function toDecimal(fields: readonly Field[], key: string, value: unknown): Big | undefined {
  const field = fields.find((candidate) => candidate.key === key);
  if (!field) return undefined;
  const kind = kindOf(field.type);
  return kind.arithmetic && kind.accepts(value) && !kind.check?.(value, field) ? new Big(String(value)) : undefined;
}

function calculate(computed: Computed, siblings: readonly Field[], read: ReadValue): Big | undefined {
  switch (computed.op) {
    case 'sum': {
      const columns = siblings.find(({ key }) => key === computed.field)?.columns ?? [];
      return valueAs('table', read(computed.field))?.reduce(
        (total, row) => total.plus(toDecimal(columns, computed.column, row[computed.column]) ?? 0),
        new Big(0),
      );
    }
    case 'product': {
      const [a, b] = computed.columns.map((key) => toDecimal(siblings, key, read(key)));
      return a && b && a.times(b);
    }
    case 'days': {
      const range = valueAs('daterange', read(computed.field));
      return range && range.start <= range.end ? new Big(countDays(range)) : undefined;
    }
  }
}

/** A computed field's value, in exact decimal arithmetic, or undefined while its inputs are missing. */
export function computeValue(field: Field, siblings: readonly Field[], read: ReadValue): unknown {
  const result = field.computed && calculate(field.computed, siblings, read);
  const { arithmetic } = kindOf(field.type);
  return result && arithmetic?.fromDecimal(result.toFixed(arithmetic.decimals(field), Big.roundHalfUp));
}

/** The keys, among its siblings, of the fields that a computed field reads. */
export function inputsOf(computed: Computed): string[] {
  return computed.op === 'product' ? computed.columns : [computed.field];
}
