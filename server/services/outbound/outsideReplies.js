import { appendAnswer, appendAutomatic } from '../conversations/waitingState.js';
import { incomingFields } from '../messages/fromPlatform.js';

const AUTOMATIC_WITHIN_MS = 5000;

/** Where a platform gives no flag: nobody types so fast, and a greeting can come before any word. */
async function looksAutomatic({ messages }, conversation, at) {
  const wroteAt = await messages.lastReceivedAt(conversation.id, at + AUTOMATIC_WITHIN_MS);
  return wroteAt === null || wroteAt >= at - AUTOMATIC_WITHIN_MS;
}

/** Stores what the shop said without us: a person in the platform's own app, or its greeting. */
export async function storeOutsideReply(tx, conversation, item) {
  const fields = { ...(await incomingFields(tx, conversation, item)), state: 'sent' };
  if (item.isAutomatic ?? (await looksAutomatic(tx, conversation, fields.createdAt)))
    return appendAutomatic(tx, conversation, fields);

  // An echo can come late, and its writer cannot have seen what the customer wrote after it.
  const unseen = await tx.messages.firstReceivedSince(conversation.id, fields.createdAt);
  return appendAnswer(tx, conversation, { ...fields, seenSeq: unseen && unseen.seq - 1 });
}
