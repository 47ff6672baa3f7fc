import * as z from 'zod';
import { accountSettings, numericId, secret } from '../fields.js';
import { adviceFor, appSecretQuestion, appSettings, proofOf } from '../meta/account.js';
import { callGraph } from '../meta/graph.js';
import { advising } from '../outcomes.js';

export const settings = accountSettings({
  pageId: numericId,
  pageToken: secret,
  ...appSettings,
  humanAgent: z.boolean().default(false),
});

export const questions = [
  { setting: 'pageId', message: 'Page id' },
  { setting: 'pageToken', message: 'Page access token' },
  appSecretQuestion,
  { setting: 'humanAgent', message: 'Has Meta approved the Human Agent feature?', isYesNo: true },
];

export const dashboardFields = [
  'messages',
  'message_echoes',
  'message_deliveries',
  'message_reads',
  'message_reactions',
  'message_edits',
  'messaging_postbacks',
  'messaging_referrals',
  'messaging_policy_enforcement',
  'send_cart',
  'standby',
];

export const externalIdOf = ({ pageId }) => pageId;

export const call = (client, path, options) =>
  callGraph(client, client.settings.pageToken, path, options);

const subscriptions = (client, options) =>
  call(client, `${client.settings.pageId}/subscribed_apps`, options);

const advice = adviceFor(
  'pageToken',
  "pageId must be the Page's id, and pageToken that Page's own token with pages_messaging and pages_manage_metadata",
);

/** The list of subscribed apps does not say which is ours, and subscribing twice is harmless. */
export async function connect(client) {
  const { pageToken, appSecret } = client.settings;
  const query = { ...proofOf(pageToken, appSecret), subscribed_fields: dashboardFields.join(',') };
  await subscriptions(client, { method: 'POST', query }).catch(advising(advice));
  return [];
}

export const disconnect = (client) => subscriptions(client, { method: 'DELETE' });
