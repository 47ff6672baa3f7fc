import { channelKinds, placeholderStart } from './channels.js';
import { fold } from './search.js';

export const MAX_SAVED_REPLIES = 300;
export const NAME_SLOT = '{name}';

/** "Messenger customer 4821" is our own word for somebody, so they are greeted without a name. */
export function fillSavedReply({ text }, { name }) {
  const isUnnamed = channelKinds.some((channel) => name.startsWith(placeholderStart(channel)));
  return isUnnamed
    ? text.replace(/^{\s*name\s*}[\s,]*| ?{\s*name\s*}/gi, '')
    : text.replace(/{\s*name\s*}/gi, () => name);
}

// A draft that starts with a slash is a search, and may have spaces. Later, a shortcut is one word.
const SHORTCUT_BEGUN = /^\/[^\n/]*$|(?<=[\s\u200b])\/\S*$|^\/\S*$/;

/** The `/shortcut` that the text before the caret ends in, if it ends in one. */
export const shortcutBegun = (written) => SHORTCUT_BEGUN.exec(written)?.[0];

/**
 * The saved replies for what is written before the caret: those whose shortcut starts so come first.
 * Their words are searched only at a draft's start, or "90k /kg" would call up half the list.
 */
export function savedRepliesFor(written, replies) {
  const begun = shortcutBegun(written);
  if (!begun) return [];
  const typed = fold(begun.slice(1));
  const leading = replies.filter(({ shortcut }) => fold(shortcut).startsWith(typed));
  if (begun !== written) return leading;
  const others = replies.filter(
    (reply) => !leading.includes(reply) && fold(`${reply.shortcut} ${reply.text}`).includes(typed),
  );
  return [...leading, ...others];
}

/** Whether a reply, such as `/thankz`, was more likely meant to call up a saved one than to be sent. */
export const looksLikeShortcut = (draft) => /^\/[\p{L}\p{N}][^\n]*$/u.test(draft.trim());
