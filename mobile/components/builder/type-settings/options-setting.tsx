import { fieldsIn, followOption, withField, withRewording, type Rewording } from '@form-approval/core';
import type { ReactElement } from 'react';

import { OptionsEditor } from '@/components/builder/options-editor';

import type { SettingProps } from './props';

export function OptionsSetting({ editing, field, table, errorOf, set }: SettingProps): ReactElement {
  const { definition, saved, change } = editing;
  const { key } = field;

  function setOptions(options: string[], rewording?: Rewording): void {
    if (!rewording) {
      set({ options });
      return;
    }
    const savedOptions = saved && fieldsIn(saved, table).find((one) => one.key === key)?.options;
    const reworded = withRewording({ ...field, options }, rewording, savedOptions ?? []);
    change(followOption(withField(definition, reworded, table), { key, table }, rewording.from, rewording.to));
  }

  return <OptionsEditor initial={field.options ?? []} error={errorOf('options')} onChange={setOptions} />;
}
