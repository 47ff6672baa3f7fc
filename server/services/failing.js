import { recordChange } from './history.js';
import { ORDINARY } from './shelving.js';
import { changeConversation, changeMessage } from './timeline.js';

/** A reply that failed is no answer: its chat is open again, and waits if the customer spoke last. */
export async function bringBack(change, { conversationId }) {
  const conversation = await change.conversations.get(conversationId);
  if (conversation.spam) return;
  const last = await change.messages.newestStanding(conversationId);
  const wait = last?.direction === 'in' &&
    conversation.waitingSince === null && { waitingSince: last.createdAt };

  if (conversation.status !== 'open') {
    const changes = { ...ORDINARY, status: 'open', ...wait };
    await recordChange(change, conversation, null, { type: 'undelivered' }, changes);
  } else if (wait) {
    await changeConversation(change, conversation, wait);
  }
}

export async function failMessage(change, message, failure) {
  await changeMessage(change, message, failure);
  if (message.state !== 'failed') await bringBack(change, message);
}

/** A failed reply is on its way again, or had gone after all, so the wait that it left is over. */
export async function endWait(change, { id, conversationId }) {
  const conversation = await change.conversations.get(conversationId);
  if (conversation.waitingSince === null) return;
  if ((await change.messages.newestStanding(conversationId)).id === id)
    await changeConversation(change, conversation, { waitingSince: null });
}
