import { findOwner } from './assignment.js';
import { recordActivity } from './activity.js';
import { NOT_SNOOZED_OR_SPAM } from './status.js';
import { appendMessage } from './timeline.js';

/** Opens a chat for a customer's message, and finds it an owner if it was new or set aside. */
async function openForCustomer(tx, conversation) {
  if (conversation.status === 'open') {
    return conversation.lastSeq === 0 ? findOwner(tx, conversation) : conversation;
  }
  const changes = { ...NOT_SNOOZED_OR_SPAM, status: 'open' };
  const activity = { type: 'reopened' };
  return findOwner(tx, await recordActivity(tx, conversation, null, activity, changes));
}

/**
 * Stores a customer's message: the chat opens, counts it unread and waits for an answer. Spam
 * keeps the message and stays closed and silent.
 */
export async function appendFromCustomer(tx, conversation, fields, effects) {
  const message = { direction: 'in', state: 'received', ...fields };
  if (conversation.spam) {
    const readSeq = conversation.lastSeq + 1;
    return appendMessage(tx, conversation, message, { readSeq, ...effects });
  }
  return appendMessage(tx, await openForCustomer(tx, conversation), message, {
    unreadCount: conversation.unreadCount + 1,
    waitingSince: conversation.waitingSince ?? tx.now,
    ...effects,
  });
}

/** Stores an answer to the customer, from an agent or the platform's own app: the wait is over. */
export function appendAnswer(tx, conversation, fields, effects) {
  return appendMessage(
    tx,
    conversation,
    { direction: 'out', ...fields },
    { unreadCount: 0, readSeq: conversation.lastSeq + 1, waitingSince: null, ...effects },
  );
}
