import { openingTimes } from '../../../rules/openingHours.js';
import { saveConversation } from '../conversations/timeline.js';
import { storeAutomaticReply } from '../outbound/reply.js';

const AT_ONCE = 50;
// Meta lets automatic replies through for 24 hours, whatever it allows a person, and one may queue
// for an hour. An answer to anything older would only puzzle the customer.
const ANSWERED_WITHIN_MS = 22 * 3_600_000;

/** Tells each customer who wrote while the shop is closed, once in that closed period. */
export async function sendAwayReplies({ store, clock }, shop) {
  const now = clock();
  const closedSince = shop.awayReply && openingTimes(shop, shop.timezone).closedSince(now);
  if (closedSince === null) return;
  const period = {
    closedSince,
    wroteSince: Math.max(closedSince, now - ANSWERED_WITHIN_MS),
    storedSince: Math.max(closedSince, shop.awayReplyFrom),
  };

  for (const id of await store
    .read(shop.id)
    .waitingChats.owedAwayReply(period, { limit: AT_ONCE })) {
    await store.transaction(shop.id, async (tx) => {
      // An agent, or another process, may have got there first.
      if ((await tx.waitingChats.owedAwayReply(period, { id, limit: 1 })).length === 0) return;
      const chat = await tx.conversations.get(id);
      const awayRepliedAt = Math.max(tx.now, closedSince + 1);
      await storeAutomaticReply(
        tx,
        await saveConversation(tx, chat, { awayRepliedAt }),
        shop.awayReply,
      );
    });
  }
}
