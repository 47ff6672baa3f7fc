import { call } from './account.js';
import { send } from './send.js';
import { templateMessage } from './templates.js';

/** Where to send a link code. The address opens a chat with the shop, with the code typed in. */
export async function invitation(client, code) {
  const { display_phone_number: number } = await call(client, client.settings.phoneNumberId, {});
  return { to: number, url: `https://wa.me/${number.replace(/\D/g, '')}?text=${code}` };
}

export const chatIdsOf = ({ ids }) => ids;

/** An alert needs no file, and has one sentence to fill a blank with. */
export const canCarryAlerts = ({ header, fields, parts }) =>
  !header && fields.length <= 1 && parts.every(({ component }) => component.type === 'body');

export function sendAlert(client, { address, text, template, reference }) {
  if (!template) return send(client, { address, text, reference });
  // A field takes no line break.
  const values = Object.fromEntries(
    template.fields.map((name) => [name, text.replace(/\s+/g, ' ')]),
  );
  return send(client, { address, reference, template: templateMessage(template, values) });
}

/** WhatsApp does not say that somebody has blocked the shop. */
export const isBlockedBy = () => false;
