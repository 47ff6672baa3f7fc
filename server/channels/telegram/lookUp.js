import { callBot } from './bot.js';

/** The address holds the bot's token, so it is used at once and never kept. */
export async function locate(client, { source }) {
  const { apiBase = 'https://api.telegram.org', botToken } = client.settings;
  const { file_path: path } = await callBot(client, (api) => api.getFile(source));
  return { url: `${apiBase}/file/bot${botToken}/${path}`, domains: ['telegram.org'] };
}
