import {
  dependentsOf,
  fieldsIn,
  followOption,
  LIMITS,
  stepAt,
  withField,
  withoutField,
  withRewording,
  type Field,
  type FieldPlace,
  type Rewording,
  type TemplateDefinition,
} from '@form-approval/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';

import { CalculationEditor } from './calculation-editor';
import { ConditionEditor } from './condition-editor';
import { FieldList } from './field-list';
import { ItemScreen, MissingItem } from './item-screen';
import { LimitSetting } from './limit-setting';
import type { EditingProps } from './open-template';
import { OptionsEditor } from './options-editor';
import { fieldPath } from './problems';
import { TypeSetting } from './type-setting';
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
  const setOptions = (options: string[], rewording?: Rewording): void => {
    if (!rewording) {
      set({ options });
      return;
    }
    const savedOptions = saved && fieldsIn(saved, table).find((one) => one.key === key)?.options;
    const reworded = withRewording({ ...field, options }, rewording, savedOptions ?? []);
    change(followOption(withField(definition, reworded, table), { key, table }, rewording.from, rewording.to));
  };
  const { type } = field;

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
      {!field.computed && (
        <SwitchRow
          label="Required"
          help={type === 'checkbox' ? 'It must be ticked, as a declaration is.' : undefined}
          value={field.required}
          onChange={(required) => set({ required })}
        />
      )}
      {type === 'text' && (
        <SwitchRow label="Several lines" value={!!field.multiline} onChange={(multiline) => set({ multiline })} />
      )}
      {(type === 'select' || type === 'multiselect') && (
        <OptionsEditor initial={field.options ?? []} error={errorOf('options')} onChange={setOptions} />
      )}
      {(type === 'number' || type === 'money') && (
        <>
          <LimitSetting editing={editing} field={field} table={table} bound="min" />
          <LimitSetting editing={editing} field={field} table={table} bound="max" />
          <CalculationEditor
            fields={others}
            value={field.computed}
            error={errorOf('computed')}
            onChange={(computed) => set({ computed, required: field.required && !computed })}
          />
        </>
      )}
      {type === 'table' && (
        <Section title="Columns">
          <FieldList editing={editing} table={key} />
        </Section>
      )}
      <TextField
        label="Help text"
        help="Shown under the field."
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
