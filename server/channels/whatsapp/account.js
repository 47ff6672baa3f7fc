import { accountSettings, listOf, numericId, secret } from '../fields.js';
import { adviceFor, appSecretQuestion, appSettings, proofOf } from '../meta/account.js';
import { callGraph, wholeList } from '../meta/graph.js';
import { AccountRejection, advising } from '../outcomes.js';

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

export const dashboardFields = ['messages', 'smb_message_echoes', 'standby'];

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

const NUMBER_FIELDS = 'display_phone_number,platform_type,status,webhook_configuration';
const NOT_REGISTERED = ['PENDING', 'UNVERIFIED', 'DISCONNECTED', 'MIGRATED', 'DELETED'];

const setUpFault = (problem, message, advice) =>
  Object.assign(new AccountRejection(problem, message), { advice });

/** Templates and the subscription belong to the business account, which a number can leave. */
export async function requireOwnNumber(client) {
  const { phoneNumberId, businessAccountId } = client.settings;
  const numbers = await wholeList((query) =>
    call(client, `${businessAccountId}/phone_numbers`, { query: { ...query, fields: 'id' } }),
  );
  if (numbers.some(({ id }) => id === phoneNumberId)) return client.ruleOut('moved');
  throw setUpFault(
    'moved',
    `account ${businessAccountId} does not list the number`,
    'businessAccountId must be the account that holds this number now; WhatsApp Manager shows it',
  );
}

function requireRegistered({ platform_type: platform = 'CLOUD_API', status }) {
  if (platform === 'CLOUD_API' && !NOT_REGISTERED.includes(status)) return;
  throw setUpFault(
    'subscription',
    `the number is ${status} on ${platform}`,
    'The number is not registered for the Cloud API; register it with its six-digit PIN',
  );
}

/** Only when it is missing, since subscribing again erases the account's callback override. */
async function keepSubscription(client) {
  const path = `${client.settings.businessAccountId}/subscribed_apps`;
  const [app, { data }] = await Promise.all([call(client, 'app'), call(client, path)]);
  const isOurs = (subscribed) => subscribed.whatsapp_business_api_data?.id === app.id;
  if (!listOf(data).some(isOurs)) await call(client, path, { method: 'POST' });
}

/** An override may be another program's, and serve other numbers, so it is reported and left. */
function notesOnOverride({ webhook_configuration: addresses }, { webhookUrl, insist }) {
  const override = addresses?.phone_number ?? addresses?.whatsapp_business_account;
  if (!override || !webhookUrl || override.startsWith(new URL('.', webhookUrl).href)) return [];
  const advice = `Point the callback override at ${webhookUrl}, or remove it`;
  const fault = `its messages go to ${new URL(override).origin}`;
  if (insist) return [`${advice}: ${fault}`];
  throw setUpFault('conflict', fault, advice);
}

export async function connect(client, options) {
  const { phoneNumberId, accessToken, appSecret } = client.settings;
  const query = { ...proofOf(accessToken, appSecret), fields: NUMBER_FIELDS };
  const number = await call(client, phoneNumberId, { query }).catch(advising(numberAdvice));
  await requireOwnNumber(client).catch(advising(accountAdvice));
  requireRegistered(number);
  await keepSubscription(client).catch(advising(accountAdvice));
  const { display_phone_number: shown } = number;
  return [...(shown ? [`Customers write to ${shown}`] : []), ...notesOnOverride(number, options)];
}

/** The subscription is the Business Account's, so it stays while another of its numbers is connected. */
export async function disconnect(client, { others }) {
  const { businessAccountId, appSecret } = client.settings;
  const sharesIt = (other) =>
    other.businessAccountId === businessAccountId && other.appSecret === appSecret;
  if (!others.some(sharesIt))
    await call(client, `${businessAccountId}/subscribed_apps`, { method: 'DELETE' });
}
