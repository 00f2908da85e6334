import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { column, size, space } from '@/constants/theme';

import { Text } from './text';

interface TabTitleProps {
  title: string;
  /** IconButtons at the end. */
  actions?: ReactNode;
  /** Pinned under the title, such as Segments or a SearchBox. */
  children?: ReactNode;
}

export function TabTitle({ title, actions, children }: TabTitleProps): ReactElement {
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Text role="heading" variant="tabTitle" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { ...column, gap: space.sm, paddingHorizontal: size.gutter, paddingTop: space.md, paddingBottom: space.sm },
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  title: { flex: 1 },
});
