import { shelfOf } from '../../../rules/conversations.js';
import { conflict, found, invalid } from '../../core/errors.js';
import { isoTime } from '../../repositories/rows.js';
import { assign, findOwner, releaseIfAbsent } from './assignment.js';
import { recordActivity } from './activity.js';
import { recounted } from './recount.js';

const DUE_AT_ONCE = 100;

export const NOT_SNOOZED_OR_SPAM = { spam: 0, snoozed: 0, snoozedUntil: null };

const isSetAside = ({ status, snoozed }) => status === 'closed' || Boolean(snoozed);

/** A chat that is handed over with a note is work to do, so it must be on its new owner's list. */
const opensWithNote = (conversation, { note, status, snooze, spam }) =>
  Boolean(note) &&
  isSetAside(conversation) &&
  !conversation.spam &&
  (status ?? snooze ?? spam) === undefined;

/** What a request changes and the activity that says so, or null if it changes nothing. */
function moveFor(conversation, { status, snooze, spam }, now) {
  if (snooze) {
    const snoozedUntil = snooze.until && Date.parse(snooze.until);
    if (snoozedUntil !== null && snoozedUntil <= now) throw invalid('snooze_in_past');
    if (conversation.snoozed && conversation.snoozedUntil === snoozedUntil) return null;
    return {
      activity: { type: 'snoozed', until: isoTime(snoozedUntil) },
      changes: { status: 'pending', snoozed: 1, snoozedUntil },
    };
  }
  if (spam !== undefined) {
    if (spam === Boolean(conversation.spam)) return null;
    const changes = spam ? { status: 'closed', spam: 1 } : { status: 'open' };
    return { activity: { type: 'spam', spam }, changes };
  }
  // Closing spam again must not let it back in.
  if (!status || status === (conversation.spam ? 'closed' : shelfOf(conversation))) return null;
  return { activity: { type: 'status', status }, changes: { status } };
}

export async function shelve(tx, agent, conversation, input) {
  const move = moveFor(conversation, input, tx.now);
  if (!move) return conversation;

  const hidesChat = input.status === 'closed' || input.snooze;
  const seenSeq = Math.min(input.seenSeq ?? Infinity, conversation.lastSeq);
  if (hidesChat && (await tx.messages.countReceivedAfter(conversation.id, seenSeq)) > 0) {
    throw conflict('customer_wrote');
  }

  const changes = await recounted(tx, conversation, { ...NOT_SNOOZED_OR_SPAM, ...move.changes });
  const moved = await recordActivity(tx, conversation, agent.id, move.activity, changes);
  if (moved.status === 'closed') return moved;
  // A chat that comes back goes to somebody at work, unless its owner was chosen with it.
  const isBack = isSetAside(conversation) && !isSetAside(moved);
  const isOwnerChosen = input.assigneeId !== undefined || moved.assigneeId === agent.id;
  return releaseIfAbsent(tx, moved, { orAway: isBack && !isOwnerChosen });
}

/** Changes a chat's owner, its status, or both; if either is refused, nothing changes. */
export function updateConversation({ store }, agent, id, input) {
  return store.transaction(agent.orgId, async (tx) => {
    const before = found(await tx.conversations.get(id));
    const conversation =
      input.assigneeId === undefined ? before : await assign(tx, agent, before, input);
    const opens = conversation !== before && opensWithNote(conversation, input);
    const asked = opens ? { ...input, status: 'open' } : input;
    return tx.conversations.view(await shelve(tx, agent, conversation, asked));
  });
}

/** The changes that make a chat's newest customer message unread again. */
export async function unreadAgain(tx, conversation) {
  if (conversation.unreadCount > 0) return null;
  const newest = await tx.messages.newestReceived(conversation.id);
  if (!newest) return null;
  return recounted(tx, conversation, { readSeq: Math.min(conversation.readSeq, newest.seq - 1) });
}

async function wake(tx, id) {
  const conversation = await tx.conversations.get(id);
  // Another process, an agent or the customer may have got there first.
  if ((conversation.snoozedUntil ?? Infinity) > tx.now) return;
  const changes = {
    ...NOT_SNOOZED_OR_SPAM,
    status: 'open',
    ...(await unreadAgain(tx, conversation)),
  };
  await findOwner(tx, await recordActivity(tx, conversation, null, { type: 'woke' }, changes));
}

/** Opens the chats whose snooze has ended, unread so that somebody looks. */
export async function wakeSnoozed({ store }) {
  const due = await store.installation().snoozes.due(DUE_AT_ONCE);
  await Promise.all(due.map(({ id, orgId }) => store.transaction(orgId, (tx) => wake(tx, id))));
}
