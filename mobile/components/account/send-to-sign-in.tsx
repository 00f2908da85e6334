import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { rememberPlace } from '@/lib/return-place';
import { useSession } from '@/stores/session';

/** Leaves for the company check or Sign-in, noting the place so that signing in leads back to it. */
export function SendToSignIn(): ReactElement {
  const [href] = useState(useUnstableGlobalHref());
  const companyCode = useSession((state) => state.companyCode);

  useEffect(() => {
    const { ended, me } = useSession.getState();
    if (ended !== 'signed_out') rememberPlace(href, me?.user.id);
  }, [href]);

  return <Redirect href={companyCode ? '/sign-in' : '/company'} />;
}
