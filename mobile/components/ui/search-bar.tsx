import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';

import { SearchBox } from './search-box';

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
