import * as z from 'zod';
import { randomToken, sameSecret } from '../../core/secrets.js';
import { accountSettings, secret } from '../fields.js';
import { AccountRejection, advising } from '../outcomes.js';
import { callBot } from './bot.js';

const POLL_SECONDS = 25;
const STARTING_MS = 60_000;
// Left out, the list would stay as whatever last used this bot set it.
const UPDATES = [
  ...['message', 'edited_message', 'message_reaction', 'my_chat_member', 'business_connection'],
  ...['business_message', 'edited_business_message', 'deleted_business_messages'],
];

export const settings = accountSettings({
  botToken: secret.regex(/^\d+:[\w-]+$/, 'must look like 123456:ABC-def, as BotFather gave it'),
  mode: z.enum(['polling', 'webhook'], 'must be polling or webhook').default('polling'),
  webhookSecret: secret
    .regex(/^[\w-]{1,256}$/, 'may hold only letters, digits, _ and -')
    .default(() => randomToken()),
});

export const questions = [
  { setting: 'botToken', message: 'Bot token from @BotFather' },
  {
    setting: 'mode',
    message: 'How should messages arrive?',
    choices: [
      { value: 'polling', name: 'Polling (needs no public address)' },
      { value: 'webhook', name: 'Webhook (needs PUBLIC_URL)' },
    ],
  },
];

export const externalIdOf = ({ botToken }) => botToken.split(':')[0];

export const setsWebhook = ({ mode }) => mode === 'webhook';

export const isPolled = ({ mode }) => mode === 'polling';

export const isSigned = ({ webhookSecret }, { headers }) =>
  sameSecret(headers['x-telegram-bot-api-secret-token'], webhookSecret);

/** Telegram answers no poll while a webhook is set. */
export const makeWayForPolls = (client) => callBot(client, (api) => api.deleteWebhook());

/** A webhook that another program has set since is left alone. */
export async function disconnect(client, { webhookPath }) {
  if (!setsWebhook(client.settings)) return;
  await callBot(client, async (api) => {
    if ((await api.getWebhookInfo()).url.endsWith(webhookPath)) await api.deleteWebhook();
  });
}

async function keepWebhook(client, { webhookUrl, insist }) {
  const existing = await callBot(client, (api) => api.getWebhookInfo());
  if (!insist && existing.url && existing.url !== webhookUrl)
    throw new AccountRejection('conflict', "the bot's webhook is set to another address");
  const lacksUpdates = UPDATES.some((kind) => !existing.allowed_updates?.includes(kind));
  if (insist || !existing.url || lacksUpdates) {
    const options = { secret_token: client.settings.webhookSecret, allowed_updates: UPDATES };
    await callBot(client, (api) => api.setWebhook(webhookUrl, options)).catch(
      advising(() => 'Telegram needs PUBLIC_URL to be HTTPS on port 443, 80, 88 or 8443'),
    );
  }
  const isStuck =
    existing.url === webhookUrl && existing.pending_update_count && existing.last_error_message;
  if (!isStuck) return [];
  const note = `${existing.pending_update_count} updates wait at Telegram: ${existing.last_error_message}`;
  // An older failure may only mean that the server was not running.
  if (insist || existing.last_error_date * 1000 < performance.timeOrigin + STARTING_MS)
    return [note];
  throw Object.assign(new AccountRejection('subscription', note), {
    advice: 'Telegram cannot deliver to PUBLIC_URL',
  });
}

export async function connect(client, { webhookUrl, insist }) {
  const { username } = await callBot(client, (api) => api.getMe()).catch(
    advising(() => 'botToken is wrong or revoked; @BotFather shows the current one'),
  );
  const notes = [`Customers write to https://t.me/${username}`];
  if (setsWebhook(client.settings)) {
    if (webhookUrl) notes.push(...(await keepWebhook(client, { webhookUrl, insist })));
  } else if (insist) {
    await makeWayForPolls(client);
  }
  return notes;
}

/**
 * Waits for updates. Passing the `next` of one answer to the following call makes Telegram forget
 * that answer for good. After an empty answer there is no `next`: ids start anew after a quiet week.
 */
export async function poll(client, { next, wait }) {
  const timeout = wait ? POLL_SECONDS : 0;
  const updates = await callBot(
    { ...client, timeoutMs: client.timeoutMs + timeout * 1000 },
    (api) => api.getUpdates({ offset: next, timeout, allowed_updates: UPDATES }),
  );
  client.ruleOut('conflict');
  client.ruleOut('unreachable');
  return { updates, next: updates.length > 0 ? updates.at(-1).update_id + 1 : undefined };
}
