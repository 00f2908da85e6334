import { APP_VERSION } from '@form-approval/core';

import type { AppUpdate } from './app-update';

const RELOADED_KEY = 'reloaded-from-version';

export const appUpdate: AppUpdate = {
  advice: 'Reload this page to go on.',
  // Only once, since a proxy that still serves the old build would make the page reload without end.
  tryNow() {
    if (sessionStorage.getItem(RELOADED_KEY) === APP_VERSION) return;
    sessionStorage.setItem(RELOADED_KEY, APP_VERSION);
    location.reload();
  },
};
