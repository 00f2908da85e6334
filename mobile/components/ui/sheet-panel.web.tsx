import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, space } from '@/constants/theme';

import { Scrim } from './scrim';
import type { SheetPanelProps } from './sheet-panel';
import { useSheetStyles } from './sheet-styles';

/** Slides in by CSS, which keeps the gesture and animation libraries out of the web's first load. */
export function SheetPanel({ tall, onClose, top, bottom, children }: SheetPanelProps): ReactElement {
  const sheet = useSheetStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Scrim onPress={onClose} />
      <View style={[styles.stage, { paddingTop: insets.top + space.section }]}>
        <View style={[sheet.panel, styles.panel, tall && styles.tall, { paddingBottom: insets.bottom }]}>
          <View style={sheet.handle} />
          {top}
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {bottom}
        </View>
      </View>
    </>
  );
}

const slideUp: object = {
  animationKeyframes: [{ from: { transform: 'translateY(100%)' } }],
  animationDuration: '200ms',
  animationTimingFunction: 'cubic-bezier(0.2, 0.8, 0.2, 1)',
};

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { ...column, ...slideUp, flexShrink: 1 },
  tall: { flexGrow: 1 },
});
