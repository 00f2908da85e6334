import { useState, type ReactElement } from 'react';

import type { FieldProps } from '@/components/ui/field-frame';
import { SelectTrigger } from '@/components/ui/select-trigger';

import { PersonPicker } from './person-picker';
import { usePersonName } from './use-people';

interface PersonSelectProps extends FieldProps {
  /** A user's id. */
  value: string | undefined;
  onChange: (id: string | undefined) => void;
  excludeIds?: readonly string[];
  holdersOf?: string;
  placeholder?: string;
}

/** A field that holds one colleague. Unless it is required, it can be emptied again. */
export function PersonSelect(props: PersonSelectProps): ReactElement {
  const { value, onChange, excludeIds, holdersOf, placeholder = 'Choose a person', ...field } = props;
  const [open, setOpen] = useState(false);
  const name = usePersonName(value);

  function choose(id: string | undefined): void {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <SelectTrigger
        {...field}
        text={value && (name ?? '…')}
        placeholder={placeholder}
        icon="person-search"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PersonPicker
          title={field.label}
          selectedId={value}
          excludeIds={excludeIds}
          holdersOf={holdersOf}
          onPick={(person) => choose(person.id)}
          onClear={value && !field.required ? () => choose(undefined) : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
