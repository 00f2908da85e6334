import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SendToSignIn } from '@/components/account/send-to-sign-in';
import { useFreshProfile } from '@/hooks/use-fresh-profile';
import { useOfflineKit } from '@/hooks/use-offline-kit';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useSignedIn } from '@/stores/session';

/** Every route in this folder needs a session. */
export default function SessionGate(): ReactElement {
  const signedIn = useSignedIn();
  const [enteredSignedIn] = useState(signedIn);
  return signedIn ? <SignedInApp /> : <SendToSignIn byLink={!enteredSignedIn} />;
}

/** Mounted for exactly as long as a session lasts. */
function SignedInApp(): ReactElement {
  useFreshProfile();
  useOfflineKit();
  useLiveUpdates();
  return <Stack screenOptions={{ headerShown: false }} />;
}
