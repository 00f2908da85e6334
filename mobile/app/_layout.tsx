import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { prepareApp } from '@/components/launch/prepare-app';
import { GestureRoot } from '@/components/shell/gesture-root';
import { Themed } from '@/components/shell/themed';
import { OverlayHost } from '@/components/ui/overlay-layer';
import { ToastHost } from '@/components/ui/toast';
import { serverOrigin } from '@/lib/api/server-address';
import { queryClient } from '@/lib/cache/query-client';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

void SplashScreen.preventAutoHideAsync();
void prepareApp();

export default function AppRoot(): ReactElement {
  const restored = useSession((state) => state.restored);

  // Throws on an address that is not https, before anything can be typed.
  useEffect(() => void serverOrigin(), []);

  useEffect(() => {
    if (restored) SplashScreen.hide();
  }, [restored]);

  return (
    <GestureRoot>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <OverlayHost above={<ToastHost />}>
            {restored && <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />}
          </OverlayHost>
        </Themed>
      </QueryClientProvider>
    </GestureRoot>
  );
}
