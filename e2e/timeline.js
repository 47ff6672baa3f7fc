import { appendMessage } from '../server/services/conversations/timeline.js';

export async function readAll(shop, { id }) {
  const { lastSeq: seq } = (await shop.mai.get(`/conversations/${id}`)).body;
  await shop.mai.post(`/conversations/${id}/read`, { seq });
}

/** Makes a chat `count` messages long, all read: "Line 2" and so on, twenty a day up to today. */
export async function lengthen(shop, chat, count) {
  await shop.server.context.store.transaction(shop.organization.id, async (tx) => {
    let conversation = await tx.conversations.get(chat.id);
    for (let seq = conversation.lastSeq + 1; seq <= count; seq += 1) {
      const createdAt = tx.now - (count - seq) * 72 * 60_000;
      const fields = { direction: 'in', state: 'received', text: `Line ${seq}`, createdAt };
      ({ conversation } = await appendMessage(tx, conversation, fields));
    }
  });
  await readAll(shop, chat);
}
