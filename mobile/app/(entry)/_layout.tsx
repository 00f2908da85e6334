import { Stack, router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { takePlace } from '@/components/account/return-place';
import { useSession } from '@/stores/session';

/** The way in. Sign-in and Register exist only once a company has passed the check. */
export default function EntryGate(): ReactElement {
  const userId = useSession((state) => (state.token ? state.me?.user.id : undefined));
  const companyPassed = useSession((state) => state.companyCode !== undefined);

  const focused = useIsFocused();

  useEffect(() => {
    if (userId && focused) router.replace(takePlace(userId));
  }, [userId, focused]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!companyPassed}>
        <Stack.Screen name="company" />
      </Stack.Protected>
      <Stack.Protected guard={companyPassed}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="register" />
      </Stack.Protected>
    </Stack>
  );
}
