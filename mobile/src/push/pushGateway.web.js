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

navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data.opened) tell('open', data.opened);
});

/** Phones' browsers show notifications only through a service worker. Its scope holds no page. */
async function registration() {
  const found = await navigator.serviceWorker.register('/app/notifications.js', {
    scope: '/app/notifications/',
  });
  while (!found.active) {
    const worker = found.installing ?? found.waiting;
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  return found;
}

const displayed = async (filter) =>
  isAllowed() ? (await registration()).getNotifications(filter) : [];

async function close(filter) {
  for (const notification of await displayed(filter)) notification.close();
}

/** Every tab hears of the same news. Tells whether this one is the first to claim it. */
const claim = (stamp) =>
  new Promise((resolve) =>
    navigator.locks.request(`notified:${stamp}`, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise((release) => setTimeout(release, CLAIM_MS));
    }),
  );

async function isOnScreenInAnyTab(conversationId) {
  const { held } = await navigator.locks.query();
  return held.some(({ name }) => name === `onScreen:${conversationId}`);
}

async function show({ id, title, subtitle, body, lines = [body], isQuiet = false, data }) {
  if (!deviceId) return;
  const isOurs =
    isAllowed() &&
    !(await isOnScreenInAnyTab(data.target.params?.conversationId)) &&
    (await claim(data.stamp));
  if (isOurs) {
    const heading = subtitle ? `${title} · ${subtitle}` : title;
    await (
      await registration()
    ).showNotification(heading, {
      body: lines.join('\n'),
      tag: id,
      renotify: !isQuiet,
      icon: '/app/notification-icon.png',
      data,
    });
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

// Only an installed web app has a badge, and some browsers refuse the others.
const setBadge = async (count) => navigator.setAppBadge?.(count).catch(() => {});

/** PushGateway in a browser. docs/notifications.md describes each method. */
export const pushGateway = {
  onReceive,
  onOpen,
  onReply,
  show,
  schedule,
  setBadge,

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
