import { bodyOr, placeholder, reader } from '../items.js';

const TYPED_BY_HAND = ['APP', 'WEB'];

const file = (type, source) => ({ files: [{ type, source }] });

const readers = new Map(
  Object.entries({
    text: ({ body }) => ({ text: body }),
    image: ({ media_id: id }) => file('photo', id),
    video: ({ media_id: id }) => file('video', id),
    sticker: ({ url }) => file('sticker', url),
    emoji: ({ url }) => file('sticker', url),
    share_post: ({ embed_url: url }) => ({ content: { type: 'link', url } }),
    // In a listed message the template is its one element.
    template: (template) => ({
      text: (template.elements ?? [template]).map(({ title }) => title).join('\n'),
    }),
  }),
);

function customerIn(content, side) {
  const { [side]: username, [`${side}_user`]: user, conversation_id: conversationId } = content;
  const userId = content.unique_identifier ?? user.id;
  return { ids: [userId], address: { userId, conversationId }, name: username };
}

export const wholeMessage = (content) => ({
  externalId: content.message_id,
  quotes: content.referenced_message_info?.referenced_message_id,
  ...bodyOr(content.type, () => readers.get(content.type)?.(content[content.type])),
});

export function readEcho(content) {
  const isAutomatic = Boolean(content.auto_message_type);
  const mayBeOurs = !TYPED_BY_HAND.includes(content.message_tag?.source) && !isAutomatic;
  return { kind: 'echo', mayBeOurs, isAutomatic, ...wholeMessage(content) };
}

const readReaction = ({ operation, emoji, original_msg_id: externalId }) => ({
  kind: 'reaction',
  externalId,
  emojis: operation === 'ADD' ? [emoji || '👍'] : [],
});

/** TikTok names no sender for these, so they gather in one chat that points the team to its app. */
const fromEurope = ({ timestamp }) => ({
  kind: 'message',
  customer: { ids: ['europe'], address: { region: 'europe' }, name: 'TikTok customers in Europe' },
  externalId: `europe:${timestamp}`,
  ...bodyOr(null, () => ({
    ...placeholder(null),
    text: 'Someone in the EEA, Switzerland or the UK wrote. Read and answer it in the TikTok app.',
  })),
});

function itemsOf(event, content) {
  const isReaction = content.type === 'reaction';
  switch (event) {
    case 'im_receive_msg':
      if (!isReaction) return { kind: 'message', ...wholeMessage(content) };
      // Removals first, so that a changed reaction ends as the new one.
      return content.reaction.map(readReaction).sort((a, b) => a.emojis.length - b.emojis.length);
    case 'im_send_msg':
      return isReaction ? [] : readEcho(content);
    case 'im_mark_read_msg':
      if (content.from_user?.role === 'business_account') return [];
      return { kind: 'receipt', status: 'read', upTo: content.read.last_read_timestamp };
    case 'im_referral_msg': {
      const { source, ad } = content.referral;
      const referral = { source: source === 'ad' ? 'ad' : 'link', title: ad?.ad_name };
      const externalId = `referral:${content.timestamp}`;
      return { kind: 'message', externalId, text: '', files: [], referral };
    }
    case 'im_receive_msg_eu':
      return fromEurope(content);
    default:
      return [];
  }
}

export const read = reader(({ event, user_openid: account = null, content: json }) => {
  const content = JSON.parse(json);
  return [itemsOf(event, content)].flat().map((item) => ({
    account,
    at: content.timestamp,
    ...item,
    customer: item.customer ?? customerIn(content, item.kind === 'echo' ? 'to' : 'from'),
  }));
});
