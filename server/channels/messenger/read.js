import { listOf, unsupported } from '../fields.js';

const readEntry = (entry) =>
  listOf(entry.messaging)
    .filter(({ message }) => message?.mid && !message.is_echo)
    .map(({ sender, timestamp, message }) => ({
      account: String(entry.id),
      customer: { ids: [String(sender.id)], address: { psid: String(sender.id) } },
      externalId: message.mid,
      at: timestamp,
      ...(message.text ? { text: message.text } : unsupported),
    }));

export const read = (payload) => listOf(payload.entry).flatMap(readEntry);
