import { displayValue, valueAs } from '@form-approval/core';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldFrame, useControlStyles } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { openSettings } from '@/components/ui/open-settings';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useDisplayContext } from '@/hooks/use-display-context';
import { formatInstant } from '@/lib/format/dates';

import { findPosition, isLocationDenied, type PositionProblem } from './find-position';
import { inputName } from './form-state';
import type { EditorProps, FieldParts } from './parts';
import { useFormStore, useOpenForm } from './use-open-form';

function LocationEditor({ field, address, value, frame, onChange, onDone }: EditorProps): ReactElement {
  const control = useControlStyles();
  const { awaitValue } = useFormStore().getState();
  const searching = useOpenForm(({ pending }) => inputName(address) in pending);
  const [problem, setProblem] = useState<PositionProblem>();

  useEffect(() => {
    function look(): void {
      // Some browsers cannot tell before they are asked. The notice then waits for the first tap.
      isLocationDenied().then(
        (denied) => setProblem(denied ? 'denied' : undefined),
        () => undefined,
      );
    }
    look();
    const backFromSettings = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => backFromSettings.remove();
  }, []);

  async function capture(): Promise<boolean> {
    setProblem(undefined);
    const found = await findPosition();
    if (typeof found === 'string') setProblem(found);
    else onChange(found);
    onDone();
    return typeof found !== 'string';
  }

  if (valueAs('location', value)) {
    return (
      <FieldFrame {...frame}>
        <View style={[control.box, styles.captured]}>
          <LocationValue value={value} />
          <IconButton icon="close" label={`Clear ${field.label}`} color="muted" onPress={() => onChange(undefined)} />
        </View>
      </FieldFrame>
    );
  }
  const without = field.required ? '' : ' You can submit without it.';
  return (
    <FieldFrame {...frame}>
      {problem === 'denied' && (
        <Notice
          tone="warning"
          icon="location-off"
          title="Location access is off"
          message={`Allow it in settings to add your position.${without}`}
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
      {problem === 'not_found' && (
        <Notice
          tone="warning"
          icon="location-searching"
          title="Your position could not be found"
          message={`Check that location is on, or try again near a window.${without}`}
        />
      )}
      <Button
        variant="tinted"
        icon="my-location"
        label={searching ? 'Finding your position…' : 'Use my location'}
        accessibilityLabel={searching ? undefined : `Use my location for ${field.label}`}
        loading={searching}
        onPress={() => awaitValue(address, capture())}
      />
    </FieldFrame>
  );
}

function LocationValue({ value }: { value: unknown }): ReactElement {
  const display = useDisplayContext();
  const capturedAt = valueAs('location', value)?.capturedAt;
  return (
    <View style={styles.place}>
      <IconTile icon="place" size={40} />
      <View style={styles.words}>
        <Text selectable>{displayValue('location', value, display)}</Text>
        {!!capturedAt && (
          <Text variant="caption" color="muted">
            Captured {formatInstant(capturedAt)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captured: { paddingLeft: space.sm, paddingVertical: space.sm },
  place: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

export const location: FieldParts = { Editor: LocationEditor, Value: LocationValue, width: 'wide' };
