import { isAdmin } from '@form-approval/core';
import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/stores/session';

/** Every route in this folder is for admins. */
export default function AdminGate(): ReactElement {
  return isAdmin(useMe().user) ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/me" />;
}
