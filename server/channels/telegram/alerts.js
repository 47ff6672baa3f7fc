import { callBot } from './bot.js';

export const botName = async (client) => (await callBot(client, (api) => api.getMe())).username;

/** Opens the bot in Telegram, where Start sends it `/start` and the parameter. */
export const startUrl = (name, parameter) => `https://t.me/${name}?start=${parameter}`;

export const sendAlert = (client, chatId, text) =>
  callBot(client, (api) =>
    api.sendMessage(Number(chatId), text, { link_preview_options: { is_disabled: true } }),
  );
