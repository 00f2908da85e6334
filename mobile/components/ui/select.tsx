import { useState, type ReactElement } from 'react';

import { OptionSheet, SHORT_LIST } from './option-sheet';
import { SelectTrigger } from './select-trigger';
import { ShortSelect, type SelectProps } from './short-select';

export type { Option } from './option-row';

/** One choice: the platform's own picker for a short list, a searchable sheet for a long one. */
export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { options, value, onChange, clearable, ...field } = props;
  const [open, setOpen] = useState(false);
  if (options.length <= SHORT_LIST) return <ShortSelect {...props} />;

  function choose(choice: Value | undefined): void {
    setOpen(false);
    onChange(choice);
  }
  const text = options.find((option) => option.value === value)?.label;
  return (
    <>
      <SelectTrigger {...field} text={text} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          selected={value === undefined ? [] : [value]}
          onPick={choose}
          onClear={clearable && text ? () => choose(undefined) : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
