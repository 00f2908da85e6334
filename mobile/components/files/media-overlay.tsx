import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { palettes, space } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-theme';

interface MediaOverlayProps {
  title: string;
  onClose: () => void;
  action?: ReactNode;
  controls?: ReactNode;
  children: ReactNode;
}

/** The whole screen, dark in either scheme, for a photo or the camera. */
export function MediaOverlay({ title, onClose, action, controls, children }: MediaOverlayProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <SchemeContext value="dark">
        <StatusBar style="light" />
        <View
          style={[styles.stage, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
        >
          <View style={styles.top}>
            <IconButton icon="close" label="Close" onPress={onClose} />
            <Text variant="strong" numberOfLines={1} style={styles.fill}>
              {title}
            </Text>
            {action}
          </View>
          <View style={styles.fill}>{children}</View>
          <View style={styles.controls}>{controls}</View>
        </View>
      </SchemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: palettes.dark.page },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  fill: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxl, padding: space.lg },
});
