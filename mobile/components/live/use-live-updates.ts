import { router } from 'expo-router';
import { useEffect } from 'react';

import { isOnScreen } from '@/components/notifications/alerts';
import { destinationOf, paramsOf, usePendingTap } from '@/components/notifications/taps';
import { useMe } from '@/stores/session';

import { startLiveUpdates } from './live-updates';

/** For as long as a session lasts: live lists, notifications, and opening the form of one that is tapped. */
export function useLiveUpdates(): void {
  const userId = useMe().user.id;
  const { tap } = usePendingTap();

  useEffect(() => startLiveUpdates(userId), [userId]);

  useEffect(() => {
    if (!tap) return;
    usePendingTap.setState({ tap: undefined });
    if (tap.userId !== userId) return;
    if (isOnScreen(tap.recordId)) router.setParams(paramsOf(tap));
    else router.push(destinationOf(tap));
  }, [tap, userId]);
}
