import * as z from 'zod';
import { randomToken, sameSecret } from '../../core/secrets.js';
import { accountSettings, secret } from '../fields.js';
import { callBot } from './bot.js';

export const settings = accountSettings({
  botToken: secret.regex(/^\d+:[\w-]+$/, 'must look like 123456:ABC-def, as BotFather gave it'),
  mode: z.enum(['polling', 'webhook']).default('polling'),
  webhookSecret: secret
    .regex(/^[\w-]{1,256}$/, 'may hold only letters, digits, _ and -')
    .default(() => randomToken()),
});

export const externalIdOf = ({ botToken }) => botToken.split(':')[0];

export const isSigned = ({ webhookSecret }, { headers }) =>
  sameSecret(headers['x-telegram-bot-api-secret-token'], webhookSecret);

export const connect = (line, webhookUrl) =>
  callBot(line, async (api) => {
    await api.getMe();
    if (line.settings.mode === 'polling') await api.deleteWebhook();
    else
      await api.setWebhook(webhookUrl, {
        secret_token: line.settings.webhookSecret,
        allowed_updates: ['message'],
      });
  });
