import { fieldsIn, holdsValue, LIMITS, reachIn, withField, withoutField, type Field } from '@form-approval/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { partsOf } from '@/components/fields/by-type';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';

import { ItemScreen, MissingItem } from './item-screen';
import { MoreSettings } from './more-settings';
import type { EditingProps } from './open-template';
import { fieldPath } from './problems';
import { ConditionEditor } from './rules/condition-editor';
import { describeRemoval } from './rules/describe-rules';
import { TypeSetting } from './type-setting';
import { TypeSettings } from './type-settings';
import { nameOfField, nameOfTemplate, problemAt } from './words';

export function FieldScreen({ editing }: EditingProps): ReactElement {
  const { field: key, table } = useLocalSearchParams<{ field: string; table?: string }>();
  const { definition, problems, change } = editing;
  const siblings = fieldsIn(definition, table);
  const field = siblings.find((one) => one.key === key);
  if (!field) return <MissingItem title="This field was removed" />;

  const others = siblings.filter((one) => one !== field);
  const inReach = [...others, ...definition.fields.filter((outer) => !siblings.some((one) => one.key === outer.key))];
  const isTyped = !field.computed && holdsValue(field);
  const errorOf = (setting: keyof Field): string | undefined =>
    problemAt(problems, `${fieldPath(definition, { key, table })}.${setting}`);
  const replace = (next: Field): void => change(withField(definition, next, table));
  const set = (changes: Partial<Field>): void => replace({ ...field, ...changes });
  const settingProps = { editing, field, table, others, errorOf, set };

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
      <TypeSettings {...settingProps} />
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
        place={{ ...reachIn(definition, table), decides: field }}
        fields={inReach}
        value={field.showIf}
        error={errorOf('showIf')}
        onChange={(showIf) => set({ showIf })}
      />
      <MoreSettings {...settingProps} inReach={inReach} />
    </ItemScreen>
  );
}
