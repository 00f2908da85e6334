import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { usePalette } from '@/hooks/use-theme';

import { Themed } from './themed';

export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Themed>
      <CrashMessage {...props} />
    </Themed>
  );
}

function CrashMessage({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View role="main" style={{ flex: 1, backgroundColor: usePalette().page }}>
      <EmptyState
        icon="error-outline"
        message="The app hit a problem."
        hint={error.message}
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}
