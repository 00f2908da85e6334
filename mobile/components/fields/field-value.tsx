import { displayValue, isBlank } from '@form-approval/core';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

import { partsOf } from './by-type';
import type { ValueProps } from './parts';

/** One field's or cell's value, read-only. */
export function FieldValue(props: ValueProps): ReactElement {
  const { field, value, context } = props;
  if (field.type === 'checkbox') return <Text>{displayValue('checkbox', value === true, context)}</Text>;
  if (isBlank(field.type, value)) return <Text color="muted">Not filled in</Text>;

  const { Value } = partsOf(field.type);
  if (Value) return <Value {...props} />;
  return (
    <Text selectable variant={field.computed ? 'strong' : 'body'}>
      {displayValue(field.type, value, context)}
    </Text>
  );
}
