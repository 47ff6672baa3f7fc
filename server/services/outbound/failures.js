import { recordActivity } from '../conversations/activity.js';
import { findOwner } from '../conversations/assignment.js';
import { recount, recounted } from '../conversations/recount.js';
import { NOT_SNOOZED_OR_SPAM } from '../conversations/status.js';
import { saveMessage } from '../conversations/timeline.js';

/** An agent's reply that failed is no answer: its row says so, and a chat set aside is open again. */
export async function reopenAfterFailure(tx, { conversationId, sentBy }) {
  if (!sentBy) return;
  const conversation = await tx.conversations.get(conversationId);
  if (conversation.spam || conversation.status === 'open') {
    await recount(tx, conversation);
    return;
  }

  const changes = await recounted(tx, conversation, { ...NOT_SNOOZED_OR_SPAM, status: 'open' });
  await findOwner(
    tx,
    await recordActivity(tx, conversation, null, { type: 'undelivered' }, changes),
  );
}

export async function failMessage(tx, message, failure) {
  await saveMessage(tx, message, { outageAt: null, ...failure });
  if (message.state !== 'failed') await reopenAfterFailure(tx, message);
}

/** Counts a reply's chat again once the reply is no longer a failure. */
export const recountChatOf = async (tx, { conversationId }) =>
  recount(tx, await tx.conversations.get(conversationId));
