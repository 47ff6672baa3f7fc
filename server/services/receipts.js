import { AccountRefused } from '../channels/outcomes.js';
import { applyEarlyAmendments } from './amending.js';
import {
  failed,
  heal,
  ID_OF_PART,
  isInDoubt,
  nextPart,
  partsOf,
  readReference,
} from './attempts.js';
import { failMessage } from './failing.js';
import { changeAccount, problemOf } from './health.js';
import { findMessage, incomingFields, timeOf } from './incoming.js';
import { changeMessage } from './timeline.js';
import { appendAnswer } from './waiting.js';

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
async function markReached(change, message, item) {
  const at = timeOf(change, item);
  const marks = {
    ...(!message.deliveredAt && { deliveredAt: at }),
    ...(!message.readAt && item.status === 'read' && { readAt: at }),
  };
  if (Object.keys(marks).length > 0) await changeMessage(change, message, marks);
}

async function markUpTo(change, conversation, item) {
  for (const message of await change.messages.unreadAnswers(conversation)) {
    if (message.state === 'sent' && (message.sentAt ?? message.createdAt) <= item.upTo)
      await markReached(change, message, item);
  }
}

async function markPart(change, conversation, message, part, item) {
  const isLast = part === partsOf(message, conversation.channel).length - 1;
  if (item.status !== 'failed') {
    if (isLast && item.status !== 'sent') await markReached(change, message, item);
    return;
  }
  // With several devices WhatsApp can report both. What arrived must not be offered for Retry.
  if ((isLast && message.deliveredAt) || !message.sentBy) return;
  const reason = item.reason ?? 'The platform gave no reason';
  await change.deliveries.cancel(message.id);
  await failMessage(change, message, { ...failed('refused', reason), [ID_OF_PART[part]]: null });
  if (item.blamesAccount) {
    const account = await change.channelAccounts.get(conversation.accountId);
    const refusal = new AccountRefused('restricted', reason);
    await changeAccount(change, account, problemOf(account.kind, refusal));
  }
}

/**
 * Applies a receipt to its own attempt. While a call is in flight, one that may be about that call
 * is held and applied after its answer, so the order in which the two arrive never matters.
 */
export async function applyReceipt(change, conversation, item) {
  if (!item.externalId) {
    await change.deliveries.hold(conversation.id, item);
    return markUpTo(change, conversation, item);
  }
  const known = await findMessage(change, conversation, item.externalId);
  if (known?.direction === 'in') return;
  if (known?.state !== 'sent' && (await change.deliveries.hold(conversation.id, item))) return;
  if (known) {
    const part = known.externalId === item.externalId ? 0 : 1;
    return markPart(change, conversation, known, part, item);
  }

  const { message, part } = await referencedPart(change, conversation, item);
  if (!message) return;
  if (item.status === 'failed') {
    if (isInDoubt(message)) await markPart(change, conversation, message, part, item);
  } else if (isInDoubt(message) || item.status !== 'sent') {
    const healed = await heal(change, conversation, message, part, item.externalId);
    await markPart(change, conversation, healed, part, item);
  }
}

/** TikTok's echoes carry no reference of ours, so a message in doubt is known by what it says. */
async function doubtfulPartLike({ messages }, conversation, item) {
  for (const message of await messages.inDoubt(conversation.id)) {
    const part = nextPart(message, conversation.channel);
    const { file, text } = partsOf(message, conversation.channel)[part];
    if (text.trim() === item.text.trim() && Boolean(file) === item.files.length > 0)
      return { message, part };
  }
  return {};
}

/** An echo is one of our own sends, or else a reply that was typed outside the app. */
export async function applyEcho(change, conversation, item) {
  const known = await findMessage(change, conversation, item.externalId);
  if (known) {
    // Watermarks are in the platform's time, which our clock may be ahead of.
    if (item.at < known.sentAt) await change.messages.update(known, { sentAt: item.at });
    return;
  }

  if (item.mayBeOurs) {
    if (await change.deliveries.hold(conversation.id, item)) return;
    const isOurs = Boolean(readReference(item.reference));
    const find = isOurs ? referencedPart : doubtfulPartLike;
    const { message, part } = await find(change, conversation, item);
    if (message) await heal(change, conversation, message, part, item.externalId);
    if (message || isOurs) return;
  }
  const fields = await incomingFields(change, conversation, item);
  await appendAnswer(change, conversation, { ...fields, state: 'sent' });
  await applyEarlyAmendments(change, conversation, item.externalId);
}
