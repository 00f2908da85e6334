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
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';

import { DefaultSetting } from './default-setting';
import { ExtraSettings } from './extra-settings';
import { FilledInBy } from './filled-in-by';
import { ChecksEditor } from './rules/checks-editor';
import { ConditionEditor } from './rules/condition-editor';
import { extraTypeSettings } from './type-settings';
import type { ExtraSetting, SettingProps } from './type-settings/props';

interface MoreSettingsProps extends SettingProps {
  /** The fields that a condition can test, nearest first. */
  inReach: readonly Field[];
}

export function MoreSettings(props: MoreSettingsProps): ReactElement {
  return <ExtraSettings all={[...extraTypeSettings(props), ...commonSettings(props)]} />;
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
