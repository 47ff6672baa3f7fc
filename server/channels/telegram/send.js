import { callBot } from './bot.js';

export async function send(line, { address, text }) {
  const sent = await callBot(line, (api) => api.sendMessage(Number(address.chatId), text));
  return { externalId: String(sent.message_id) };
}
