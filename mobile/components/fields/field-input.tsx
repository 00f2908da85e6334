import { checkValue, type Field } from '@form-approval/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenForm, useFormStore, useScrollTarget } from '@/hooks/use-open-form';
import { nameOf, valueAt, type Address, type FormState } from '@/stores/form';

import { PARTS_BY_TYPE } from './by-type';
import { ComputedField } from './computed';

/** An error waits until the user has left the field. A computed field is never entered, so it waits for a value. */
export function errorAt(state: FormState, field: Field, address: Address): string | undefined {
  const name = nameOf(address);
  const value = valueAt(state, state.resolved.values, address);
  const isDue = state.submitTried || name in state.visited || (!!field.computed && Number(value) > 0);
  return state.refused[name] ?? (isDue ? checkValue(field, value) : undefined);
}

interface FieldInputProps {
  field: Field;
  row?: Address['row'];
}

/** One field or cell, tied to the open form. It renders again only when its own value or error changes. */
export const FieldInput = memo(function FieldInput({ field, row }: FieldInputProps): ReactElement | null {
  const { key, type, label, required, help, computed } = field;
  const address = { key, row };
  const { change, visit } = useFormStore().getState();
  const value = useOpenForm((state) => valueAt(state, (computed ? state.resolved : state.content).values, address));
  const error = useOpenForm((state) => errorAt(state, field, address));
  const view = useScrollTarget(nameOf(address));
  if (type === 'table') return null;

  const Editor = computed ? ComputedField : PARTS_BY_TYPE[type].Editor;
  return (
    <View ref={view} collapsable={false}>
      <Editor
        field={field}
        address={address}
        value={value}
        frame={{ label, required, help, error }}
        onChange={(next) => change(address, () => next)}
        onDone={() => visit(address)}
      />
    </View>
  );
});
