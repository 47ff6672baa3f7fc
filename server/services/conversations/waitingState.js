import { firstSeqOf } from '../../repositories/organization/conversations.js';
import { findOwner } from './assignment.js';
import { recordActivity } from './activity.js';
import { recounted, withCustomerMessage } from './recount.js';
import { NOT_SNOOZED_OR_SPAM } from './status.js';
import { announceNewest, appendMessage, saveConversation, storeNewest } from './timeline.js';

/** Opens a chat for a customer's message, and finds it an owner if it was new or set aside. */
async function openForCustomer(tx, conversation) {
  if (conversation.spam) return conversation;
  if (conversation.status === 'open') {
    return conversation.lastSeq === 0 ? findOwner(tx, conversation) : conversation;
  }
  const changes = { ...NOT_SNOOZED_OR_SPAM, status: 'open' };
  const activity = { type: 'reopened' };
  return findOwner(tx, await recordActivity(tx, conversation, null, activity, changes));
}

/** Stores a customer's message, which opens its chat. Spam keeps it and stays closed and silent. */
export async function appendFromCustomer(tx, conversation, fields, effects) {
  const opened = await openForCustomer(tx, conversation);
  const message = { direction: 'in', state: 'received', ...fields };
  const counts = withCustomerMessage(opened, fields.createdAt ?? tx.now);
  return appendMessage(tx, opened, message, { ...counts, ...effects });
}

/**
 * Stores a person's reply, from an agent or the platform's own app. It answers, and marks as read,
 * only what its sender had seen: up to `seenSeq`, or without that everything before it.
 */
export async function appendAnswer(tx, conversation, { seenSeq, ...fields }, effects) {
  const { lastSeq } = conversation;
  const answersSeq = Math.min(seenSeq ?? lastSeq, lastSeq);
  const message = await storeNewest(tx, conversation, { direction: 'out', answersSeq, ...fields });
  const readSeq = Math.max(conversation.readSeq, answersSeq === lastSeq ? message.seq : answersSeq);
  const changes = await recounted(tx, conversation, { readSeq, ...effects });
  return announceNewest(tx, conversation, message, changes);
}

/** Stores an automatic reply, ours or a platform's. It answers nothing and assigns nobody. */
export const appendAutomatic = (tx, conversation, fields) =>
  appendMessage(tx, conversation, { direction: 'out', senderType: 'automatic', ...fields });

const asImported = (fields) => ({
  state: fields.direction === 'in' ? 'received' : 'sent',
  ...fields,
  imported: 1,
});

/** Stores a message from before its account was connected. It opens, answers and awaits nothing. */
export const appendImported = (tx, conversation, fields, effects) =>
  appendMessage(tx, conversation, asImported(fields), effects);

/**
 * Stores history in front of a chat that has begun, counting down from `seq` 0 so that no message
 * moves. `fieldsOf` is asked for each item in turn, so one can quote another. Devices learn of them
 * from the row's `firstSeq`.
 */
export async function prependImported(tx, conversation, items, fieldsOf) {
  const grown = { earlierCount: conversation.earlierCount + items.length };
  for (const [at, item] of items.entries()) {
    const place = { conversationId: conversation.id, seq: firstSeqOf(grown) + at };
    await tx.messages.add({ ...asImported(await fieldsOf(item)), ...place });
  }
  return saveConversation(tx, conversation, grown);
}
