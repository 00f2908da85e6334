import {
  dependentsOf,
  fieldsIn,
  holdsValue,
  LIMITS,
  stepAt,
  withField,
  withoutField,
  type Field,
  type FieldPlace,
  type TemplateDefinition,
} from '@form-approval/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { partsOf } from '@/components/fields/by-type';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';

import { ConditionEditor } from './condition-editor';
import { ItemScreen, MissingItem } from './item-screen';
import type { EditingProps } from './open-template';
import { fieldPath } from './problems';
import { TypeSetting } from './type-setting';
import { TypeSettings } from './type-settings';
import { nameOfField, nameOfTemplate, problemAt } from './words';

function describeRemoval(definition: TemplateDefinition, place: FieldPlace): string {
  const { conditional, calculated, steps } = dependentsOf(definition, place);
  return [
    ...conditional.map((field) => `“${nameOfField(field)}” will always be shown.`),
    ...calculated.map((field) => `“${nameOfField(field)}” will be typed in, not calculated.`),
    ...steps.map(({ order }) => `The step “${stepAt(definition.route, order).name}” will always be asked.`),
    'Forms already submitted keep it.',
  ].join(' ');
}

export function FieldScreen({ editing }: EditingProps): ReactElement {
  const { field: key, table } = useLocalSearchParams<{ field: string; table?: string }>();
  const { definition, saved, problems, change } = editing;
  const siblings = fieldsIn(definition, table);
  const field = siblings.find((one) => one.key === key);
  if (!field) return <MissingItem title="This field was removed" />;

  const others = siblings.filter((one) => one !== field);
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
      {!field.computed && holdsValue(field) && (
        <SwitchRow
          label="Required"
          help={partsOf(field.type).requiredHelp}
          value={field.required}
          onChange={(required) => set({ required })}
        />
      )}
      <TypeSettings editing={editing} field={field} table={table} others={others} errorOf={errorOf} set={set} />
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
        fields={others}
        value={field.showIf}
        error={errorOf('showIf')}
        onChange={(showIf) => set({ showIf })}
      />
    </ItemScreen>
  );
}
