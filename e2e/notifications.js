/** Options for a browser in which notifications are allowed. */
export const ALLOWED = { permissions: ['notifications'], serviceWorkers: 'allow' };

/** What the browser is showing, as "title: body". */
export const notificationsOf = (page) => () =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration('/app/');
    // Under the app's lock, or looking would make Chromium forget one that is being shown.
    const list = () => (registration?.active ? registration.getNotifications() : []);
    const shown = await navigator.locks.request('notifications', list);
    return shown.map(({ title, body }) => `${title}: ${body}`);
  });

/** Playwright keeps every page visible and focused, so a tab in the background is acted out. */
export const sendToBackground = (page, isHidden = true) =>
  page.evaluate((hidden) => {
    const value = hidden ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.hasFocus = () => !hidden;
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);

const workerOf = (page) =>
  page
    .context()
    .serviceWorkers()
    .find((worker) => worker.url().endsWith('/service-worker.js'));

/** No script can click a real notification, so its worker is handed the event that a click gives. */
export const tapNotification = (page) =>
  workerOf(page).evaluate(async () => {
    const [notification] = await navigator.locks.request('notifications', () =>
      self.registration.getNotifications(),
    );
    const click = new self.NotificationEvent('notificationclick', { notification });
    // Only a real click may be extended, or focus a tab.
    click.waitUntil = (work) => work.catch(() => {});
    self.dispatchEvent(click);
  });
