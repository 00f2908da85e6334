import {
  canBeInSummary,
  columnKey,
  holdsValue,
  isTable,
  reachIn,
  SUMMARY_VALUES,
  takesDefault,
  type Field,
} from '@form-approval/core';
import { Fragment, useState, type ReactElement } from 'react';

import { MenuRow } from '@/components/ui/menu-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';

import { DefaultSetting } from './default-setting';
import { FilledInBy } from './filled-in-by';
import { ChecksEditor } from './rules/checks-editor';
import { ConditionEditor } from './rules/condition-editor';
import { extraTypeSettings } from './type-settings';
import type { ExtraSetting, SettingProps } from './type-settings/props';

interface MoreSettingsProps extends SettingProps {
  /** The fields that a condition can test, nearest first. */
  inReach: readonly Field[];
}

/** The settings that a simple form does without. They stay behind one row until one of them is wanted. */
export function MoreSettings(props: MoreSettingsProps): ReactElement | null {
  // A setting that no longer fits the field still shows, so that it can be taken away.
  const settings = [...extraTypeSettings(props), ...commonSettings(props)].filter(({ fits, isSet }) => fits || isSet);
  const [open, setOpen] = useState(settings.some(({ isSet }) => isSet));
  if (settings.length === 0) return null;
  if (!open) {
    const names = settings.map(({ name }) => name).join(' · ');
    return <MenuRow icon="tune" label="More settings" detail={names} onPress={() => setOpen(true)} />;
  }
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        More settings
      </Text>
      {settings.map(({ name, editor }) => (
        <Fragment key={name}>{editor}</Fragment>
      ))}
    </>
  );
}

function commonSettings(props: MoreSettingsProps): ExtraSetting[] {
  const { editing, field, table, inReach, errorOf, set } = props;
  const place = reachIn(editing.definition, table);
  const fieldKey = table ? columnKey(table, field.key) : field.key;
  return [
    {
      name: isTable(field) ? 'Set rows or a checklist' : 'Default answer',
      fits: takesDefault(field),
      isSet: !!field.default || !!field.fixedRows,
      editor: <DefaultSetting key={field.type} {...props} />,
    },
    { name: 'Who fills it in', fits: true, isSet: field.step !== undefined, editor: <FilledInBy {...props} /> },
    {
      name: 'List rows',
      fits: !table && canBeInSummary(field),
      isSet: !!field.inSummary,
      editor: (
        <SwitchRow
          label="Show in list rows"
          help={`A row shows the first ${SUMMARY_VALUES} such answers. With none picked, it shows the amount or the dates.`}
          value={field.inSummary ?? false}
          onChange={(inSummary) => set({ inSummary: inSummary || undefined })}
        />
      ),
    },
    {
      name: 'When it is required',
      fits: !field.computed && holdsValue(field),
      isSet: !!field.requiredIf,
      editor: (
        <ConditionEditor
          label="Require only if…"
          help="Otherwise it may be left empty."
          place={place}
          fields={inReach}
          value={field.requiredIf}
          error={errorOf('requiredIf')}
          onChange={(requiredIf) => set({ requiredIf, required: false })}
        />
      ),
    },
    {
      name: 'Checks',
      fits: holdsValue(field),
      isSet: !!editing.definition.checks?.some((check) => check.field === fieldKey),
      editor: <ChecksEditor editing={editing} fieldKey={fieldKey} place={place} />,
    },
  ];
}
