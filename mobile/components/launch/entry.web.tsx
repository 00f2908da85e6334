import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { restoreSession } from '@/lib/session/account';

import { loadLaterCode } from './load-later-code';
import { prepareApp } from './prepare-app';
import { webRoutes } from './web-routes';

/** The first screen's code has arrived by now, so the fonts have the connection to themselves while it runs. */
function fetchFonts(): void {
  const links = document.querySelector<HTMLTemplateElement>('#first-fonts');
  if (links) document.head.append(links.content);
}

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

fetchFonts();
// On a poor connection, each of these would slow the one before it.
void prepareApp().then(loadLaterCode).then(keepAppForOffline);
void restoreSession().then(() => registerRootComponent(App));
