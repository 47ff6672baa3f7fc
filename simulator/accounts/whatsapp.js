// A number's own side of WhatsApp: its registration, its business account and their webhooks.
import { APP_ID, pageOf, subscribe, unsubscribe } from '../platforms/graph.js';

/** Only the fields that are ticked in the App Dashboard are delivered. */
export function isAskedFor({ dashboardFields }, payload) {
  const field = payload?.entry?.[0]?.changes?.[0]?.field;
  return !['standby', 'smb_message_echoes'].includes(field) || dashboardFields?.includes(field);
}

const describeNumber = ({ account }) => ({
  id: account.id,
  verified_name: account.name,
  display_phone_number: '+84 28 3555 0100',
  status: account.isUnregistered ? 'PENDING' : 'CONNECTED',
  platform_type: account.isUnregistered ? 'NOT_APPLICABLE' : 'CLOUD_API',
  webhook_configuration: {
    whatsapp_business_account: account.callbackOverride,
    application: account.callbackUrl,
  },
});

const listApps = ({ account }) => ({
  data: [
    { whatsapp_business_api_data: { id: '670843887433847', name: 'Another app' } },
    account.subscribedFields && {
      whatsapp_business_api_data: { id: APP_ID, name: 'Simulated app' },
      override_callback_uri: account.callbackOverride,
    },
  ].filter(Boolean),
});

/** Subscribing without an override is how one is deleted. */
function subscribeAnew(call) {
  call.account.callbackOverride = call.body.override_callback_uri;
  return subscribe(call);
}

const listing =
  (numbers) =>
  ({ query }) =>
    pageOf([{ id: '106540352242922' }, ...numbers], query, 1);

/** The token may also see `formerAccountId`, a business account that does not hold the number. */
export const accountEndpoints = ({ id, formerAccountId, settings: { businessAccountId } }) => ({
  [`GET ${id}`]: describeNumber,
  [`GET ${formerAccountId}/phone_numbers`]: listing([]),
  [`GET ${businessAccountId}/phone_numbers`]: listing([{ id }]),
  [`GET ${businessAccountId}/subscribed_apps`]: listApps,
  [`POST ${businessAccountId}/subscribed_apps`]: subscribeAnew,
  [`DELETE ${businessAccountId}/subscribed_apps`]: unsubscribe,
});

export function moveNumber(account, businessAccountId) {
  account.formerAccountId = account.settings.businessAccountId;
  account.settings.businessAccountId = businessAccountId;
}
