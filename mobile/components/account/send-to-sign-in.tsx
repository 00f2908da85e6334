import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { useSession } from '@/stores/session';

import { rememberPlace } from './return-place';

/** Leaves for the company check or Sign-in, noting the place so that signing in leads back to it. */
export function SendToSignIn({ byLink }: { byLink: boolean }): ReactElement {
  const [href] = useState(useUnstableGlobalHref());
  const companyCode = useSession((state) => state.companyCode);

  useEffect(() => {
    const { ended, me } = useSession.getState();
    // A link is for whoever signs in next, and the screen on which a session ran out for its user alone.
    if (byLink) rememberPlace(href);
    else if (ended !== 'signed_out') rememberPlace(href, me?.user.id);
  }, [href, byLink]);

  return <Redirect href={companyCode ? '/sign-in' : '/company'} />;
}
