import { displayAnswer, hasSomethingToShow } from '@form-approval/core';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

import { partsOf } from './by-type';
import type { ValueProps } from './parts';

/** One field's or cell's value, read-only. */
export function FieldValue(props: ValueProps): ReactElement {
  const { field, value, context } = props;
  if (!hasSomethingToShow(field, value)) {
    return <Text color="muted">{field.computed ? 'Not worked out' : 'Not filled in'}</Text>;
  }

  const { Value } = partsOf(field.type);
  if (Value) return <Value {...props} />;
  return (
    <Text selectable variant={field.computed ? 'strong' : 'body'}>
      {displayAnswer(field, value, context)}
    </Text>
  );
}
