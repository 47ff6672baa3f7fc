import { randomUUID } from 'node:crypto';
import {
  holdPolling,
  pollAccount,
  polledAccounts,
  releasePolling,
} from '../../services/inbound/polling.js';
import { repeat } from '../repeat.js';

const LEASE_MS = 6000;
const RENEW_MS = 2000;

/** New settings, or a problem just fixed, should not wait for the old poll or its back-off. */
const needsRestart = (was, now) =>
  was.sealedSettings !== now.sealedSettings || (was.problem && !now.problem);

/** Telegram allows one poll per bot, so one process at a time does all the polling. */
export default function polling(context) {
  const holder = randomUUID();
  const pollers = new Map();
  let lease = { isHeld: false, askAt: 0 };

  function start(account) {
    const poller = { account, stopping: new AbortController() };
    poller.ended = pollAccount(context, () => poller.account, poller.stopping.signal);
    pollers.set(account.id, poller);
  }

  async function follow(accounts) {
    const wanted = new Map(accounts.map((account) => [account.id, account]));
    for (const [id, poller] of pollers) {
      if (wanted.has(id) && !needsRestart(poller.account, wanted.get(id))) {
        poller.account = wanted.get(id);
      } else {
        poller.stopping.abort();
        await poller.ended;
        pollers.delete(id);
      }
    }
    accounts.filter(({ id }) => !pollers.has(id)).forEach(start);
  }

  const watching = repeat(context, { name: 'polling', everyMs: 400 }, async () => {
    const accounts = await polledAccounts(context);
    if (accounts.length > 0 && performance.now() >= lease.askAt) {
      const isHeld = await holdPolling(context, holder, LEASE_MS);
      lease = { isHeld, askAt: performance.now() + RENEW_MS };
    }
    await follow(lease.isHeld ? accounts : []);
  });

  return {
    async stop() {
      await watching.stop();
      await follow([]);
      if (lease.isHeld) await releasePolling(context, holder);
    },
  };
}
