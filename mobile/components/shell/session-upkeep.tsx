import { useEffect, useState, type ReactElement } from 'react';

import { useLiveUpdates } from '@/components/live/use-live-updates';

import { useFreshProfile } from './use-fresh-profile';
import { usePrepareForOffline } from './use-prepare-for-offline';

/** The first screen gets the processor and the network to itself for this long. */
const HEAD_START_MS = 200;

/** What goes on in the background for as long as a session lasts. */
export function SessionUpkeep(): ReactElement | null {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return due ? <Upkeep /> : null;
}

function Upkeep(): null {
  useFreshProfile();
  usePrepareForOffline();
  useLiveUpdates();
  return null;
}
