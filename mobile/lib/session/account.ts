import { DEFAULT_CALENDAR } from '@form-approval/core';
import type { Me, SignedIn } from '@form-approval/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/lib/api';
import { eraseKeptTemplates } from '@/lib/cache/kept-templates';
import { closeQueryStorage, openQueryStorage, writeWithPriority } from '@/lib/cache/query-storage';
import { onOtherTabWrite } from '@/lib/device/other-tabs';
import { storedFormat } from '@/lib/device/stored-format';
import { deviceFiles } from '@/lib/files/device-files';
import { endSession, ownerKey, useSession, type SessionEnd } from '@/stores/session';

import { confirmEndedSessions, rememberEndedSession, watchEndedSessions } from './ended-sessions';
import { tokenVault } from './token-vault';

const ACCOUNT_KEY = 'account';
const PATIENCE_AT_SIGN_OUT_MS = 2000;

interface StoredAccount {
  companyCode?: string;
  suspendedCode?: string;
  me?: Me;
  /** For the browser's other tabs. */
  ended?: SessionEnd;
}

/** Release 0.1.0 kept less of the user. The rest stands in until the server can be asked. */
function upgradeFirstAccount({
  me,
  ...codes
}: Omit<StoredAccount, 'me'> & { me?: Omit<Me, 'departmentIds'> }): StoredAccount {
  if (!me) return codes;
  return {
    ...codes,
    me: { departmentIds: [me.user.departmentId], ...me, company: { ...DEFAULT_CALENDAR, ...me.company } },
  };
}

const accountFormat = storedFormat<StoredAccount>([upgradeFirstAccount]);
const signOutTasks = new Set<() => Promise<unknown>>();
let restoring: Promise<void> | undefined;

/** A storage that fails costs a sign-in at the next start, and must not stop the app now. */
function ignoreFailure(work: Promise<unknown>): Promise<unknown> {
  return work.catch(() => undefined);
}

async function eraseSession(): Promise<void> {
  const erasing = Promise.allSettled([tokenVault.erase(), closeQueryStorage(), eraseKeptTemplates()]);
  deviceFiles.forgetDownloads();
  await erasing;
}

function keepDeviceInStep(): void {
  useSession.subscribe(({ companyCode, suspendedCode, token, me, ended }, previous) => {
    const account: StoredAccount = { companyCode, suspendedCode, me: token ? me : undefined, ended };
    void ignoreFailure(writeWithPriority(ACCOUNT_KEY, accountFormat.serialize(account)));
    if (token === previous.token) return;
    void ignoreFailure(token ? tokenVault.write(token) : eraseSession());
  });
}

async function readAccount(): Promise<StoredAccount> {
  return accountFormat.parse(await AsyncStorage.getItem(ACCOUNT_KEY)) ?? {};
}

/** The server may be out of reach, so a tab does not wait for it to say that another tab has ended the session. */
async function followOtherTab(): Promise<void> {
  const { ended } = await readAccount();
  if (ended === 'signed_out' && useSession.getState().token) endSession(ended);
}

async function readDevice(): Promise<void> {
  const [token, { companyCode, suspendedCode, me }] = await Promise.all([tokenVault.read(), readAccount()]);
  // The iOS keychain outlives an uninstall, so a token alone is no session.
  const session = token && me ? { token, me } : undefined;
  if (session) await ignoreFailure(openQueryStorage(ownerKey(session.me)));
  useSession.setState({ companyCode, suspendedCode, ...session });
}

/** Brings back the company, the session and the cached lists, with no network. Safe to call again. */
export function restoreSession(): Promise<void> {
  restoring ??= ignoreFailure(readDevice()).then(() => {
    useSession.setState({ restored: true });
    keepDeviceInStep();
    onOtherTabWrite(ACCOUNT_KEY, () => void ignoreFailure(followOtherTab()));
    watchEndedSessions();
  });
  return restoring;
}

export async function beginSession({ token, ...me }: SignedIn): Promise<void> {
  await ignoreFailure(openQueryStorage(ownerKey(me)));
  useSession.setState({ token, me, companyCode: me.company.code, ended: undefined });
}

/** Takes the server's latest word on the user, such as the reply to `PATCH /me`. */
export function updateMe(me: Me): void {
  if (JSON.stringify(me) !== JSON.stringify(useSession.getState().me)) useSession.setState({ me });
}

/** Work that needs the token one last time when the user signs out. Returns how to withdraw it. */
export function beforeSignOut(task: () => Promise<unknown>): () => void {
  signOutTasks.add(task);
  return () => signOutTasks.delete(task);
}

/** Signs out of this device at once. A server that is out of reach is told as soon as it can be. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_AT_SIGN_OUT_MS));
  await Promise.race([Promise.allSettled([...signOutTasks].map((task) => task())), patience]);
  if (token) await ignoreFailure(rememberEndedSession(token));
  // A reply that comes after its session has ended is never read, so a second call confirms it.
  void ignoreFailure(api('POST /auth/logout')).then(confirmEndedSessions);
  endSession('signed_out');
}
