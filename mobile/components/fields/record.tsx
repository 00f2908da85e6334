import { displayAnswer, nameOfRelatedForm, valueAs } from '@form-approval/core';
import type { RecordSummary } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { SelectTrigger } from '@/components/ui/select-trigger';
import { Text } from '@/components/ui/text';
import { recordQuery } from '@/lib/cache/record-cache';

import type { EditorProps, FieldParts, ValueProps } from './parts';
import { RecordPicker } from './record-picker';
import { RelatedFormRow, useRelatedForms } from './related-form-row';
import { useFormDisplay } from './use-form-display';
import { useFormStore } from './use-open-form';

/** The form's name is kept with the draft, as a person's is. A draft from another device has to look it up. */
function RecordEditor({ field, address, value, frame, onDone }: EditorProps): ReactElement {
  const { change } = useFormStore().getState();
  const display = useFormDisplay([field], address.row);
  const [open, setOpen] = useState(false);
  const chosenId = valueAs('record', value);
  const keptName = chosenId && display.nameOf(chosenId);
  const { data: fetched } = useQuery({ ...recordQuery(chosenId ?? ''), enabled: !!chosenId && !keptName });
  const name = keptName ?? (fetched && nameOfRelatedForm({ title: fetched.template.name, serialNo: fetched.serialNo }));

  function choose(form?: RecordSummary): void {
    setOpen(false);
    change(address, () => form?.id, form && { people: { [form.id]: nameOfRelatedForm(form) } });
    onDone();
  }

  return (
    <>
      <SelectTrigger
        {...frame}
        text={name ?? displayAnswer(field, value, display)}
        placeholder="Choose a form"
        icon="link"
        onPress={() => setOpen(true)}
      />
      {open && (
        <RecordPicker
          title={field.label}
          templateIds={field.templateIds ?? []}
          selectedId={chosenId}
          onPick={choose}
          onClear={chosenId && !field.required ? () => choose() : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** Until the server has given its status, and whether the reader may open it, it shows by the name that the form keeps. */
function RecordValue({ field, value, context }: ValueProps): ReactElement {
  const form = useRelatedForms(context.recordId)?.earlier.find(({ id }) => id === value);
  return form ? <RelatedFormRow {...form} /> : <Text selectable>{displayAnswer(field, value, context)}</Text>;
}

export const record: FieldParts = { Editor: RecordEditor, Value: RecordValue, width: 'wide' };
