import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { selectIsLive } from '../../src/redux/connection';
import { selectMessages } from '../../src/redux/messages';
import { selectQueue, sendMessage } from '../../src/redux/sendQueue';
import { signIn } from '../../src/redux/signIn';
import { openBadNetwork } from './badNetwork';
import { newDevice, startApp } from './device';

const QUICK = { firstWaitMs: 5, longestWaitMs: 40, refetchMs: 20, cacheMs: 10 };

/** Resolves once `check` no longer throws. */
export async function eventually(check) {
  for (const deadline = performance.now() + 60_000; ; await sleep(5)) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
  }
}

/** Storage that takes a moment, as a phone's does, and never answers a killed app. */
const whileAlive = (methods, run) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      typeof method === 'function'
        ? (...values) =>
            nextTurn().then(() => (run.isKilled ? new Promise(() => {}) : method(...values)))
        : method,
    ]),
  );

/** The app's real store with no screens, signed in on `device`. It can be killed in mid-write. */
export async function openHeadlessApp(shop, name, device, timings) {
  let run = null;
  const pocket = {
    device,
    dispatch: (action) => pocket.app.store.dispatch(action),
    select: (selector, ...values) => selector(pocket.app.store.getState(), ...values),
    queue: () => pocket.select(selectQueue),
    texts: (chat) => pocket.select(selectMessages, chat.id).flatMap(({ text }) => text || []),
    send: (chat, text, file) => pocket.dispatch(sendMessage(chat.id, { text }, file)),
    until: (selector) => eventually(() => expect(pocket.select(selector)).toBeTruthy()),

    kill() {
      run.isKilled = true;
      pocket.app.stop();
    },

    async start() {
      run = { isKilled: false };
      pocket.app = await startApp({
        ...device,
        storage: whileAlive(device.storage, run),
        tokenStore: whileAlive(device.tokenStore, run),
        timings: { ...device.timings, ...QUICK, ...timings },
      });
    },

    restart() {
      pocket.kill();
      return pocket.start();
    },
  };

  await pocket.start();
  await pocket.dispatch(signIn(await shop.credentials(name)));
  await pocket.until(selectIsLive);
  await pocket.app.save();
  return pocket;
}

/** The same against the real server, behind a `network` of its own. */
export async function openHeadlessAppBehindNetwork(shop, name, timings) {
  const network = await openBadNetwork(shop);
  return Object.assign(await openHeadlessApp(shop, name, newDevice(network), timings), { network });
}
