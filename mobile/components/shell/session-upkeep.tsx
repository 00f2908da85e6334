import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useLiveUpdates } from '@/components/live/use-live-updates';

import { useFreshProfile } from './use-fresh-profile';

/** The first screen gets the processor and the network to itself for this long. */
const HEAD_START_MS = 200;

/** What goes on in the background for as long as a session lasts. */
export function SessionUpkeep({ children }: PropsWithChildren): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return due && <Upkeep>{children}</Upkeep>;
}

function Upkeep({ children }: PropsWithChildren): ReactNode {
  useFreshProfile();
  useLiveUpdates();
  return children;
}
