import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnection } from '@/components/live/connection-store';
import { api } from '@/lib/api';
import { refresh } from '@/lib/cache/queries';
import { updateMe } from '@/lib/session/account';

/** Asks who the user is at each start and return to the app, which also finds an ended session or a suspension. */
export function useFreshProfile(): void {
  useQuery({
    queryKey: ['GET /me'],
    meta: { persist: false },
    async queryFn({ signal }) {
      const me = await api('GET /me', { signal });
      updateMe(me);
      return me;
    },
  });

  // The server ends a user's stream when it takes a role from them or changes the company's currency.
  useEffect(
    () =>
      useConnection.subscribe((state, before) => {
        if (before === 'reconnecting' && state === 'live') refresh('GET /me');
      }),
    [],
  );
}
