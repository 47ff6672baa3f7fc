import { MAX_FILES } from '../../../../rules/messages.js';
import { isSameRun } from './runs';

/** A queued message keeps this when the server's copy replaces it. */
export const keyOfMessage = ({ clientId, id }) => clientId ?? id;

/** Whether a message is one photo, with nothing about it that needs a row of its own. */
const isPlainPhoto = (message) =>
  message?.attachments.length === 1 &&
  message.attachments[0].type === 'photo' &&
  message.attachments[0].state !== 'failed' &&
  !(message.content || message.referral || message.reactions?.length || message.editedAt);

/**
 * Whether `next` is drawn in one grid with the messages before it. A grid has one caption: Telegram
 * puts it on the first photo, and we put it on the last.
 */
export function joinsAlbum(album, next) {
  const [first, last] = [album[0], album.at(-1)];
  if (!isPlainPhoto(next) || !isPlainPhoto(last) || !isSameRun(last, next)) return false;
  const isClosed = album.length === MAX_FILES || (last.text && (last !== first || last.sentBy));
  return !isClosed && !(first.text && next.text) && !next.quote && !next.quoteId;
}

/** An album as the one message that its bubble shows. */
export const asOneMessage = (album) => ({
  ...album[0],
  text: album.find(({ text }) => text)?.text ?? '',
});

/** Each file of the messages, with a `key` that lasts while a queued message becomes a stored one. */
export const filesOf = (messages) =>
  messages.flatMap((message) =>
    message.attachments.map((attachment, at) => ({
      key: `${keyOfMessage(message)}.${at}`,
      message,
      attachment,
    })),
  );
