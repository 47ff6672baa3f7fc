import { listOf } from '../fields.js';
import { eachOf, reader } from '../items.js';
import { nextCursor } from '../meta/graph.js';
import { advising } from '../outcomes.js';
import { call } from './account.js';
import { customerAt } from './read.js';
import { readBody } from './readBody.js';

const CHATS_A_PAGE = 10;
// Meta promises the details of the latest 20 messages only.
const FIELDS =
  'updated_time,participants,messages.limit(20){id,created_time,from,message,sticker,attachments,shares}';

export const listChats = (client, query) =>
  call(client, `${client.settings.pageId}/conversations`, {
    query: { platform: 'messenger', ...query },
  });

export const personIn = ({ participants }, pageId) =>
  listOf(participants?.data).find(({ id }) => String(id) !== pageId);

/** A listed file, as a webhook would have brought it. */
function attachmentOf({ image_data: image, video_data: video, file_url: url, mime_type: mime }) {
  if (image) return { type: image.render_as_sticker ? 'sticker' : 'image', payload: image };
  if (video) return { type: 'video', payload: video };
  return { type: mime?.startsWith('audio/') ? 'audio' : 'file', payload: { url } };
}

function bodyOf({ message: text, sticker, attachments, shares }) {
  const linkOf = ({ link: url, name: title }) => ({ type: 'fallback', payload: { url, title } });
  return readBody({
    text,
    // A sticker is listed among the shares as well.
    attachments: sticker
      ? [{ type: 'sticker', payload: { url: sticker } }]
      : [...listOf(attachments?.data).map(attachmentOf), ...listOf(shares?.data).map(linkOf)],
  });
}

const readChat = reader(({ chat, pageId }) => {
  const { id: psid, name } = personIn(chat, pageId);
  return eachOf(chat.messages?.data, (message) => ({
    ...(String(message.from.id) === pageId
      ? { kind: 'echo', mayBeOurs: true }
      : { kind: 'message' }),
    customer: { ...customerAt(psid), name, isNamed: Boolean(name) },
    externalId: message.id,
    at: Date.parse(message.created_time),
    ...bodyOf(message),
  })).reverse();
});

/** Chats are listed latest first, so the first that is too old ends the list. */
export async function history(client, { cursor, since }) {
  const query = { fields: FIELDS, limit: CHATS_A_PAGE, ...(cursor && { after: cursor }) };
  const page = await listChats(client, query).catch(
    advising(({ problem }) => (problem ? null : 'pageToken needs pages_read_engagement')),
  );
  const listed = listOf(page.data);
  const recent = listed.filter((chat) => Date.parse(chat.updated_time) >= since);
  return {
    chats: recent.map((chat) => readChat({ chat, pageId: client.settings.pageId })),
    next: recent.length === listed.length ? nextCursor(page) : undefined,
  };
}
