import { PREVIEW_LENGTH } from '../../../rules/messages.js';
import { firstCodePoints } from '../../../rules/text.js';
import { fromJson } from '../../repositories/rows.js';
import { addNotices, forYouChanged } from './forYou.js';

function typeOf({ text, attachments, content, referral, deletedAt }) {
  if (deletedAt) return 'deleted';
  const type = fromJson(attachments)?.[0]?.type ?? fromJson(content)?.type;
  return type ?? (referral && !text ? 'referral' : null);
}

/** A stored message in brief, for its conversation's row and for whatever quotes it. */
const previewText = (message) => ({
  text: firstCodePoints(message.text, PREVIEW_LENGTH),
  type: typeOf(message),
});

export const NO_PREVIEW = {
  lastMessagePreview: null,
  lastMessageType: null,
  lastSenderType: null,
  lastSentBy: null,
};

export function previewOf(message) {
  const { text, type } = previewText(message);
  const { senderType: lastSenderType, sentBy: lastSentBy } = message;
  return { lastMessagePreview: text, lastMessageType: type, lastSenderType, lastSentBy };
}

/** The stored fields by which a message quotes `quoted`. */
export const quoteOf = (quoted) => ({
  quoteId: quoted.id,
  quote: JSON.stringify({ id: quoted.id, direction: quoted.direction, ...previewText(quoted) }),
});

/** Saves changes to a conversation and tells the team. */
export async function saveConversation({ conversations, events }, conversation, changes) {
  const changed = await conversations.update(conversation, changes);
  events.add('conversation.updated', conversations.view(changed));
  return changed;
}

/** Saves changes to a message and tells the team. */
export async function saveMessage({ messages, events }, message, changes) {
  const changed = await messages.update(message, changes);
  events.add('message.state', messages.view(changed));
  const isAboutFailure = message.state === 'failed' || changed.state === 'failed';
  if (isAboutFailure && message.sentBy) forYouChanged({ events }, message.sentBy);
  return changed;
}

/** The first half of `appendMessage`, for effects that depend on the stored message. */
export const storeNewest = ({ messages }, conversation, fields) =>
  messages.add({ conversationId: conversation.id, seq: conversation.lastSeq + 1, ...fields });

/** The row is announced first, so a device always knows the conversation of a message it is sent. */
export async function announceNewest(tx, conversation, message, effects) {
  const shownInRow = message.kind === 'message' && {
    lastMessageAt: tx.now,
    ...previewOf(message),
  };

  const changed = await saveConversation(tx, conversation, {
    lastSeq: message.seq,
    ...shownInRow,
    ...effects,
  });
  tx.events.add('message.new', tx.messages.view(message));
  if (!shownInRow) await addNotices(tx, message);
  return { message, conversation: changed };
}

/** Puts a message at the end of a conversation, with the `effects` it has on that conversation. */
export const appendMessage = async (tx, conversation, fields, effects) =>
  announceNewest(tx, conversation, await storeNewest(tx, conversation, fields), effects);
