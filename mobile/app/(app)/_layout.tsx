import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { SendToSignIn } from '@/components/account/send-to-sign-in';
import { OfflineKit } from '@/components/launch/later-parts';
import { SessionUpkeep } from '@/components/shell/session-upkeep';
import { useSignedIn } from '@/stores/session';

// A screen opened by a link gets the tabs behind it, for Android's Back and the iOS swipe. Browsers keep their own history.
export const unstable_settings = Platform.OS === 'web' ? undefined : { anchor: '(tabs)' };

/** Every route in this folder needs a session. */
export default function SessionGate(): ReactElement {
  const signedIn = useSignedIn();
  const [enteredSignedIn] = useState(signedIn);
  if (!signedIn) return <SendToSignIn byLink={!enteredSignedIn} />;
  return (
    <>
      <SessionUpkeep>
        <OfflineKit />
      </SessionUpkeep>
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}
