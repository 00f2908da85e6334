import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchBox } from '@/components/ui/search-box';
import { size, space } from '@/constants/theme';

/** A search box, and any filters, pinned above a list. */
export function SearchBar({
  children,
  ...box
}: ComponentProps<typeof SearchBox> & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <SearchBox {...box} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm, paddingHorizontal: size.gutter, paddingTop: space.md } });
