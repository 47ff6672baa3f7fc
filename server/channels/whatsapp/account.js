import { accountSettings, numericId, secret } from '../fields.js';
import { adviceFor, appSecretQuestion, appSettings, proofOf } from '../meta/account.js';
import { callGraph } from '../meta/graph.js';
import { advising } from '../outcomes.js';

export const settings = accountSettings({
  phoneNumberId: numericId,
  businessAccountId: numericId,
  accessToken: secret,
  ...appSettings,
});

export const questions = [
  { setting: 'phoneNumberId', message: 'Phone number id (not the phone number)' },
  { setting: 'businessAccountId', message: 'WhatsApp Business Account id' },
  { setting: 'accessToken', message: 'System user access token' },
  appSecretQuestion,
];

export const dashboardFields = ['messages', 'smb_message_echoes'];

export const externalIdOf = ({ phoneNumberId }) => phoneNumberId;

export const call = (client, path, options) =>
  callGraph(client, client.settings.accessToken, path, options);

const numberAdvice = adviceFor(
  'accessToken',
  'phoneNumberId must be the id from WhatsApp > API Setup, not the phone number, and accessToken must have access to it',
);
const accountAdvice = adviceFor(
  'accessToken',
  "businessAccountId must be the WhatsApp Business Account's id, and accessToken needs whatsapp_business_management",
);

export async function connect(client) {
  const { phoneNumberId, businessAccountId, accessToken, appSecret } = client.settings;
  const query = proofOf(accessToken, appSecret);
  const number = await call(client, phoneNumberId, { query }).catch(advising(numberAdvice));
  // The list of subscribed apps does not say which is ours, and subscribing twice is harmless.
  await call(client, `${businessAccountId}/subscribed_apps`, { method: 'POST' }).catch(
    advising(accountAdvice),
  );
  return number.display_phone_number ? [`Customers write to ${number.display_phone_number}`] : [];
}
