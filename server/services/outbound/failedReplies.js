// What the team can do about a reply that has not gone: send it again, or discard it.
import { conflict, found } from '../../core/errors.js';
import { asActivity } from '../conversations/activity.js';
import { recount, recounted } from '../conversations/recount.js';
import { announceNewest, NO_PREVIEW, previewOf, saveMessage } from '../conversations/timeline.js';
import { requireLead } from '../shared/permissions.js';
import { failed, NOT_FAILED } from './messageParts.js';

const CHATS_AT_ONCE = 50;

/** The customer gets the reply now, so it goes last. An activity keeps its old `seq` filled. */
async function moveToEnd(tx, conversation, message, changes) {
  const { messages, events, now } = tx;
  const seq = conversation.lastSeq + 1;
  const moved = await messages.update(message, { ...changes, seq, createdAt: now });
  const activity = await messages.add({
    conversationId: conversation.id,
    seq: message.seq,
    ...asActivity({ type: 'resent' }),
    createdAt: message.createdAt,
    // A device keeps whichever has the higher version at a `seq`.
    version: moved.version,
  });
  events.add('message.state', messages.view(activity));
  await announceNewest(tx, conversation, moved, await recounted(tx, conversation));
  return moved;
}

async function sendAgain(tx, message) {
  const conversation = await tx.conversations.get(message.conversationId);
  await tx.deliveries.add(conversation, message.id);
  const again = { ...NOT_FAILED, state: 'sending', attempt: message.attempt + 1 };
  if (await tx.failedReplies.isOvertaken(message))
    return moveToEnd(tx, conversation, message, again);
  const sending = await saveMessage(tx, message, again);
  await recount(tx, conversation);
  return sending;
}

/** Sends a failed message again, as the same message. A second tap while it goes changes nothing. */
export function retryMessage({ store }, agent, messageId) {
  return store.transaction(agent.orgId, async (tx) => {
    const message = found(await tx.messages.get(messageId));
    if (message.state === 'sending') return tx.messages.view(message);
    if (message.state !== 'failed' || message.discardedAt) throw conflict('not_failed');
    return tx.messages.view(await sendAgain(tx, message));
  });
}

/** Of a file and a caption that went apart, the one that the customer has stays in the chat. */
function discarding({ externalId, captionExternalId, state }, now) {
  const sent = { ...NOT_FAILED, state: 'sent' };
  if (externalId) return { ...sent, text: '' };
  if (captionExternalId)
    return { ...sent, attachments: null, externalId: captionExternalId, captionExternalId: null };
  return { ...(state === 'sending' && failed('discarded')), discardedAt: now, outageAt: null };
}

/** Discards a reply that failed or still waits for its platform. Its row stays, to keep its `seq`. */
export function discardMessage({ store }, agent, messageId) {
  return store.transaction(agent.orgId, async (tx) => {
    const { messages, conversations, deliveries, now } = tx;
    const message = found(await messages.get(messageId));
    if (message.discardedAt) return;
    if (message.state !== 'failed' && !(await deliveries.withdraw(message.id)))
      throw conflict('not_discardable');

    await saveMessage(tx, message, discarding(message, now));
    const newest = await messages.newest(message.conversationId);
    const preview = newest ? previewOf(newest) : NO_PREVIEW;
    await recount(tx, await conversations.get(message.conversationId), preview);
  });
}

export async function listOutages({ store }, lead) {
  requireLead(lead);
  return { items: await store.read(lead.orgId).failedReplies.countByAccount(), nextCursor: null };
}

/** Sends again what an outage failed on one account, in batches that let other work through. */
export async function retryAfterOutage({ store }, lead, accountId) {
  requireLead(lead);
  const { channelAccounts, failedReplies } = store.read(lead.orgId);
  found(await channelAccounts.get(accountId));
  const chats = await failedReplies.idsByChat(accountId);

  let retried = 0;
  for (let at = 0; at < chats.length; at += CHATS_AT_ONCE) {
    retried += await store.transaction(lead.orgId, async (tx) => {
      let count = 0;
      for (const id of chats.slice(at, at + CHATS_AT_ONCE).flat()) {
        const message = await tx.messages.get(id);
        // An agent, or another lead, may have dealt with it since it was listed.
        if (!message?.outageAt) continue;
        await sendAgain(tx, message);
        count += 1;
      }
      return count;
    });
  }
  return { retried };
}
