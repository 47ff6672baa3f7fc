import { callBot } from './bot.js';

/** Where to send a link code. The address opens the bot, whose Start sends `/start` and the code. */
export async function invitation(client, code) {
  const { username } = await callBot(client, (api) => api.getMe());
  return { to: `@${username}`, url: `https://t.me/${username}?start=${code}` };
}

export const chatIdsOf = ({ address }) => [address.chatId];

export const sendAlert = (client, { chatId, text }) =>
  callBot(client, (api) =>
    api.sendMessage(Number(chatId), text, { link_preview_options: { is_disabled: true } }),
  );

export const isBlockedBy = (rejection) => rejection.code === 403;
