// The service worker's part in notifications: a tap brings up the app. It is a file of its own
// because an open page of version 1.0.0 registers it by this name.

async function open({ tag, data }) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  // The most recently used tab comes first.
  const known = windows.find(({ url }) => new URL(url).pathname.startsWith('/app/'));
  const tab = known ?? (await self.clients.openWindow('/app/'));
  tab?.postMessage({ opened: { id: tag, data } });
  await known?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification));
});
