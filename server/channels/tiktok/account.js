import * as z from 'zod';
import { accountSettings, secret } from '../fields.js';
import { AccountRejection, advising } from '../outcomes.js';
import { call, callAsApp } from './api.js';

export { consentUrl, disconnect, redeem, renew } from './tokens.js';

const FROM_CONSENT = ['businessId', 'accessToken', 'refreshToken'];

export const settings = accountSettings({
  appId: z.string('must be given, in quotes').trim().min(1, 'is missing'),
  appSecret: secret,
  ...Object.fromEntries(FROM_CONSENT.map((name) => [name, secret.optional()])),
  signatureSeconds: z.int('must be a whole number').positive('must be above zero').optional(),
}).refine(
  (given) => new Set(FROM_CONSENT.map((name) => given[name] === undefined)).size === 1,
  'give businessId, accessToken and refreshToken together, or none of them to get a consent link',
);

export const questions = [
  { setting: 'appId', message: 'App id' },
  { setting: 'appSecret', message: 'App secret' },
];

/** Null until the owner has consented. */
export const externalIdOf = ({ businessId }) => businessId ?? null;

export const setsWebhook = () => true;

const accountAdvice = ({ problem }) =>
  problem === 'credentials'
    ? 'The tokens are wrong, expired or revoked; "channel consent" gets new ones'
    : 'The account must be a Business Account from a region with Business Messaging, and the app approved for it';

async function keepWebhook(client, { webhookUrl, insist }) {
  const { appId, appSecret } = client.settings;
  const app = { app_id: appId, secret: appSecret, event_type: 'DIRECT_MESSAGE' };
  if (!insist) {
    const { callback_url: existing } = await callAsApp(client, 'business/webhook/list', {
      query: app,
    });
    // An app has one address, which may be that of any of its accounts on this server.
    if (existing?.startsWith(new URL('.', webhookUrl).href)) return;
    if (existing)
      throw new AccountRejection('conflict', "the app's webhook is set to another address");
  }
  await callAsApp(client, 'business/webhook/update', {
    body: { ...app, callback_url: webhookUrl },
  });
}

export async function connect(client, { webhookUrl, insist }) {
  // Consent succeeds even in a region without messaging; only a messaging call tells.
  await call(client, 'business/message/conversation/list', {
    query: { business_id: client.settings.businessId, conversation_type: 'SINGLE', limit: 1 },
  }).catch(advising(accountAdvice));
  if (webhookUrl) {
    await keepWebhook(client, { webhookUrl, insist }).catch(
      advising(({ problem }) => (problem ? null : 'appId, appSecret or PUBLIC_URL is wrong')),
    );
  }
  return [];
}
