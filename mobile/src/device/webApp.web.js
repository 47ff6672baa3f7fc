import { oneAtATime } from '../push/oneAtATime';
import { selectIsLive } from '../redux/connection';
import { selectMe } from '../redux/session';
import { watched } from './watched';

const releaseOf = (page) => page.querySelector('meta[name="release"]')?.content;
const release = releaseOf(document);
// Absent on a plain-HTTP page.
const workers = navigator.serviceWorker;

/** Once a reload would bring a newer release: the function that saves everything and reloads. */
export const update = watched(null);
/** While the browser offers to install the app: the function that brings up its question. */
export const installation = watched(null);

export const isInstalled = () => window.matchMedia('(display-mode: standalone)').matches;

async function startWorker() {
  await workers?.register('/app/service-worker.js', { scope: '/app/' });
  // Version 1.0.0 had a second one for notifications.
  const earlier = await workers?.getRegistration('/app/notifications/');
  if (earlier?.scope.endsWith('/notifications/')) await earlier.unregister();
}

/** Makes the page an app: installable, able to start offline, and told of a new release. */
export function startWebApp(app) {
  async function reload() {
    await app.save();
    window.location.reload();
  }

  /** Asks for the page that a reload would get: the service worker's, or else the server's. */
  async function compareRelease() {
    const html = await (await fetch('/app/index.html')).text();
    const next = releaseOf(new DOMParser().parseFromString(html, 'text/html'));
    if (next) update.set(next === release ? null : reload);
  }

  async function askForRelease() {
    await startWorker().catch(() => {});
    const registration = await workers?.getRegistration('/app/');
    await registration?.update();
    // A request would keep the old worker busy, and the new one waits until it is idle.
    if (!registration?.installing && !registration?.waiting) await compareRelease();
  }

  // Whatever fails here is tried again at the next connection.
  const quietly = (work) => () => work().catch(() => {});
  // A browser gives a second question the answer to one still open, which may predate the release.
  const lookForRelease = oneAtATime(quietly(askForRelease));
  const whenTrue = (select, effect) =>
    app.startListening({
      predicate: (_action, state, before) => select(state) && !select(before),
      effect: quietly(effect),
    });

  // The development server has no release, and its files must not be kept.
  if (process.env.NODE_ENV === 'production') {
    // The service worker keeps this release's files for as long as the lock is held.
    navigator.locks?.request(`release:${release}`, { mode: 'shared' }, () => new Promise(() => {}));
    workers?.addEventListener('controllerchange', quietly(compareRelease));
    // A server that is upgraded restarts, so each new connection is the moment to look.
    whenTrue(selectIsLive, lookForRelease);
    // Not sooner, so that the first screen has the network to itself.
    app.ready.then(lookForRelease);
  }
  // Otherwise a browser that is short of space may drop unsent messages.
  whenTrue(selectMe, async () => navigator.storage?.persist?.());

  window.addEventListener('beforeinstallprompt', (event) =>
    installation.set(() => {
      installation.set(null);
      event.prompt();
    }),
  );
}
