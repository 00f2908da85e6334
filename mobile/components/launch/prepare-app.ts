import { apiPages } from '@/lib/cache/queries';
import { queryClient, watchDevice } from '@/lib/cache/query-client';
import { restoreSession } from '@/lib/session/account';
import { useSession } from '@/stores/session';

let preparing: Promise<void> | undefined;

/** Asked for while the screens are still being built, the first list is there when they are. */
async function askForToDo(): Promise<void> {
  if (!useSession.getState().token) return;
  await queryClient.infiniteQuery(apiPages('GET /records', { query: { view: 'todo' } })).catch(() => undefined);
}

/** Restores the session and fetches its first list. It never fails, and is safe to call again. */
export function prepareApp(): Promise<void> {
  if (!preparing) watchDevice();
  return (preparing ??= restoreSession().then(askForToDo));
}
