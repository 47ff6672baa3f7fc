import { listOf } from '../fields.js';
import { bodyOr, placeholder } from '../items.js';

const media = (type) => (file) => ({
  text: file.caption,
  files: [
    {
      type: file.voice ? 'voice' : type,
      source: file.id,
      fingerprint: file.sha256,
      name: file.filename,
      mimeType: file.mime_type,
    },
  ],
});

const tap = (text) => ({ text, content: { type: 'tap' } });

function contacts(cards, message) {
  // Only the answer to our own request is the sender's number; any other card is somebody else's.
  const own = cards.find((card) => (card.origin ?? message.origin) === 'contact_request');
  const waId = listOf(own?.phones).find((phone) => phone.wa_id)?.wa_id;
  return {
    ownPhone: waId && `+${waId}`,
    content: {
      type: 'contacts',
      cards: cards.map(({ name, phones }) => ({
        name: name?.formatted_name,
        phones: listOf(phones).flatMap(({ phone, wa_id: id }) => phone ?? (id ? `+${id}` : [])),
      })),
    },
  };
}

function formAnswers({ response_json: json }) {
  const { flow_token: _token, ...answers } = JSON.parse(json);
  const shown = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  return Object.entries(answers)
    .map(([question, answer]) => `${question}: ${shown(answer)}`)
    .join('\n');
}

function interactive({ type, [type]: answer }) {
  if (type === 'nfm_reply') return { text: formAnswers(answer) || answer.body };
  if (type !== 'button_reply' && type !== 'list_reply') return placeholder(type);
  return tap([answer.title, answer.description].filter(Boolean).join('\n'));
}

const order = ({ text, product_items: products }) => ({
  text,
  content: {
    type: 'cart',
    // WhatsApp gives no product name, only the shop's own code for it.
    items: products.map((product) => ({
      name: product.product_retailer_id,
      qty: product.quantity,
      unitPrice: product.item_price,
      currency: product.currency,
    })),
  },
});

const readers = new Map(
  Object.entries({
    text: ({ body }) => ({ text: body }),
    image: media('photo'),
    video: media('video'),
    audio: media('audio'),
    sticker: media('sticker'),
    document: media('file'),
    location: (place) => ({ content: { ...place, type: 'location' } }),
    button: ({ text }) => tap(text),
    contacts,
    interactive,
    order,
  }),
);

export function readBody(message) {
  const { type } = message;
  const what = type === 'unsupported' || type === 'unknown' ? message.unsupported?.type : type;
  return bodyOr(what, () => readers.get(type)?.(message[type], message));
}
