import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { column, size, space } from '@/constants/theme';
import { appUpdate } from '@/lib/device/app-update';
import { useIsOutdated } from '@/stores/outdated';

import { Notice } from './notice';

/** Long enough to see why the page reloads. */
const NOTICE_MS = 1000;

/** It covers nothing, so drafts and what the device has kept stay in reach. */
export function UpdateBanner(): ReactElement | null {
  const isOutdated = useIsOutdated();
  useEffect(() => {
    if (!isOutdated) return;
    const timer = setTimeout(() => appUpdate.tryNow?.(), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [isOutdated]);

  if (!isOutdated) return null;
  return (
    <View style={styles.banner}>
      <Notice tone="warning" title="Update the app" message={`${appUpdate.advice} Your drafts are kept.`} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { ...column, paddingHorizontal: size.gutter, paddingTop: space.sm } });
