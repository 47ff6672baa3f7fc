import { listOf } from '../fields.js';
import { reader } from '../items.js';
import { fullName, isServiceMessage, readBody, readOutsideQuote } from './readBody.js';

const customerIn = (chat, person = chat) => ({
  ids: [chat.id],
  address: { chatId: chat.id },
  name: fullName(person.is_bot ? chat : person) || chat.username,
});

const isFromPerson = (about) => about.chat.type === 'private' && !isServiceMessage(about);

const readMessage = (kind, message, revision) => ({
  kind,
  externalId: message.message_id,
  at: (message.edit_date ?? message.date) * 1000,
  quotes: message.reply_to_message?.message_id,
  quotesElsewhere: readOutsideQuote(message),
  ...(kind === 'edit' && { revision }),
  ...readBody(message),
});

const inBotChat = (kind) => (message, updateId) =>
  isFromPerson(message)
    ? { customer: customerIn(message.chat, message.from), ...readMessage(kind, message, updateId) }
    : null;

const readReaction = (reaction) =>
  isFromPerson(reaction)
    ? {
        kind: 'reaction',
        customer: customerIn(reaction.chat),
        externalId: reaction.message_id,
        at: reaction.date * 1000,
        emojis: listOf(reaction.new_reaction).flatMap(({ emoji }) => emoji ?? []),
      }
    : null;

/** The customer is the chat, whoever wrote. Whose account it is in follows from `connectionId`. */
const ofBusinessChat = (about, items) =>
  isFromPerson(about) && typeof about.business_connection_id === 'string'
    ? items.map((item) => ({
        ...item,
        customer: customerIn(about.chat),
        connectionId: about.business_connection_id,
      }))
    : null;

const inBusinessChat = (kind) => (message, updateId) => {
  const item = readMessage(kind, message, updateId);
  const isEcho = message.from.id !== message.chat.id;
  if (kind === 'edit' || !isEcho) return ofBusinessChat(message, [{ ...item, isEcho }]);
  const isByBot = Boolean(message.sender_business_bot);
  const isAutomatic = isByBot || Boolean(message.is_from_offline);
  return ofBusinessChat(message, [{ ...item, kind: 'echo', mayBeOurs: isByBot, isAutomatic }]);
};

const readDeletions = (deleted) =>
  ofBusinessChat(
    deleted,
    deleted.message_ids.map((externalId) => ({ kind: 'deletion', externalId })),
  );

const readConnection = ({ id, user, date, rights, is_enabled: isEnabled, ...older }) => ({
  kind: 'connection',
  connectionId: id,
  ownerId: user.id,
  name: fullName(user),
  username: user.username,
  at: date * 1000,
  mayReply: Boolean(isEnabled && (rights ?? older).can_reply),
});

const readers = Object.entries({
  message: inBotChat('message'),
  edited_message: inBotChat('edit'),
  message_reaction: readReaction,
  business_connection: readConnection,
  business_message: inBusinessChat('message'),
  edited_business_message: inBusinessChat('edit'),
  deleted_business_messages: readDeletions,
});

// Groups and channels come under other keys or chat types, and are skipped.
export const read = reader((update) => {
  const [key, readIt] = readers.find(([name]) => update[name]) ?? [];
  return key && readIt(update[key], update.update_id);
});
