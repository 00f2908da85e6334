import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { GestureRoot } from '@/components/shell/gesture-root';
import { Themed } from '@/components/shell/themed';
import { ToastHost } from '@/components/ui/toast';
import { restoreSession } from '@/lib/account';
import { apiPages } from '@/lib/queries';
import { queryClient, watchDevice } from '@/lib/query-client';
import { serverOrigin } from '@/lib/server-address';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

/** Asked for while the screens are still being built, the first list is there when they are. */
function askForToDo(): void {
  if (!useSession.getState().token) return;
  queryClient.infiniteQuery(apiPages('GET /records', { query: { view: 'todo' } })).catch(() => undefined);
}

void SplashScreen.preventAutoHideAsync();
void restoreSession().then(askForToDo);
watchDevice();

export default function RootLayout(): ReactElement {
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
          {restored && <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />}
          <ToastHost />
        </Themed>
      </QueryClientProvider>
    </GestureRoot>
  );
}
