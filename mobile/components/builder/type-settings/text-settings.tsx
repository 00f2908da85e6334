import { LIMITS, TEXT_FORMATS, textShapeOf } from '@form-approval/core';
import type { ReactElement } from 'react';

import { FORMAT_PARTS } from '@/components/fields/text-formats';
import { Select } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';

import type { SettingProps } from './props';

const FORMATS = [
  { value: 'any', label: 'Any text' },
  ...TEXT_FORMATS.map((format) => ({ value: format, label: FORMAT_PARTS[format].name })),
  { value: 'mask', label: 'A pattern, such as AA-####' },
];

export function MultilineSetting({ field, set }: SettingProps): ReactElement | null {
  if ((field.format ?? field.mask) !== undefined) return null;
  return <SwitchRow label="Several lines" value={!!field.multiline} onChange={(multiline) => set({ multiline })} />;
}

export function FormatSetting({ field, errorOf, set }: SettingProps): ReactElement {
  function choose(choice: string | undefined): void {
    const format = TEXT_FORMATS.find((one) => one === choice);
    set({
      format,
      mask: choice === 'mask' ? (field.mask ?? '') : undefined,
      ...(choice !== 'any' && { multiline: undefined }),
    });
  }

  return (
    <Select
      label="Format"
      options={FORMATS}
      value={field.format ?? (field.mask === undefined ? 'any' : 'mask')}
      error={errorOf('format')}
      onChange={choose}
    />
  );
}

export function MaskSetting({ field, errorOf, set }: SettingProps): ReactElement | null {
  if (field.mask === undefined) return null;
  const example = textShapeOf(field)?.example;
  return (
    <TextField
      label="Pattern"
      help={`# is a digit, A is a letter, and all else stands for itself.${example ? ` For example: ${example}` : ''}`}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={LIMITS.nameLength}
      value={field.mask}
      error={errorOf('mask')}
      onChangeText={(mask) => set({ mask })}
    />
  );
}
