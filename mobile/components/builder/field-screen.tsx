import {
  columnKey,
  fieldsIn,
  holdsValue,
  LIMITS,
  reachIn,
  withField,
  withoutField,
  type Field,
} from '@form-approval/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { partsOf } from '@/components/fields/by-type';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';

import { FillingSettings } from './filling-settings';
import { ItemScreen, MissingItem } from './item-screen';
import type { EditingProps } from './open-template';
import { fieldPath } from './problems';
import { ChecksEditor } from './rules/checks-editor';
import { ConditionEditor } from './rules/condition-editor';
import { describeRemoval } from './rules/describe-rules';
import { TypeSetting } from './type-setting';
import { TypeSettings } from './type-settings';
import { nameOfField, nameOfTemplate, problemAt } from './words';

export function FieldScreen({ editing }: EditingProps): ReactElement {
  const { field: key, table } = useLocalSearchParams<{ field: string; table?: string }>();
  const { definition, saved, problems, change } = editing;
  const siblings = fieldsIn(definition, table);
  const field = siblings.find((one) => one.key === key);
  if (!field) return <MissingItem title="This field was removed" />;

  const others = siblings.filter((one) => one !== field);
  const inReach = [...others, ...definition.fields.filter((outer) => !siblings.some((one) => one.key === outer.key))];
  const place = reachIn(definition, table);
  const fieldKey = table ? columnKey(table, key) : key;
  const isTyped = !field.computed && holdsValue(field);
  const errorOf = (setting: keyof Field): string | undefined =>
    problemAt(problems, `${fieldPath(definition, { key, table })}.${setting}`);
  const replace = (next: Field): void => change(withField(definition, next, table));
  const set = (changes: Partial<Field>): void => replace({ ...field, ...changes });

  return (
    <ItemScreen
      title={nameOfField(field)}
      subtitle={`${table ? 'Column' : 'Field'} in ${nameOfTemplate(definition)}`}
      consequence={describeRemoval(definition, { key, table })}
      onRemove={() => change(withoutField(definition, { key, table }))}
    >
      <TextField
        label="Label"
        maxLength={LIMITS.nameLength}
        value={field.label}
        error={errorOf('label')}
        onChangeText={(label) => set({ label })}
      />
      <TypeSetting field={field} inTable={!!table} onChange={replace} />
      {isTyped && (
        <SwitchRow
          label="Required"
          help={partsOf(field.type).requiredHelp}
          value={field.required}
          onChange={(required) => set({ required, requiredIf: undefined })}
        />
      )}
      <TypeSettings editing={editing} field={field} table={table} others={others} errorOf={errorOf} set={set} />
      <FillingSettings editing={editing} field={field} table={table} others={others} errorOf={errorOf} set={set} />
      <TextField
        label={holdsValue(field) ? 'Help text' : 'Text'}
        help={holdsValue(field) ? 'Shown under the field.' : 'Shown under the label. Nothing is filled in.'}
        multiline
        maxLength={LIMITS.textLength}
        value={field.help ?? ''}
        error={errorOf('help')}
        onChangeText={(help) => set({ help: help || undefined })}
      />
      {!table && (
        <TextField
          label="Section heading"
          help="Starts a new section at this field."
          maxLength={LIMITS.nameLength}
          value={field.section ?? ''}
          error={errorOf('section')}
          onChangeText={(section) => set({ section: section || undefined })}
        />
      )}
      <ConditionEditor
        label="Show only if…"
        help="A hidden field is neither required nor submitted."
        place={{ ...place, decides: field }}
        fields={inReach}
        value={field.showIf}
        error={errorOf('showIf')}
        onChange={(showIf) => set({ showIf })}
      />
      {(isTyped || field.requiredIf) && (
        <ConditionEditor
          label="Require only if…"
          help="Otherwise it may be left empty."
          place={place}
          fields={inReach}
          value={field.requiredIf}
          error={errorOf('requiredIf')}
          onChange={(requiredIf) => set({ requiredIf, required: false })}
        />
      )}
      {(holdsValue(field) || definition.checks?.some((check) => check.field === fieldKey)) && (
        <ChecksEditor editing={editing} fieldKey={fieldKey} place={place} />
      )}
    </ItemScreen>
  );
}
