// Unread, Waiting and Not sent follow from a chat's messages. Whatever changes those messages, or
// how far they are read, counts again from here; nothing sets the three by hand.
import { saveConversation } from './timeline.js';

/** `changes`, with the counts that the conversation has once they are made. */
export async function recounted({ outstanding }, conversation, changes = {}) {
  const after = { ...conversation, ...changes };
  const counts = await outstanding.in(after);
  return { ...changes, ...counts, ...(after.spam && { unreadCount: 0 }) };
}

/** Saves `changes` with the counts that follow, and tells the team if anything differs. */
export async function recount(tx, conversation, changes) {
  const all = await recounted(tx, conversation, changes);
  const isSame = Object.keys(all).every((name) => all[name] === conversation[name]);
  return isSame ? conversation : saveConversation(tx, conversation, all);
}

/** What `recounted` would give for one more customer message, without a query on that hot path. */
export const withCustomerMessage = ({ spam, unreadCount, unansweredSince }, writtenAt) => ({
  unreadCount: spam ? 0 : unreadCount + 1,
  unansweredSince: Math.min(unansweredSince ?? Infinity, writtenAt),
});
