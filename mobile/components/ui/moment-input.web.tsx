import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fontFamily, radius, size, space, textSize } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

import { FieldFrame, useControlStyles } from './field-frame';
import type { MomentInputProps } from './moment-input';

export function MomentInput({ mode, value, onChange, onBlur, min, ...field }: MomentInputProps): ReactElement {
  const colors = usePalette();
  const control = useControlStyles();
  return (
    <FieldFrame {...field}>
      <View style={[control.box, !!field.error && control.invalid]}>
        <input
          type={mode}
          aria-label={field.label}
          aria-required={field.required}
          aria-invalid={!!field.error}
          value={value ?? ''}
          min={min}
          max={mode === 'date' ? '9999-12-31' : undefined}
          onChange={(event) => onChange(event.target.value || undefined)}
          onBlur={onBlur}
          style={{ ...layout, color: value ? colors.text : colors.muted }}
        />
      </View>
    </FieldFrame>
  );
}

const layout = {
  flex: 1,
  width: 0,
  minHeight: size.control - 2,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.sm,
  background: 'none',
  fontFamily,
  fontSize: textSize(16),
};
