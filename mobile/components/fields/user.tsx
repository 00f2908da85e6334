import { displayValue, valueAs, type PersonRef } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonPicker } from '@/components/people/person-picker';
import { PersonSelect } from '@/components/people/person-select';
import { usePersonName } from '@/components/people/use-people';
import { Avatar } from '@/components/ui/avatar';
import { SelectTrigger } from '@/components/ui/select-trigger';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

import type { ComparandProps, EditorProps, FieldParts, ValueProps } from './parts';
import { useFormStore, useOpenForm } from './use-open-form';

/** The name is kept with the draft, which must still read well offline and after the caches are gone. */
function UserEditor({ field, address, value, frame, onDone }: EditorProps): ReactElement {
  const { change } = useFormStore().getState();
  const [open, setOpen] = useState(false);
  const chosenId = valueAs('user', value);
  const keptName = useOpenForm(({ content }) => chosenId && content.people[chosenId]);
  // A template's default names a person by id alone.
  const name = usePersonName(keptName ? undefined : chosenId) ?? keptName;

  function choose(person?: PersonRef): void {
    setOpen(false);
    change(address, () => person?.id, person && { people: { [person.id]: person.name } });
    onDone();
  }

  return (
    <>
      <SelectTrigger
        {...frame}
        text={chosenId && (name ?? 'A colleague')}
        placeholder="Choose a person"
        icon="person-search"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PersonPicker
          title={field.label}
          selectedId={chosenId}
          onPick={choose}
          onClear={chosenId && !field.required ? () => choose() : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function UserValue({ value, context }: ValueProps): ReactElement {
  const name = displayValue('user', value, context);
  return (
    <View style={styles.person}>
      <Avatar name={name} size={28} />
      <Text selectable style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

function UserComparand({ value, frame, onChange }: ComparandProps): ReactElement {
  return <PersonSelect {...frame} value={value ? valueAs('user', value) : undefined} onChange={onChange} />;
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});

export const user: FieldParts = { Editor: UserEditor, Value: UserValue, width: 'narrow', Comparand: UserComparand };
