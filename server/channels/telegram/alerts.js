import { callBot } from './bot.js';

export const botName = async (line) => (await callBot(line, (api) => api.getMe())).username;

/** Opens the bot in Telegram, where Start sends it `/start` and the parameter. */
export const startUrl = (name, parameter) => `https://t.me/${name}?start=${parameter}`;

export const sendAlert = (line, chatId, text) =>
  callBot(line, (api) =>
    api.sendMessage(Number(chatId), text, { link_preview_options: { is_disabled: true } }),
  );
