// Keeps the app's own files, so that it opens with no network, and follows taps on notifications.
// It never touches the API.
// The build puts `BUILD`, which holds a version and the list of files, ahead of this script.
/* global BUILD */
const CACHE = `app-${BUILD.version}`;
const PAGE = '/index.html';
const PATIENCE_MS = 3000;

/** The build before this one stays, since an open tab may still load more of it. Caches are listed oldest first. */
async function dropOlderBuilds() {
  const earlier = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
}

function kept(path) {
  return caches.match(path, { cacheName: CACHE, ignoreVary: true });
}

async function fromEarlierBuild(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

/** The server's page if it comes quickly, so that an upgrade shows at once. */
async function page() {
  const fresh = await fetch(PAGE, { signal: AbortSignal.timeout(PATIENCE_MS) }).catch(() => undefined);
  return fresh?.ok ? fresh : ((await kept(PAGE)) ?? fetch(PAGE));
}

/** Hands the tap to the tab that was used last, or opens the form in a new one. */
async function followTap(tap) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(`/records/${tap.recordId}`);
  tab.postMessage(tap);
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(followTap(event.notification.data));
});

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds().then(() => self.clients.claim())));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (BUILD.files.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(event.request)));
  else if (event.request.mode === 'navigate') event.respondWith(page());
  else if (pathname.startsWith('/_expo/')) event.respondWith(fromEarlierBuild(event.request));
});
