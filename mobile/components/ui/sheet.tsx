import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { SheetPanel } from './sheet-panel';
import { Text } from './text';

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Keeps one height whatever it holds, for lists that change as the user searches. */
  tall?: boolean;
  /** False for children that are dragged themselves, such as a wheel, whose spin the sheet would take. */
  draggable?: boolean;
  /** Pinned under the title. */
  header?: ReactNode;
  /** Pinned at the bottom. */
  footer?: ReactNode;
  /** Scrolls, with 16 points between children. */
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  tall,
  draggable,
  header,
  footer,
  children,
}: SheetProps): ReactElement | null {
  if (!visible) return null;
  const top = (
    <View style={styles.top}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="sheetTitle" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
      </View>
      {header}
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <SheetPanel
        tall={tall}
        draggable={draggable}
        onClose={onClose}
        top={top}
        bottom={footer ? <View style={styles.footer}>{footer}</View> : null}
      >
        <View style={styles.body}>{children}</View>
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: size.gutter, paddingBottom: space.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  titles: { flex: 1 },
  body: { gap: space.lg, paddingHorizontal: size.gutter, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: size.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});
