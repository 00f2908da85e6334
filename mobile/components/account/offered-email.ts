import { create } from 'zustand';

import { onSessionEnd } from '@/stores/session';

const useEntry = create(() => ({ email: '' }));

// The next person to use the phone is not offered the last one's address.
onSessionEnd(() => offerEmail(''));

/** The email address that the entry screens pass to each other, so that it is typed once. It stays out of links. */
export function useOfferedEmail(): string {
  return useEntry((state) => state.email);
}

export function offerEmail(email: string): void {
  useEntry.setState({ email });
}
