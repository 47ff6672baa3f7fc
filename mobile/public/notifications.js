// The service worker that shows the web app's notifications. It brings up the app on a tap.

async function open({ tag, data }) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  // The most recently used tab comes first.
  const known = windows.find(({ url }) => new URL(url).pathname.startsWith('/app/'));
  const tab = known ?? (await self.clients.openWindow('/app/'));
  tab?.postMessage({ opened: { id: tag, data } });
  await known?.focus();
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification));
});
