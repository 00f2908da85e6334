import { kindOf, reachIn, type Field, type TypeSetting } from '@form-approval/core';
import { createElement, type ComponentType, type ReactElement } from 'react';

import { FieldList } from '@/components/builder/field-list';
import { LimitSetting } from '@/components/builder/limit-setting';
import { CalculationEditor } from '@/components/builder/rules/calculation-editor';
import { Section } from '@/components/ui/section';

import { ListSetting } from './list-setting';
import { CurrencySetting, DecimalsSetting } from './number-settings';
import { OptionsSetting } from './options-setting';
import type { ExtraSetting, SettingProps } from './props';
import { RelatedTemplatesSetting } from './related-templates-setting';
import { FormatSetting, MaskSetting, MultilineSetting } from './text-settings';

const NOT_TYPED_IN: Partial<Field> = { required: false, requiredIf: undefined, default: undefined };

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
      onChange={(computed) => set({ computed, ...(computed && NOT_TYPED_IN) })}
    />
  ),
  decimals: DecimalsSetting,
  currencyField: CurrencySetting,
  multiline: MultilineSetting,
  format: (props) => (
    <>
      <FormatSetting {...props} />
      <MaskSetting {...props} />
    </>
  ),
  // A pattern is one of the formats.
  mask: () => null,
  templateIds: RelatedTemplatesSetting,
};

/** What a setting is called under "More settings", if that is its place. */
function extraNameOf(setting: TypeSetting, { type }: Field): string | undefined {
  const names: Partial<Record<TypeSetting, string>> = {
    format: 'Format',
    decimals: 'Decimals',
    currencyField: 'Currency',
    ...(kindOf(type).operand !== 'number' && { computed: 'Calculation' }),
  };
  return names[setting];
}

/** The everyday settings that the field's kind lists, in its order. */
export function TypeSettings(props: SettingProps): ReactElement {
  const { settings = [] } = kindOf(props.field.type);
  const everyday = settings.filter((setting) => !extraNameOf(setting, props.field));
  return <>{everyday.map((setting) => createElement(EDITORS[setting], { ...props, key: setting }))}</>;
}

export function extraTypeSettings(props: SettingProps): ExtraSetting[] {
  const { field } = props;
  return (kindOf(field.type).settings ?? []).flatMap((setting) => {
    const name = extraNameOf(setting, field);
    const isSet = (setting === 'format' ? (field.format ?? field.mask) : field[setting]) !== undefined;
    return name ? { name, fits: true, isSet, editor: createElement(EDITORS[setting], props) } : [];
  });
}
