// Telegram Business: a person's own account, whose chats the bot answers in their name.
import { callBot } from './bot.js';
import { read } from './read.js';

const WINDOW_MS = 24 * 3_600_000;

export const replyWindowMs = (_settings, { ownerId }) => (ownerId ? WINDOW_MS : null);

/** A person's chat with an owner is not their chat with the bot, though both have the same id. */
export function inAccountOf(ownerId, { address: { chatId }, ...customer }) {
  const id = `${ownerId}:${chatId}`;
  return { ...customer, ids: [id], address: { id, chatId, ownerId } };
}

/** The `connection` item for an id that no update has told us of. */
export async function describeConnection(client, connectionId) {
  const connection = await callBot(client, (api) => api.getBusinessConnection(connectionId));
  return read({ business_connection: connection })[0];
}
