import { deliver, dueDeliveries, failAbandonedDeliveries } from '../../services/delivering.js';
import { repeat } from '../repeat.js';

// Each account has its own places, so a slow one holds up no other.
const CALLS_PER_ACCOUNT = 16;

export default function delivery(context) {
  const inFlight = new Map();
  const callsByAccount = new Map();
  const isBusy = (accountId) => callsByAccount.get(accountId) >= CALLS_PER_ACCOUNT;
  const count = (accountId, by) =>
    callsByAccount.set(accountId, (callsByAccount.get(accountId) ?? 0) + by);

  async function carry(due) {
    count(due.accountId, 1);
    try {
      await deliver(context, due);
      sending.wake();
    } catch (err) {
      context.log.error({ err, messageId: due.messageId }, 'a delivery could not be recorded');
    }
    count(due.accountId, -1);
    inFlight.delete(due.id);
  }

  const sending = repeat(context, { name: 'delivery', everyMs: 250 }, async () => {
    for (const due of await dueDeliveries(context, [...callsByAccount.keys()].filter(isBusy))) {
      if (!inFlight.has(due.id) && !isBusy(due.accountId)) inFlight.set(due.id, carry(due));
    }
  });
  const sweeping = repeat(context, { name: 'delivery sweep', everyMs: 1000 }, () =>
    failAbandonedDeliveries(context),
  );
  context.signals.subscribe('deliveries', sending.wake);

  return {
    async stop() {
      await Promise.all([sending.stop(), sweeping.stop()]);
      await Promise.all(inFlight.values());
    },
  };
}
