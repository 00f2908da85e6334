import { canBeInSummary, isTable, SUMMARY_VALUES, takesDefault } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/switch-row';

import { DefaultSetting } from './default-setting';
import type { SettingProps } from './type-settings/props';

/** A field's default, and its place in list rows. Both stay behind a button until one is wanted. */
export function FillingSettings(props: SettingProps): ReactElement | null {
  const { field, table, set } = props;
  const [open, setOpen] = useState(!!field.default || !!field.inSummary || !!field.fixedRows);
  // A default that no longer fits still shows, so that it can be taken away.
  const hasDefault = takesDefault(field) || !!field.default;
  const hasSummary = !table && canBeInSummary(field);
  if (!hasDefault && !hasSummary) return null;
  if (!open) {
    const label = isTable(field) ? 'Set rows or a checklist' : 'More settings';
    return <Button variant="ghost" icon="tune" label={label} onPress={() => setOpen(true)} />;
  }
  return (
    <>
      {hasDefault && <DefaultSetting key={field.type} {...props} />}
      {hasSummary && (
        <SwitchRow
          label="Show in list rows"
          help={`A row shows the first ${SUMMARY_VALUES} such answers. With none picked, it shows the amount or the dates.`}
          value={field.inSummary ?? false}
          onChange={(inSummary) => set({ inSummary: inSummary || undefined })}
        />
      )}
    </>
  );
}
