// Keeps the app's own files, so that it opens with no network. It never touches the API.
// The build puts `BUILD`, which holds a version and the list of files, ahead of this script.
/* global BUILD */
const CACHE = `app-${BUILD.version}`;
const PAGE = '/index.html';
const PATIENCE_MS = 3000;

async function dropOlderBuilds() {
  const names = await caches.keys();
  await Promise.all(names.filter((name) => name !== CACHE).map((name) => caches.delete(name)));
}

function kept(path) {
  return caches.match(path, { cacheName: CACHE, ignoreVary: true });
}

/** The server's page if it comes quickly, so that an upgrade shows at once. */
async function page() {
  const fresh = await fetch(PAGE, { signal: AbortSignal.timeout(PATIENCE_MS) }).catch(() => undefined);
  return fresh?.ok ? fresh : ((await kept(PAGE)) ?? fetch(PAGE));
}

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
});
