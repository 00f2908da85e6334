import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

/** For a scroll view's `refreshControl`. */
export function ListRefreshControl(props: RefreshControlProps): ReactElement {
  const colors = usePalette();
  return (
    <RefreshControl
      {...props}
      tintColor={colors.accentMark}
      colors={[colors.accentMark]}
      progressBackgroundColor={colors.raised}
    />
  );
}
