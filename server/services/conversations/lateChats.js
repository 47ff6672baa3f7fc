import { isLate } from '../../../rules/conversations.js';
import { openingTimes } from '../../../rules/openingHours.js';
import { recordActivity } from './activity.js';
import { saveConversation } from './timeline.js';

const BATCH = 50;
const MAX_AT_ONCE = 1000;

/** A wait that began at this time or before is late. */
const lateFrom = (shop, now) =>
  shop.answerWithinMinutes === null
    ? 0
    : openingTimes(shop, shop.timezone).openMsBefore(now, shop.answerWithinMinutes * 60_000);

async function inBatches({ store }, shop, ids, work) {
  for (let at = 0; at < ids.length; at += BATCH) {
    await store.transaction(shop.id, async (tx) => {
      for (const id of ids.slice(at, at + BATCH)) await work(tx, await tx.conversations.get(id));
    });
  }
}

/** Marks the chats that have waited too long within opening hours, and unmarks after a change of settings. */
export async function markLateChats(context, shop) {
  const time = lateFrom(shop, context.clock());
  const { waitingChats } = context.store.read(shop.id);
  const isOverdue = ({ waitingSince }) => waitingSince !== null && waitingSince <= time;

  const ids = await waitingChats.newlyLate(time, MAX_AT_ONCE);
  await inBatches(context, shop, ids, (tx, chat) => {
    if (isLate(chat) || !isOverdue(chat)) return;
    // A night's chats all turn late in one moment, so leads hear of them once, with the longest wait.
    const count = chat.id === ids[0] ? ids.length : 0;
    const activity = { type: 'late', minutes: shop.answerWithinMinutes, count };
    return recordActivity(tx, chat, null, activity, { lateWaitSince: chat.waitingSince });
  });

  await inBatches(context, shop, await waitingChats.wronglyLate(time, MAX_AT_ONCE), (tx, chat) =>
    isLate(chat) && !isOverdue(chat) ? saveConversation(tx, chat, { lateWaitSince: null }) : null,
  );
}
