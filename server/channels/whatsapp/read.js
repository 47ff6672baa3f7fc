import { listOf, unsupported } from '../fields.js';

function senderOf(message, contacts) {
  const isSender = (card) =>
    (card.user_id && card.user_id === message.from_user_id) ||
    (card.wa_id && card.wa_id === message.from);
  const contact =
    contacts.find(isSender) ?? (message.from || message.from_user_id ? {} : contacts[0]);
  const userId = message.from_user_id ?? contact.user_id;
  const waId = message.from ?? contact.wa_id;
  return {
    ids: [userId, waId].filter(Boolean),
    address: { userId, waId },
    name: contact.profile?.name,
    phone: waId && `+${waId}`,
  };
}

const readChange = ({ value }) =>
  listOf(value.messages)
    .filter((message) => !message.group_id)
    .map((message) => ({
      account: value.metadata.phone_number_id,
      customer: senderOf(message, listOf(value.contacts)),
      externalId: message.id,
      at: Number(message.timestamp) * 1000,
      ...(message.type === 'text' ? { text: message.text.body } : unsupported),
    }));

export const read = (payload) =>
  listOf(payload.entry)
    .flatMap((entry) => listOf(entry.changes))
    .filter((change) => change.field === 'messages')
    .flatMap(readChange);
