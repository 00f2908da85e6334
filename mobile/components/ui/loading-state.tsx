import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

export function LoadingState(): ReactElement {
  return <ActivityIndicator aria-label="Loading" size="large" color={usePalette().accentMark} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.section } });
