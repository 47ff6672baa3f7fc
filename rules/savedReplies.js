import * as z from 'zod';
import { channelKinds, placeholderStart } from './channels.js';
import { fold } from './search.js';

export const MAX_SAVED_REPLIES = 300;
export const NAME_SLOT = '{name}';

export const savedReplyFields = z.object({
  shortcut: z
    .string('shortcut_required')
    .trim()
    .normalize('NFC')
    .overwrite((typed) => typed.replace(/^\/+/, ''))
    .min(1, 'shortcut_required')
    .regex(/^\S{1,30}$/u, 'shortcut_invalid'),
  text: z.string('text_required').trim().min(1, 'text_required').max(4000, 'saved_reply_too_long'),
});

/** "Messenger customer 4821" is our own word for somebody, so they are greeted without a name. */
export function fillSavedReply({ text }, { name }) {
  const isUnnamed = channelKinds.some((channel) => name.startsWith(placeholderStart(channel)));
  return isUnnamed
    ? text.replace(/^{\s*name\s*}[\s,]*| ?{\s*name\s*}/gi, '')
    : text.replace(/{\s*name\s*}/gi, () => name);
}

/** The saved replies for a draft such as `/ship`: those whose shortcut starts so come first. */
export function savedRepliesFor(draft, replies) {
  if (!/^\/[^\n]*$/.test(draft)) return [];
  const typed = fold(draft.slice(1));
  const leading = replies.filter(({ shortcut }) => fold(shortcut).startsWith(typed));
  const others = replies.filter(
    (reply) => !leading.includes(reply) && fold(`${reply.shortcut} ${reply.text}`).includes(typed),
  );
  return [...leading, ...others];
}
