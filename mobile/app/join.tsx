import { useLinkingURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { EntryFrame } from '@/components/account/entry-frame';
import { readInvitationUrl } from '@/components/account/invitation-link';
import { Invited } from '@/components/account/invited';
import { SignOutButton } from '@/components/launch/later-parts';
import { Button } from '@/components/ui/button';
import { startAfreshAt } from '@/lib/navigation';

export default function JoinScreen(): ReactElement {
  const invitation = readInvitationUrl(useLinkingURL() ?? '');
  if (invitation) {
    return (
      <Invited
        key={invitation.invitationCode}
        invitation={invitation}
        SignOut={SignOutButton}
        onLeave={() => startAfreshAt('/todo')}
      />
    );
  }
  return (
    <EntryFrame
      title="This link is incomplete"
      subtitle="Open the whole link, or type in the codes from your invitation."
    >
      <Button label="Type in the codes" onPress={() => startAfreshAt('/register')} />
    </EntryFrame>
  );
}
