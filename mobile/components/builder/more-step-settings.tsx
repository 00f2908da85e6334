import { LIMITS, managerLabel } from '@form-approval/core';
import type { ReactElement } from 'react';

import { ShortSelect } from '@/components/ui/short-select';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';

import { ExtraSettings } from './extra-settings';
import type { StepSettingProps } from './step-approver';
import type { ExtraSetting } from './type-settings/props';

const LEVELS = Array.from({ length: LIMITS.managerLevels }, (_, index) => ({
  value: String(index + 1),
  label: managerLabel(index + 1),
}));

const PASS_TO = [
  { value: 'anyone', label: 'Any colleague' },
  { value: 'holders', label: 'Only holders of its role' },
  { value: 'nobody', label: 'Nobody' },
] as const;

export function MoreStepSettings({ step, errorOf, set }: StepSettingProps): ReactElement {
  const { order, approverType, level = 1, alongside = false, distinct = false, passTo = 'anyone', verb = '' } = step;
  const settings: ExtraSetting[] = [
    {
      name: 'A higher manager',
      fits: approverType === 'manager',
      isSet: level > 1,
      editor: (
        <ShortSelect
          label="Which manager"
          help="Where the chain of managers is shorter, its top person is asked."
          options={LEVELS}
          value={String(level)}
          error={errorOf('level')}
          onChange={(chosen) => set({ level: Number(chosen) > 1 ? Number(chosen) : undefined })}
        />
      ),
    },
    {
      name: 'Alongside',
      fits: order > 1,
      isSet: alongside,
      editor: (
        <SwitchRow
          label="Alongside the step before"
          help="They open together, and the form goes on when both are approved."
          value={alongside}
          error={errorOf('alongside')}
          onChange={(on) => set({ alongside: on || undefined })}
        />
      ),
    },
    {
      name: 'A second person',
      fits: order > 1,
      isSet: distinct,
      editor: (
        <SwitchRow
          label="Needs a different person"
          help="Nobody who has approved the form already is asked."
          value={distinct}
          error={errorOf('distinct')}
          onChange={(on) => set({ distinct: on || undefined })}
        />
      ),
    },
    {
      name: 'Passing on',
      fits: true,
      isSet: passTo !== 'anyone',
      editor: (
        <ShortSelect
          label="May be passed to"
          help="This also says whom its approver may add."
          options={PASS_TO}
          value={passTo}
          error={errorOf('passTo')}
          onChange={(chosen) => set({ passTo: chosen === 'anyone' ? undefined : chosen })}
        />
      ),
    },
    {
      name: 'The button’s words',
      fits: true,
      isSet: !!verb,
      editor: (
        <TextField
          label="Words on the button"
          help="In place of “Approve”, such as “Mark paid”."
          placeholder="Approve"
          maxLength={LIMITS.verbLength}
          value={verb}
          error={errorOf('verb')}
          onChangeText={(typed) => set({ verb: typed || undefined })}
        />
      ),
    },
  ];
  return <ExtraSettings all={settings} />;
}
