import { listOf } from '../fields.js';
import { reader } from '../items.js';
import { fullName, isServiceMessage, readBody } from './readBody.js';

const customerIn = ({ chat, from }) => ({
  ids: [chat.id],
  address: { chatId: chat.id },
  name: fullName(from && !from.is_bot ? from : chat) || chat.username,
});

const readMessage = (kind, message) => ({
  kind,
  at: (message.edit_date ?? message.date) * 1000,
  quotes: message.reply_to_message?.message_id,
  ...readBody(message),
});

const readReaction = (reaction) => ({
  kind: 'reaction',
  at: reaction.date * 1000,
  emojis: listOf(reaction.new_reaction).flatMap(({ emoji }) => emoji ?? []),
});

// Groups, channels and Business updates come under other keys or chat types, and are skipped.
export const read = reader(({ message, edited_message: edit, message_reaction: reaction }) => {
  const about = message ?? edit ?? reaction;
  if (about?.chat.type !== 'private' || isServiceMessage(about)) return null;
  return {
    customer: customerIn(about),
    externalId: about.message_id,
    ...(about === reaction
      ? readReaction(about)
      : readMessage(message ? 'message' : 'edit', about)),
  };
});
