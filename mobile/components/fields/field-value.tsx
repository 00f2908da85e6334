import { displayValue, isBlank } from '@form-approval/core';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

import { PARTS_BY_TYPE } from './by-type';
import type { ValueProps } from './parts';

/** One field's or cell's value, read-only. */
export function FieldValue(props: ValueProps): ReactElement {
  const { field, value, context } = props;
  if (field.type === 'checkbox') return <Text>{displayValue('checkbox', value === true, context)}</Text>;
  if (isBlank(field.type, value)) return <Text color="muted">Not filled in</Text>;

  const Value = field.type !== 'table' && PARTS_BY_TYPE[field.type].Value;
  if (Value) return <Value {...props} />;
  return (
    <Text selectable variant={field.computed ? 'strong' : 'body'}>
      {displayValue(field.type, value, context)}
    </Text>
  );
}
