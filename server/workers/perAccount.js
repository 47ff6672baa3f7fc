import { repeat } from './repeat.js';

const PAGE = 100;

/**
 * Runs `work(row, signal)` for the rows that `due(busyAccountIds, limit)` finds. Each account has its own `places`, so a
 * slow one holds up no other. The signal called `name` says that there are new rows.
 */
export function workPerAccount(context, { name, everyMs, places, due, work }) {
  const inFlight = new Map();
  const callsByAccount = new Map();
  const isBusy = (accountId) => callsByAccount.get(accountId) >= places;
  const busyAccounts = () => [...callsByAccount.keys()].filter(isBusy);
  const count = (accountId, by) =>
    callsByAccount.set(accountId, (callsByAccount.get(accountId) ?? 0) + by);

  async function carry(row, signal) {
    count(row.accountId, 1);
    try {
      await work(row, signal);
      looking.wake();
    } catch (err) {
      context.log.error({ err, id: row.id }, `one of the ${name} could not be recorded`);
    }
    count(row.accountId, -1);
    inFlight.delete(row.id);
  }

  const looking = repeat(context, { name, everyMs }, async (signal) => {
    const busy = busyAccounts();
    const rows = await due(busy, PAGE);
    for (const row of rows) {
      if (!inFlight.has(row.id) && !isBusy(row.accountId)) inFlight.set(row.id, carry(row, signal));
    }
    // One account's backlog may have filled the page and hidden the others' rows.
    if (rows.length === PAGE && busyAccounts().some((id) => !busy.includes(id))) looking.wake();
  });
  context.signals.subscribe(name, looking.wake);

  return {
    async stop() {
      await looking.stop();
      await Promise.all(inFlight.values());
    },
  };
}
