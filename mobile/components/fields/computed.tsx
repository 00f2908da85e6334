import { displayValue } from '@form-approval/core';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { radius, size, space } from '@/constants/theme';
import { useDisplayContext } from '@/hooks/use-display-context';
import { themedStyles } from '@/hooks/use-theme';

import type { EditorProps } from './parts';

/** A total, a product or a count of days. It follows the other fields and cannot be typed in. */
export function ComputedField({ field, value, frame }: EditorProps): ReactElement {
  const styles = useStyles();
  // The key that was pressed is painted first, and the total a moment later.
  const shown = displayValue(field.type, useDeferredValue(value), useDisplayContext());
  return (
    <FieldFrame {...frame} labelHidden>
      <View
        accessible
        role="group"
        aria-label={`${field.label}: ${shown || 'not worked out yet'}`}
        style={[styles.box, !!frame.error && styles.invalid]}
      >
        <Text variant="label" color="secondary" style={styles.label}>
          {field.label}
        </Text>
        <Text variant="heading" color={shown ? 'text' : 'muted'}>
          {shown || '—'}
        </Text>
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.danger },
  label: { flexGrow: 1, flexShrink: 1 },
}));
