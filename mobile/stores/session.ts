import type { Me } from '@form-approval/core/api';
import { create } from 'zustand';

export type SessionEnd = 'signed_out' | 'expired' | 'suspended';

interface SessionState {
  /** Whether what the device remembers has been read. */
  restored: boolean;
  /** The code that passed the company check on this device. */
  companyCode?: string;
  /** The code of a company that was suspended, so that nobody has to find it again once it is back. */
  suspendedCode?: string;
  /** Present while signed in. */
  token?: string;
  /** Outlasts the session, for the screens that are closing and to offer the address again. */
  me?: Me;
  /** Why the last session ended, until the next begins. */
  ended?: SessionEnd;
}

export const useSession = create<SessionState>(() => ({ restored: false }));

export function useSignedIn(): boolean {
  return useSession((state) => state.token !== undefined);
}

/** The signed-in user and their company, for the screens behind sign-in. */
export function useMe(): Me {
  const me = useSession((state) => state.me);
  if (!me) throw new Error('useMe is for the screens behind sign-in.');
  return me;
}

/** Names whose data this is, for keys in the device's storage. */
export function ownerKey({ company, user }: Me): string {
  return `${company.id}/${user.id}`;
}

/** The signed-in user and their company, for code that runs outside a screen. */
export function currentMe(): Me {
  const { me } = useSession.getState();
  if (!me) throw new Error('Nobody has signed in.');
  return me;
}

export function currentOwner(): string {
  return ownerKey(currentMe());
}

/** Sign-out, expiry and suspension all come through here. A suspended company must pass the check again. */
export function endSession(ended: SessionEnd): void {
  useSession.setState(({ companyCode, suspendedCode }) => ({
    token: undefined,
    ended,
    ...(ended === 'suspended' && { companyCode: undefined, suspendedCode: companyCode ?? suspendedCode }),
  }));
}

/** Runs whenever a session ends, for whatever reason. The token is already gone. Returns how to stop listening. */
export function onSessionEnd(listener: () => void): () => void {
  return useSession.subscribe((state, previous) => {
    if (previous.token && state.token !== previous.token) listener();
  });
}
