import { useState, type ReactElement } from 'react';

import type { FieldProps } from './field-frame';
import type { Option } from './option-row';
import { OptionSheet } from './option-sheet';
import { SelectTrigger } from './select-trigger';

interface MultiSelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  placeholder?: string;
}

export function MultiSelect<Value extends string>(props: MultiSelectProps<Value>): ReactElement {
  const { options, values, onChange, ...field } = props;
  const [open, setOpen] = useState(false);
  const labels = options.filter((option) => values.includes(option.value)).map((option) => option.label);
  return (
    <>
      <SelectTrigger {...field} text={labels.join(', ')} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          multiple
          title={field.label}
          options={options}
          selected={values}
          onPick={(value) =>
            onChange(values.includes(value) ? values.filter((kept) => kept !== value) : [...values, value])
          }
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
