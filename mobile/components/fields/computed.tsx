import { displayAnswer, type Field } from '@form-approval/core';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { errorAt, valueAt, type Address } from './form-state';
import { useFormDisplay } from './use-form-display';
import { useFormStore } from './use-open-form';

/** Follows the form in a transition, so that the key that was pressed is painted first, and the total a moment later. */
function useWorkedOut(field: Field, address: Address): { value: unknown; error: string | undefined } {
  const store = useFormStore();
  const [value, setValue] = useState(() => valueAt(store.getState(), store.getState().resolved.values, address));
  const [error, setError] = useState(() => errorAt(store.getState(), field, address));
  useEffect(() => {
    function follow(): void {
      const state = store.getState();
      startTransition(() => {
        setValue(valueAt(state, state.resolved.values, address));
        setError(errorAt(state, field, address));
      });
    }
    follow();
    return store.subscribe(follow);
  }, [store, field, address]);
  return { value, error };
}

/** A calculated value. It follows the other fields and cannot be typed in. */
export function ComputedField({ field, address }: { field: Field; address: Address }): ReactElement {
  const styles = useStyles();
  const { value, error } = useWorkedOut(field, address);
  const shown = displayAnswer(field, value, useFormDisplay([field], address.row));
  return (
    <FieldFrame labelHidden label={field.label} help={field.help} error={error}>
      <View
        accessible
        role="group"
        aria-label={`${field.label}: ${shown || 'not worked out yet'}`}
        style={[styles.box, !!error && styles.invalid]}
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
