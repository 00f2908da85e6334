import { loadWebFonts } from './web-fonts';

/** Late enough not to compete with the first screen. */
const OFFLINE_COPY_DELAY_MS = 2000;

function keepAppForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A browser refuses this where it does not trust the certificate. The app then needs a network to open.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

// Before the router reads the address, which saves rendering the app once only to redirect.
if (location.pathname === '/') history.replaceState(null, '', '/todo');
loadWebFonts();
setTimeout(keepAppForOffline, OFFLINE_COPY_DELAY_MS);
