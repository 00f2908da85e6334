import { focusManager, onlineManager } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { api } from '@/lib/api';
import { coalesce } from '@/lib/coalesce';
import { deviceMemory } from '@/lib/device/device-memory';

/** A network is often announced a moment before it carries a call, so the first tries follow closely. */
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;

/** The sign-outs that the server has not confirmed. Each is a token's hash, which can only end its session. */
const unconfirmed = deviceMemory<string[]>('ended-sessions', []);
let retry: ReturnType<typeof setTimeout> | undefined;
let retryMs = FIRST_RETRY_MS;

export const confirmEndedSessions = coalesce(async () => {
  clearTimeout(retry);
  try {
    for (const tokenSha256 of await unconfirmed.read()) {
      await api('POST /auth/end-session', { body: { tokenSha256 } });
      await unconfirmed.update((hashes) => hashes.filter((hash) => hash !== tokenSha256));
    }
    retryMs = FIRST_RETRY_MS;
  } catch {
    retry = setTimeout(confirmEndedSessions, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }
});

export async function rememberEndedSession(token: string): Promise<void> {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  await unconfirmed.update((hashes) => [...hashes, hash]);
}

function tryAfresh(): void {
  retryMs = FIRST_RETRY_MS;
  confirmEndedSessions();
}

/** Reports unconfirmed sign-outs now, and whenever the network or the app comes back, for the life of the process. */
export function watchEndedSessions(): void {
  for (const manager of [onlineManager, focusManager]) manager.subscribe((isBack) => isBack && tryAfresh());
  confirmEndedSessions();
}
