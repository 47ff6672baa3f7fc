import { unescape } from 'node:querystring';
import { listOf } from '../fields.js';
import { bodyOr, placeholder } from '../items.js';

const FILES = new Map(
  Object.entries({
    image: 'photo',
    sticker: 'sticker',
    video: 'video',
    audio: 'audio',
    file: 'file',
  }),
);
const LINKS = ['fallback', 'reel', 'ig_reel', 'post', 'ig_post'];

/** A sticker has come as `image`, as `sticker`, and for a while as both at once. */
function filesIn(attachments) {
  const files = new Map();
  for (const { type, payload } of attachments) {
    const { url: source, sticker_id: stickerId } = payload;
    const isPlainFile = type === 'file' && URL.canParse(source);
    files.set(stickerId ?? source, {
      type: stickerId ? 'sticker' : FILES.get(type),
      source,
      name: isPlainFile ? nameIn(source) : undefined,
    });
  }
  return [...files.values()];
}

const nameIn = (url) => unescape(new URL(url).pathname.split('/').pop());

function contentOf(attachment, text) {
  const { title, url, coordinates } = { ...attachment, ...attachment.payload };
  if (attachment.type === 'location' && coordinates)
    return {
      type: 'location',
      latitude: coordinates.lat,
      longitude: coordinates.long,
      name: title,
    };
  if (LINKS.includes(attachment.type) && (url || title)) return { type: 'link', url, title };
  const products = listOf(attachment.payload?.product?.elements).map((product) => product.title);
  if (products.length > 0) return { type: 'link', title: products.join(', ') };
  // A link's preview can come empty, beside the text that holds the link.
  return attachment.type === 'fallback' && text ? undefined : placeholder(attachment.type).content;
}

function quickReply(text, { payload }) {
  // Messenger does not vouch for this number, so it is shown and links nothing.
  const isPhone = /^\+\d{8,15}$/.test(payload);
  const cards = [{ phones: [payload] }];
  return { text, content: isPhone ? { type: 'contacts', cards } : { type: 'tap' } };
}

/** A template that the Page sent from another tool, in words: its text or cards, then its buttons. */
function wordsOfTemplate({ text, title, subtitle, elements, buttons }) {
  const button = ({ title: label, url }) => (url ? `[${label}] ${url}` : `[${label}]`);
  return [text, title, subtitle, ...listOf(elements).map(wordsOfTemplate)]
    .concat(listOf(buttons).map(button))
    .filter(Boolean)
    .join('\n');
}

/** One attachment can be shown as a card. Links beside it follow the words, unless they are in them. */
function furtherLinks(attachments, text) {
  return attachments.flatMap((attachment) => {
    const { url, title } = { ...attachment, ...attachment.payload };
    if (!LINKS.includes(attachment.type) || (url && text?.includes(url))) return [];
    return [title, url].filter(Boolean).join(' ');
  });
}

const isFile = ({ type, payload }) => FILES.has(type) && payload?.url;
const isTemplate = ({ type, payload }) => type === 'template' && payload?.template_type;

function readMessage({ text, attachments: given, quick_reply: tapped }) {
  if (tapped) return quickReply(text, tapped);
  const attachments = listOf(given).filter(Boolean);
  const [card, ...further] = attachments.filter((one) => !isFile(one) && !isTemplate(one));
  const templates = attachments.filter(isTemplate).map(({ payload }) => wordsOfTemplate(payload));
  return {
    text: [text, ...templates, ...furtherLinks(further, text)].filter(Boolean).join('\n'),
    files: filesIn(attachments.filter(isFile)),
    content: card && contentOf(card, text),
  };
}

export function readBody(message) {
  const body = bodyOr(message.attachments?.[0]?.type, () => readMessage(message));
  // The words of a message are kept even when what came with them cannot be read.
  const isLost = !body.text && typeof message.text === 'string';
  return isLost ? { ...body, text: message.text.toWellFormed() } : body;
}

export const readTap = ({ title, payload }) =>
  bodyOr('postback', () => ({ text: title ?? payload, content: { type: 'tap' } }));

export const readCart = ({ note, products }) =>
  bodyOr('order', () => ({
    text: note,
    content: {
      type: 'cart',
      items: products.map((product) => ({
        name: product.name ?? product.retailer_id,
        qty: product.quantity,
        unitPrice: product.unit_price,
        currency: product.currency,
      })),
    },
  }));
