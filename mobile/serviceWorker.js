// The web app's service worker. scripts/web-release.js bundles it with its release and files.
// It keeps the app's own files and nothing else: the API and customers' files are outside /app/.
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const PREFIX = 'release:';
const cacheName = PREFIX + self.RELEASE;
const precache = new PrecacheController({ cacheName });
precache.precache(self.FILES);

registerRoute(new PrecacheRoute(precache));
registerRoute(new NavigationRoute(precache.createHandlerBoundToURL('/app/index.html')));
// A page of an earlier release asks for files that the server no longer has.
registerRoute(
  ({ url, sameOrigin }) => sameOrigin && /^\/app\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

/** An open page holds a lock named like its cache. One that is still loading has the last release. */
async function dropUnusedReleases() {
  const { held } = await navigator.locks.query();
  const earlier = (await caches.keys()).filter(
    (name) => name.startsWith(PREFIX) && name !== cacheName,
  );
  const unused = earlier.slice(0, -1).filter((name) => !held.some((lock) => lock.name === name));
  await Promise.all(unused.map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), dropUnusedReleases()])),
);

self.importScripts('notifications.js');
self.addEventListener('install', () => self.skipWaiting());
