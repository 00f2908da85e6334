import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { restoreSession } from '@/lib/session/account';
import { useSession } from '@/stores/session';

import { startAlerts } from './alerts';
import { pushGateway } from './push-gateway';

const TASK = 'check-notifications';
/** The shortest that Android allows. Both systems take it as a lower bound. */
const EVERY_MINUTES = 15;

// The system may start the app for this alone, with no screens, so the entry file loads this module.
defineTask(TASK, async () => {
  try {
    await restoreSession();
    startAlerts();
    await (useSession.getState().token ? pushGateway.catchUp() : unregisterTaskAsync(TASK));
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});

/** Looks for notifications while the app is closed, as often as the system allows, until nobody is signed in. */
export function scheduleBackgroundCheck(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
