import Big from 'big.js';
import { valueAs } from './kinds';
import { countDays } from './kinds/daterange';
import type { Computed, Field } from './schema';

function toDecimal(value: unknown): Big | undefined {
  const numeric = valueAs('number', value) ?? valueAs('money', value);
  return numeric === undefined ? undefined : new Big(numeric);
}

function calculate(computed: Computed, read: (key: string) => unknown): Big | undefined {
  switch (computed.op) {
    case 'sum':
      return valueAs('table', read(computed.field))?.reduce(
        (total, row) => total.plus(toDecimal(row[computed.column]) ?? 0),
        new Big(0),
      );
    case 'product': {
      const [a, b] = computed.columns.map((key) => toDecimal(read(key)));
      return a && b && a.times(b);
    }
    case 'days': {
      const range = valueAs('daterange', read(computed.field));
      return range && range.start <= range.end ? new Big(countDays(range)) : undefined;
    }
  }
}

/** A computed field's value, in exact decimal arithmetic, or undefined while its inputs are missing. */
export function computeValue(field: Field, computed: Computed, read: (key: string) => unknown): unknown {
  const result = calculate(computed, read);
  return field.type === 'money' ? result?.toFixed(2, Big.roundHalfUp) : result?.toNumber();
}

/** The keys, among its siblings, of the fields that a computed field reads. */
export function inputsOf(computed: Computed): string[] {
  return computed.op === 'product' ? computed.columns : [computed.field];
}
