import { useQuery } from '@tanstack/react-query';

import { api } from '@/lib/api';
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
}
