import { appendMessage } from './timeline.js';

/** Stores a customer's message: the chat opens, counts it unread and waits for an answer. */
export function appendFromCustomer(change, conversation, fields, effects) {
  return appendMessage(
    change,
    conversation,
    { ...fields, direction: 'in', state: 'received' },
    {
      status: 'open',
      unreadCount: conversation.unreadCount + 1,
      waitingSince: conversation.waitingSince ?? change.now,
      ...effects,
    },
  );
}

/** Stores an answer to the customer, from an agent or the platform's own app: the wait is over. */
export function appendAnswer(change, conversation, fields, effects) {
  return appendMessage(
    change,
    conversation,
    { ...fields, direction: 'out' },
    { unreadCount: 0, readSeq: conversation.lastSeq + 1, waitingSince: null, ...effects },
  );
}
