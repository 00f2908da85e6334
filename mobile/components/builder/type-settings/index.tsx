import { kindOf, reachIn, type TypeSetting } from '@form-approval/core';
import { createElement, type ComponentType, type ReactElement } from 'react';

import { FieldList } from '@/components/builder/field-list';
import { LimitSetting } from '@/components/builder/limit-setting';
import { CalculationEditor } from '@/components/builder/rules/calculation-editor';
import { Section } from '@/components/ui/section';

import { ListSetting } from './list-setting';
import { CurrencySetting, DecimalsSetting } from './number-settings';
import { OptionsSetting } from './options-setting';
import type { SettingProps } from './props';
import { RelatedTemplatesSetting } from './related-templates-setting';
import { FormatSetting, MaskSetting, MultilineSetting } from './text-settings';

const EDITORS: Record<TypeSetting, ComponentType<SettingProps>> = {
  options: (props) => !props.field.listId && <OptionsSetting {...props} />,
  // These follow from the edits to the options.
  rewordings: () => null,
  listId: ListSetting,
  columns: ({ editing, field }) => (
    <Section title="Columns">
      <FieldList editing={editing} table={field.key} />
    </Section>
  ),
  min: (props) => <LimitSetting {...props} bound="min" />,
  max: (props) => <LimitSetting {...props} bound="max" />,
  computed: ({ editing, field, table, others, errorOf, set }) => (
    <CalculationEditor
      fields={others}
      field={field}
      place={reachIn(editing.definition, table)}
      error={errorOf('computed')}
      onChange={(computed) => set({ computed, required: field.required && !computed })}
    />
  ),
  decimals: DecimalsSetting,
  currencyField: CurrencySetting,
  multiline: MultilineSetting,
  format: FormatSetting,
  mask: MaskSetting,
  templateIds: RelatedTemplatesSetting,
};

/** The settings that the field's kind lists, in its order. */
export function TypeSettings(props: SettingProps): ReactElement {
  const { settings = [] } = kindOf(props.field.type);
  return <>{settings.map((setting) => createElement(EDITORS[setting], { ...props, key: setting }))}</>;
}
