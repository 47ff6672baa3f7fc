import { findOwner } from './assigning.js';
import { recordChange } from './history.js';
import { ORDINARY } from './shelving.js';
import { appendMessage } from './timeline.js';

/** Opens a chat for a customer's message, and finds it an owner if it was new or set aside. */
async function openForCustomer(change, conversation) {
  if (conversation.status === 'open') {
    return conversation.lastSeq === 0 ? findOwner(change, conversation) : conversation;
  }
  const changes = { ...ORDINARY, status: 'open' };
  const line = { type: 'reopened' };
  return findOwner(change, await recordChange(change, conversation, null, line, changes));
}

/**
 * Stores a customer's message: the chat opens, counts it unread and waits for an answer. Spam
 * keeps the message and stays closed and silent.
 */
export async function appendFromCustomer(change, conversation, fields, effects) {
  const message = { direction: 'in', state: 'received', ...fields };
  if (conversation.spam) {
    const readSeq = conversation.lastSeq + 1;
    return appendMessage(change, conversation, message, { readSeq, ...effects });
  }
  return appendMessage(change, await openForCustomer(change, conversation), message, {
    unreadCount: conversation.unreadCount + 1,
    waitingSince: conversation.waitingSince ?? change.now,
    ...effects,
  });
}

/** Stores an answer to the customer, from an agent or the platform's own app: the wait is over. */
export function appendAnswer(change, conversation, fields, effects) {
  return appendMessage(
    change,
    conversation,
    { direction: 'out', ...fields },
    { unreadCount: 0, readSeq: conversation.lastSeq + 1, waitingSince: null, ...effects },
  );
}
