import type { Field } from '@form-approval/core';
import { memo, type ReactElement } from 'react';

import { partsOf } from './by-type';
import { ComputedField } from './computed';
import { errorAt, inputName, isRequiredAt, isSomeoneElses, valueAt, type Address } from './form-state';
import { ScrollTarget } from './scroll-target';
import { useFormStore, useOpenForm } from './use-open-form';

interface FieldInputProps {
  field: Field;
  row?: Address['row'];
  labelHidden?: boolean;
}

/** One field or cell, tied to the open form. */
export const FieldInput = memo(function FieldInput({ field, row, labelHidden }: FieldInputProps): ReactElement {
  const address = { key: field.key, row };
  const store = useFormStore();
  return (
    <ScrollTarget name={inputName(address)}>
      {field.computed || isSomeoneElses(store.getState(), address) ? (
        <ComputedField field={field} address={address} />
      ) : (
        <TypedField field={field} address={address} labelHidden={labelHidden} />
      )}
    </ScrollTarget>
  );
});

/** It renders again only when its own value, error or required mark changes. */
function TypedField({ field, address, labelHidden }: FieldInputProps & { address: Address }): ReactElement {
  const { type, label, help } = field;
  const { change, visit } = useFormStore().getState();
  const value = useOpenForm((state) => valueAt(state, state.content.values, address));
  const error = useOpenForm((state) => errorAt(state, field, address));
  const required = useOpenForm((state) => isRequiredAt(state, field, address));
  const { Editor } = partsOf(type);
  return (
    <Editor
      field={field}
      address={address}
      value={value}
      frame={{ label, labelHidden, required, help, error }}
      onChange={(next) => change(address, () => next)}
      onDone={() => visit(address)}
    />
  );
}
