// The Conversations API, whose shapes differ from the webhooks'.
import { startStep } from '../faults.js';
import { addressOf } from '../files.js';
import { GraphError, pageOf } from './graph.js';

const faultAnswers = {
  refusal: [400, new GraphError(200, '(#200) Requires pages_read_engagement permission').body],
  throttle: [400, new GraphError(613, '(#613) Calls have exceeded the rate limit.').body],
};

const timeOf = (ms) => new Date(ms).toISOString().replace(/\.\d+Z$/, '+0000');
const partyOf = ({ id, name }) => ({ id, name, email: `${id}@facebook.com` });

function attachmentOf(account, file) {
  const url = addressOf(account, file);
  const places = { photo: { image_data: { url } }, video: { video_data: { url } } };
  const place = places[file.type] ?? { file_url: url };
  return { id: file.id, mime_type: file.mimeType, name: file.name, size: file.size, ...place };
}

function messageOf(account, chat, { id, from, at, text, tap, file, link }) {
  const isSticker = file?.type === 'sticker';
  return {
    id,
    created_time: timeOf(at),
    from: partyOf(from === 'customer' ? chat : account),
    message: text ?? tap ?? '',
    sticker: isSticker ? addressOf(account, file) : undefined,
    attachments: file && !isSticker ? { data: [attachmentOf(account, file)] } : undefined,
    shares: link && { data: [{ link: link.url, name: link.title }] },
  };
}

function conversationOf(account, chat, fields) {
  const kept = chat.messages.filter(({ isDeleted, cart }) => !isDeleted && !cart).slice(-20);
  const messages = kept.reverse().map((message) => messageOf(account, chat, message));
  return {
    id: `t_${chat.id}`,
    updated_time: timeOf(chat.messages.at(-1).at),
    participants: fields.includes('participants')
      ? { data: [chat, account].map(partyOf) }
      : undefined,
    messages: fields.includes('messages') ? { data: messages } : undefined,
  };
}

export async function listConversations({ world, account, query }) {
  await startStep(world, account.id, 'history', faultAnswers);
  const chats = query.user_id
    ? [world.findChat(account, ({ id }) => id === query.user_id)].filter(Boolean)
    : world.pastChats(account);
  const { data, paging } = pageOf(chats, query, 25);
  return { data: data.map((chat) => conversationOf(account, chat, query.fields ?? '')), paging };
}
