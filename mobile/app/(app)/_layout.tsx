import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SendToSignIn } from '@/components/account/send-to-sign-in';
import { SessionUpkeep } from '@/components/shell/session-upkeep';
import { useSignedIn } from '@/stores/session';

/** Every route in this folder needs a session. */
export default function SessionGate(): ReactElement {
  const signedIn = useSignedIn();
  const [enteredSignedIn] = useState(signedIn);
  if (!signedIn) return <SendToSignIn byLink={!enteredSignedIn} />;
  return (
    <>
      <SessionUpkeep />
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}
