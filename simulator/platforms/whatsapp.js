import { digits, token } from '../ids.js';
import { GraphError, graphProducts, subscribe } from './graph.js';

export { enterCallback, serve, sign } from './graph.js';

export function newAccount() {
  const id = digits(15);
  const secrets = { accessToken: `EAA${token()}`, appSecret: token(), verifyToken: token() };
  return { id, settings: { phoneNumberId: id, businessAccountId: digits(15), ...secrets } };
}

export const newCustomer = ({ phone }) => ({
  id: `VN.${digits(16)}`,
  waId: phone?.replace(/\D/g, '') || undefined,
});

export const newMessageId = () => `wamid.${token()}`;

const envelope = ({ settings }, value) => ({
  object: 'whatsapp_business_account',
  entry: [
    {
      id: settings.businessAccountId,
      changes: [
        {
          field: 'messages',
          value: {
            messaging_product: 'whatsapp',
            metadata: {
              display_phone_number: '842835550100',
              phone_number_id: settings.phoneNumberId,
            },
            ...value,
          },
        },
      ],
    },
  ],
});

export const messageEvent = (account, chat, { id, at, text }) =>
  envelope(account, {
    contacts: [{ profile: { name: chat.name }, wa_id: chat.waId, user_id: chat.id }],
    messages: [
      {
        from: chat.waId,
        from_user_id: chat.id,
        id,
        timestamp: String(Math.floor(at / 1000)),
        type: 'text',
        text: { body: text },
      },
    ],
  });

const refusal = (code, title, details) =>
  new GraphError(code, `(#${code}) ${title}`, {
    error_data: { messaging_product: 'whatsapp', details },
  });

function send({ world, account, body }) {
  const text = body.text?.body;
  if (body.messaging_product !== 'whatsapp')
    throw refusal(100, 'Invalid parameter', 'messaging_product is required');
  if (!text || text.length > 4096)
    throw refusal(100, 'Invalid parameter', 'text.body must be 1 to 4096 characters');

  const chat = world.findChat(account, ({ id, waId }) =>
    body.to ? body.to === `+${waId}` : body.recipient === id,
  );
  if (!chat || chat.hasBlocked)
    throw refusal(131026, 'Message undeliverable', 'Message undeliverable.');

  const { id } = world.record(chat, 'business', { text });
  const contact = body.to
    ? { input: body.to, wa_id: chat.waId }
    : { input: body.recipient, user_id: chat.id };
  return { messaging_product: 'whatsapp', contacts: [contact], messages: [{ id }] };
}

graphProducts.whatsapp = ({ name, settings: { phoneNumberId, businessAccountId } }) => ({
  [`GET ${phoneNumberId}`]: () => ({
    id: phoneNumberId,
    verified_name: name,
    display_phone_number: '+84 28 3555 0100',
  }),
  [`POST ${phoneNumberId}/messages`]: send,
  [`POST ${businessAccountId}/subscribed_apps`]: subscribe,
});
