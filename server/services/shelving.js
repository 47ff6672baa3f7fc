import { shelfOf } from '../../rules/conversations.js';
import { conflict, found, invalid } from '../core/errors.js';
import { isoTime } from '../repositories/rows.js';
import { assign, findOwner, releaseIfAbsent } from './assigning.js';
import { recordChange } from './history.js';

const DUE_AT_ONCE = 100;

export const ORDINARY = { spam: 0, snoozed: 0, snoozedUntil: null };

/** What a request changes and the history line that says so, or null if it changes nothing. */
function moveFor(conversation, { status, snooze, spam }, now) {
  if (snooze) {
    const snoozedUntil = snooze.until && Date.parse(snooze.until);
    if (snoozedUntil !== null && snoozedUntil <= now) throw invalid('snooze_in_past');
    if (conversation.snoozed && conversation.snoozedUntil === snoozedUntil) return null;
    return {
      line: { type: 'snoozed', until: isoTime(snoozedUntil) },
      changes: { status: 'pending', snoozed: 1, snoozedUntil },
    };
  }
  if (spam !== undefined) {
    if (spam === Boolean(conversation.spam)) return null;
    const silenced = { status: 'closed', spam: 1, unreadCount: 0, readSeq: conversation.lastSeq };
    return { line: { type: 'spam', spam }, changes: spam ? silenced : { status: 'open' } };
  }
  // Closing spam again must not let it back in.
  if (!status || status === (conversation.spam ? 'closed' : shelfOf(conversation))) return null;
  return { line: { type: 'status', status }, changes: { status } };
}

async function shelve(change, agent, conversation, input) {
  const move = moveFor(conversation, input, change.now);
  if (!move) return conversation;

  const hidesChat = input.status === 'closed' || input.snooze;
  const seenSeq = Math.min(input.seenSeq ?? Infinity, conversation.lastSeq);
  if (hidesChat && (await change.messages.countReceivedAfter(conversation.id, seenSeq)) > 0) {
    throw conflict('customer_wrote');
  }

  const isClosing = move.changes.status === 'closed';
  const moved = await recordChange(change, conversation, agent.id, move.line, {
    ...ORDINARY,
    ...move.changes,
    ...(isClosing && { waitingSince: null }),
  });
  return isClosing ? moved : releaseIfAbsent(change, moved, { orAway: false });
}

/** Changes a chat's owner, its status, or both; if either is refused, nothing changes. */
export function updateConversation({ store }, agent, id, input) {
  return store.change(agent.orgId, async (change) => {
    let conversation = found(await change.conversations.get(id));
    if (input.assigneeId !== undefined) {
      conversation = await assign(change, agent, conversation, input);
    }
    return change.conversations.view(await shelve(change, agent, conversation, input));
  });
}

/** The changes that make a chat's newest customer message unread again. */
export async function unreadAgain({ messages }, conversation) {
  if (conversation.unreadCount > 0) return null;
  const newest = await messages.newestReceived(conversation.id);
  return newest ? { unreadCount: 1, readSeq: newest.seq - 1 } : null;
}

async function wake(change, id) {
  const conversation = await change.conversations.get(id);
  // Another process, an agent or the customer may have got there first.
  if ((conversation.snoozedUntil ?? Infinity) > change.now) return;
  const changes = { ...ORDINARY, status: 'open', ...(await unreadAgain(change, conversation)) };
  await findOwner(
    change,
    await recordChange(change, conversation, null, { type: 'woke' }, changes),
  );
}

/** Opens the chats whose snooze has ended, unread so that somebody looks. */
export async function wakeSnoozed({ store }) {
  const due = await store.installation().snoozes.due(DUE_AT_ONCE);
  await Promise.all(due.map(({ id, orgId }) => store.change(orgId, (change) => wake(change, id))));
}
