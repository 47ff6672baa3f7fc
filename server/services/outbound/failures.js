import { recordActivity } from '../conversations/activity.js';
import { NOT_SNOOZED_OR_SPAM } from '../conversations/status.js';
import { saveConversation, saveMessage } from '../conversations/timeline.js';

/** A reply that failed is no answer: its chat is open again, and waits if the customer spoke last. */
export async function reopenAfterFailure(tx, { conversationId }) {
  const conversation = await tx.conversations.get(conversationId);
  if (conversation.spam) return;
  const last = await tx.messages.newestStanding(conversationId);
  const wait = last?.direction === 'in' &&
    conversation.waitingSince === null && { waitingSince: last.createdAt };

  if (conversation.status !== 'open') {
    const changes = { ...NOT_SNOOZED_OR_SPAM, status: 'open', ...wait };
    await recordActivity(tx, conversation, null, { type: 'undelivered' }, changes);
  } else if (wait) {
    await saveConversation(tx, conversation, wait);
  }
}

export async function failMessage(tx, message, failure) {
  await saveMessage(tx, message, failure);
  if (message.state !== 'failed') await reopenAfterFailure(tx, message);
}

/** A failed reply is on its way again, or had gone after all, so the wait that it left is over. */
export async function endWait(tx, { id, conversationId }) {
  const conversation = await tx.conversations.get(conversationId);
  if (conversation.waitingSince === null) return;
  if ((await tx.messages.newestStanding(conversationId)).id === id)
    await saveConversation(tx, conversation, { waitingSince: null });
}
