import { bodyOr } from '../items.js';
import { allBlocks, withLinks, wordsOfBlocks } from './formatting.js';

// An animation also sets `document`, so the order matters.
const FILES = Object.entries({
  animation: 'video',
  video: 'video',
  video_note: 'video',
  voice: 'voice',
  voice_note: 'voice',
  audio: 'audio',
  document: 'file',
});

// What any message may carry besides its content.
const ENVELOPE =
  /^(message_id|message_thread_id|from|chat|date|edit_date|via_bot|quote|media_group_id|effect_id|author_signature|paid_star_count|(sender|forward|reply|external|is|has|show|caption|link_preview|business|direct_messages)(_\w+)?)$/;

// Notices about the chat itself, which nobody wrote to the shop.
const SERVICE =
  /^(pinned_message|message_auto_delete_timer_changed|chat_background_set|connected_website|write_access_allowed|proximity_alert_triggered|boost_added|paid_message_price_changed|(forum_topic|general_forum_topic|video_chat|new_chat|left_chat|delete_chat|migrate|checklist_tasks|poll_option)_\w+)$/;

export const isServiceMessage = (message) => Object.keys(message).some((key) => SERVICE.test(key));

export const fullName = (person) => [person.first_name, person.last_name].filter(Boolean).join(' ');

const fileOf = (type, file) => ({
  type,
  source: file.file_id,
  fingerprint: file.file_unique_id,
  name: file.file_name,
  mimeType: file.mime_type,
  size: file.file_size,
});

function readPhoto(sizes) {
  const area = ({ width, height }) => width * height;
  const largest = sizes.reduce((best, size) => (area(best) > area(size) ? best : size));
  return { ...fileOf('photo', largest), width: largest.width, height: largest.height };
}

function readSticker(sticker) {
  const still = sticker.is_animated || sticker.is_video ? sticker.thumbnail : sticker;
  return still ? { files: [fileOf('sticker', still)] } : { text: sticker.emoji };
}

function readContact(contact, from) {
  const isOwn = contact.user_id !== undefined && contact.user_id === from?.id;
  // An own number is international, with or without its plus.
  const phone = isOwn ? `+${contact.phone_number.replace(/\D/g, '')}` : contact.phone_number;
  return {
    ownPhone: isOwn ? phone : undefined,
    content: { type: 'contacts', cards: [{ name: fullName(contact), phones: [phone] }] },
  };
}

/** The file of a message, or of a block in a rich one. */
function filesIn(holder) {
  if (holder.photo) return [readPhoto(holder.photo)];
  const [key, type] = FILES.find(([name]) => holder[name]) ?? [];
  return key ? [fileOf(type, holder[key])] : [];
}

const readRich = ({ blocks }) => ({
  text: wordsOfBlocks(blocks),
  files: allBlocks(blocks).flatMap(filesIn),
});

function readContent(message) {
  const { text, sticker, contact, venue, location = venue?.location } = message;
  if (text) return { text: withLinks(text, message.entities) };
  if (message.rich_message) return readRich(message.rich_message);
  if (sticker) return readSticker(sticker);
  if (contact) return readContact(contact, message.from);
  if (location)
    return {
      content: { ...location, type: 'location', name: venue?.title, address: venue?.address },
    };
  return { files: filesIn(message) };
}

export function readBody(message) {
  const what = Object.keys(message).find((key) => !ENVELOPE.test(key));
  const body = bodyOr(what, () => readContent(message));
  const caption = withLinks(message.caption, message.caption_entities);
  const words = body.text || (caption ?? message.poll?.question);
  return typeof words === 'string' ? { ...body, text: words.toWellFormed() } : body;
}

/** A reply to a message in another chat, such as a post in the shop's channel, brings its words. */
export function readOutsideQuote({ external_reply: replied, quote }) {
  if (!replied) return undefined;
  const type = replied.photo ? 'photo' : FILES.find(([name]) => replied[name])?.[1];
  return { text: quote?.text ?? '', type };
}
