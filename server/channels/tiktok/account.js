import { accountSettings, secret } from '../fields.js';
import { call } from './api.js';

export const settings = accountSettings({
  appId: secret,
  appSecret: secret,
  businessId: secret,
  accessToken: secret,
  refreshToken: secret,
});

export const externalIdOf = ({ businessId }) => businessId;

export async function connect(line, webhookUrl) {
  const { appId, appSecret, businessId } = line.settings;
  // Consent succeeds even in a region without messaging; only a messaging call tells.
  await call(line, 'business/message/conversation/list', {
    query: { business_id: businessId, conversation_type: 'SINGLE', limit: 1 },
  });
  await call(line, 'business/webhook/update', {
    headers: {},
    body: {
      app_id: appId,
      secret: appSecret,
      event_type: 'DIRECT_MESSAGE',
      callback_url: webhookUrl,
    },
  });
}
