import { AccountRejection } from '../../channels/outcomes.js';
import { applyEarlyAmendments } from '../messages/edits.js';
import {
  failed,
  markSentLate,
  ID_OF_PART,
  isOutcomeUnknown,
  nextPart,
  partsOf,
  readReference,
} from './messageParts.js';
import { failMessage } from './failures.js';
import { saveAccount, problemOf } from '../channelAccounts/health.js';
import { findMessage, isSameMessage, timeOf } from '../messages/fromPlatform.js';
import { saveMessage } from '../conversations/timeline.js';
import { storeOutsideReply } from './outsideReplies.js';

/** The part of the current attempt that an item's reference names, if that has no id yet. */
async function referencedPart({ messages }, conversation, { reference }) {
  const { messageId, attempt, part } = readReference(reference) ?? {};
  const message = messageId && (await messages.get(messageId));
  const isCurrent = message?.conversationId === conversation.id && message.attempt === attempt;
  const isOpen = isCurrent && message.state === 'failed' && !message[ID_OF_PART[part]];
  return isOpen ? { message, part } : {};
}

/** WhatsApp can report under another number than the one dialled, even under another chat's. */
export async function referencedConversation({ messages, conversations }, account, { reference }) {
  const { messageId } = readReference(reference) ?? {};
  const message = messageId && (await messages.get(messageId));
  const conversation = message && (await conversations.get(message.conversationId));
  return conversation?.accountId === account.id ? conversation : undefined;
}

/** Reading implies delivery, and neither mark is ever moved or taken back. */
async function markReached(tx, message, item) {
  const at = timeOf(tx, item);
  const marks = {
    ...(!message.deliveredAt && { deliveredAt: at }),
    ...(!message.readAt && item.status === 'read' && { readAt: at }),
  };
  if (Object.keys(marks).length > 0) await saveMessage(tx, message, marks);
}

async function markUpTo(tx, conversation, item) {
  for (const message of await tx.messages.unreadAnswers(conversation)) {
    if (message.state === 'sent' && (message.sentAt ?? message.createdAt) <= item.upTo)
      await markReached(tx, message, item);
  }
}

async function markPart(tx, conversation, message, part, item) {
  const isLast = part === partsOf(message, conversation.channel).length - 1;
  if (item.status !== 'failed') {
    if (isLast && item.status !== 'sent') await markReached(tx, message, item);
    return;
  }
  // With several devices WhatsApp can report both. What arrived must not be offered for Retry.
  if (isLast && message.deliveredAt) return;
  // Only what went through us has a time of sending, and only that can be sent again.
  if (message.sentAt === null && !message.sentBy) return;
  const reason = item.reason ?? 'The platform gave no reason';
  await tx.deliveries.cancel(message.id);
  const outageAt = item.blamesAccount && !message.discardedAt ? tx.now : null;
  await failMessage(tx, message, {
    ...failed(item.failureCode ?? 'refused', reason),
    outageAt,
    [ID_OF_PART[part]]: null,
  });
  if (item.blamesAccount) {
    const account = await tx.channelAccounts.get(conversation.accountId);
    const refusal = new AccountRejection('restricted', reason);
    await saveAccount(tx, account, problemOf(account.kind, refusal));
  }
}

/**
 * Applies a receipt to its own attempt. While a call is in flight, one that may be about that call
 * is held and applied after its answer, so the order in which the two arrive never matters.
 */
export async function applyReceipt(tx, conversation, item) {
  if (!item.externalId) {
    await tx.deliveries.hold(conversation.id, item);
    return markUpTo(tx, conversation, item);
  }
  const known = await findMessage(tx, conversation, item.externalId);
  if (known?.direction === 'in') return;
  if (known?.state !== 'sent' && (await tx.deliveries.hold(conversation.id, item))) return;
  if (known) {
    const part = isSameMessage(conversation, known.externalId, item.externalId) ? 0 : 1;
    return markPart(tx, conversation, known, part, item);
  }

  const { message, part } = await referencedPart(tx, conversation, item);
  if (!message) return;
  if (item.status === 'failed') {
    if (isOutcomeUnknown(message)) await markPart(tx, conversation, message, part, item);
  } else if (isOutcomeUnknown(message) || item.status !== 'sent') {
    const confirmed = await markSentLate(tx, conversation, message, part, item.externalId);
    await markPart(tx, conversation, confirmed, part, item);
  }
}

/** TikTok's echoes carry no reference of ours, so a message whose outcome is unknown is known by what it says. */
async function unconfirmedPartLike({ messages }, conversation, item) {
  for (const message of await messages.outcomeUnknown(conversation.id)) {
    const part = nextPart(message, conversation.channel);
    const { file, text } = partsOf(message, conversation.channel)[part];
    if (text.trim() === item.text.trim() && Boolean(file) === item.files.length > 0)
      return { message, part };
  }
  return {};
}

/** An echo is one of our own sends, or else a reply that was typed outside the app. */
export async function applyEcho(tx, conversation, item) {
  const known = await findMessage(tx, conversation, item.externalId);
  if (known) {
    // Watermarks are in the platform's time, which our clock may be ahead of.
    if (item.at < known.sentAt) await tx.messages.update(known, { sentAt: item.at });
    return;
  }

  if (item.mayBeOurs) {
    if (await tx.deliveries.hold(conversation.id, item)) return;
    const isOurs = Boolean(readReference(item.reference));
    const find = isOurs ? referencedPart : unconfirmedPartLike;
    const { message, part } = await find(tx, conversation, item);
    if (message) await markSentLate(tx, conversation, message, part, item.externalId);
    if (message || isOurs) return;
  }
  await storeOutsideReply(tx, conversation, item);
  await applyEarlyAmendments(tx, conversation, item.externalId);
}
