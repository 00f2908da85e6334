import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';

import { SharedHeightContext } from './button';

/** Room for a word such as "Approve" at the usual text size. */
const NARROWEST_LABEL = 68;

/** Buttons side by side at equal widths. They stack when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={{ flexGrow: 1, flexBasis: NARROWEST_LABEL * fontScale + space.section }}>
            <SharedHeightContext value>{button}</SharedHeightContext>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
