import { defaultSourcesFor, isTable, takesDefaultValue, type DefaultSource, type Field } from '@form-approval/core';
import { useEffect, useState, type ReactElement } from 'react';

import { partsOf } from '@/components/fields/by-type';
import { EMPTY_CONTENT } from '@/components/fields/form-state';
import { createFormStore } from '@/components/fields/form-store';
import { FormContext } from '@/components/fields/use-open-form';
import { Select } from '@/components/ui/select';

import { RowsSetting } from './rows-setting';
import type { SettingProps } from './type-settings/props';

type Choice = DefaultSource | 'value';

const SOURCE_LABELS: Record<DefaultSource, string> = {
  today: 'Today',
  now: 'Now',
  me: 'The applicant',
  manager: 'Their manager',
  department: 'Their department',
  staffNo: 'Their staff number',
  jobTitle: 'Their job title',
  last: 'Their last answer',
};

export function DefaultSetting({ field, errorOf, set }: SettingProps): ReactElement {
  const { default: preset } = field;
  const chosen = preset && ('value' in preset ? 'value' : preset.from);
  const fitting: Choice[] = [...defaultSourcesFor(field), ...(takesDefaultValue(field) ? (['value'] as const) : [])];
  const labels = { ...SOURCE_LABELS, value: isTable(field) ? 'Set rows' : 'A set answer' };
  // One that no longer fits stays listed, so that it can be changed to Nothing.
  const options = [...new Set(fitting.concat(chosen ?? []))].map((value) => ({ value, label: labels[value] }));
  const error = errorOf('default');
  const hasValue = !!preset && 'value' in preset;

  function choose(choice: Choice | undefined): void {
    set({ default: choice && (choice === 'value' ? { value: null } : { from: choice }), fixedRows: undefined });
  }

  return (
    <>
      <Select
        clearable
        label="Starts with"
        placeholder="Nothing"
        options={options}
        value={chosen}
        error={hasValue ? undefined : error}
        onChange={choose}
      />
      {hasValue && isTable(field) && <RowsSetting table={field} value={preset.value} error={error} set={set} />}
      {hasValue && !isTable(field) && (
        <SetAnswer
          field={field}
          value={preset.value}
          error={error}
          onChange={(value) => set({ default: { value: value ?? null } })}
        />
      )}
    </>
  );
}

interface SetAnswerProps {
  field: Field;
  value: unknown;
  error: string | undefined;
  onChange: (value: unknown) => void;
}

const ignore = (): void => undefined;

/** The field's own input, in a form of that one field. */
function SetAnswer({ field, value, error, onChange }: SetAnswerProps): ReactElement {
  const address = { key: field.key };
  const [store] = useState(() => createFormStore({ fields: [field] }, EMPTY_CONTENT));
  useEffect(
    () => store.subscribe(({ content }, before) => content !== before.content && onChange(content.values[field.key])),
    [store, field.key, onChange],
  );
  const { Editor } = partsOf(field.type);
  return (
    <FormContext value={{ store, scrollTo: ignore, watchScrolling: () => ignore }}>
      <Editor
        field={field}
        address={address}
        value={value ?? undefined}
        frame={{ label: 'Default answer', error }}
        onChange={(next) => store.getState().change(address, () => next)}
        onDone={ignore}
      />
    </FormContext>
  );
}
