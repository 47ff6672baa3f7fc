import { t } from 'i18next';
import { canChime, chime, prepareChime } from './chime';
import { createHandlers } from './handlers';

// A hidden tab's timers and frames can be a minute late, so a claim has to outlast that.
const CLAIM_MS = 300_000;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

// Browsers offer these only on HTTPS and localhost.
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;
const isAllowed = () => isSupported && Notification.permission === 'granted';

const { tell, onReceive, onOpen, onReply } = createHandlers();
let deviceId = null;
let timers = [];
let leaveScreen = null;
let isMuted = false;

prepareChime(() => !isMuted);

navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data.opened) tell('open', data.opened);
});

/** Chromium forgets a notification if any tab lists them while it is being shown. */
const inTurn = (work) => navigator.locks.request('notifications', work);

async function displayed(filter) {
  const found = isAllowed() && (await navigator.serviceWorker.getRegistration('/app/'));
  return found?.active ? inTurn(() => found.getNotifications(filter)) : [];
}

async function close(filter) {
  for (const notification of await displayed(filter)) notification.close();
}

/** Every tab hears of the same news. Tells whether this one is the first to claim it. */
const claim = (name) =>
  // A plain-HTTP page has no locks.
  !navigator.locks ||
  new Promise((resolve) =>
    navigator.locks.request(name, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise((release) => setTimeout(release, CLAIM_MS));
    }),
  );

async function isOnScreenInAnyTab(conversationId) {
  const locks = await navigator.locks?.query();
  return locks?.held.some(({ name }) => name === `onScreen:${conversationId}`);
}

/** Phones' browsers show notifications only through a service worker. */
async function post({ id, title, subtitle, body, lines = [body], isQuiet, data }) {
  const options = {
    body: lines.join('\n'),
    tag: id,
    renotify: !isQuiet,
    ...(isMuted && { silent: true }),
    icon: '/app/notification-icon.png',
    data,
  };
  const heading = subtitle ? `${title} · ${subtitle}` : title;
  const posting = navigator.serviceWorker.ready.then((registration) =>
    inTurn(() => registration.showNotification(heading, options)),
  );
  // On a first visit it is still installing, and the title and sound must not wait for that.
  if (navigator.serviceWorker.controller) await posting;
}

async function show(notification) {
  const { id, isQuiet, data } = notification;
  if (!deviceId) return;
  if (!(await isOnScreenInAnyTab(data.target.params?.conversationId))) {
    if (!isQuiet && !isMuted && canChime() && (await claim(`chimed:${data.stamp}`))) chime();
    if (isAllowed() && (await claim(`notified:${data.stamp}`))) await post(notification);
  }
  tell('receive', { id, data });
}

async function schedule(notifications) {
  timers.forEach(clearTimeout);
  timers = notifications
    .map((notification) => [notification, notification.at - Date.now()])
    .filter(([, waitMs]) => waitMs > 0 && waitMs < LONGEST_TIMER_MS)
    .map(([notification, waitMs]) => setTimeout(show, waitMs, notification));
  // A timer ends with its tab.
  return [];
}

async function setBadge(count) {
  document.title = count > 0 ? `(${count}) ${t('common.appName')}` : t('common.appName');
  // Only an installed web app has a badge, and some browsers refuse the others.
  await navigator.setAppBadge?.(count).catch(() => {});
}

/** PushGateway in a browser. docs/app.md describes each method. */
export const pushGateway = {
  onReceive,
  onOpen,
  onReply,
  show,
  schedule,
  setBadge,
  setMuted: (value) => (isMuted = value),

  async register(id) {
    deviceId = id;
  },

  async unregister() {
    deviceId = null;
    await Promise.all([schedule([]), close(), setBadge(0)]);
  },

  shown: async () => (await displayed()).map(({ tag, data }) => ({ id: tag, data })),
  clear: (id) => close({ tag: id }),

  setOnScreen(conversationId) {
    leaveScreen?.();
    if (!conversationId) return;
    const left = new Promise((resolve) => (leaveScreen = resolve));
    navigator.locks?.request(`onScreen:${conversationId}`, { mode: 'shared' }, () => left);
  },

  isAttended: async () => document.hasFocus(),

  async permission() {
    if (!isSupported) return 'unsupported';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },

  askPermission: () => Notification.requestPermission(),
  // No page may open the browser's own settings.
  openSettings: null,
};
