import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { restoreSession } from '@/lib/session/account';

import { prepareApp } from './prepare-app';
import { loadLaterScreens, webRoutes } from './web-routes';

/** Late enough not to compete with the first screen. */
const OFFLINE_COPY_DELAY_MS = 2000;

function keepAppForOffline(): void {
  if (!('serviceWorker' in navigator)) return;
  // A browser refuses this where it does not trust the certificate. The app then needs a network to open.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

function App(): ReactElement {
  return <ExpoRoot context={webRoutes} location={firstAddress} />;
}

// Saves rendering the app once only to redirect.
if (location.pathname === '/') history.replaceState(null, '', '/todo');
const firstAddress = new URL(location.href);

void prepareApp().then(loadLaterScreens);
void restoreSession().then(() => registerRootComponent(App));
setTimeout(keepAppForOffline, OFFLINE_COPY_DELAY_MS);
