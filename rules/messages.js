import { channelLimits, MB } from './channels.js';
import { codePoints, firstCodePoints } from './text.js';

export const PREVIEW_LENGTH = 100;

/** The most photos and files that are sent at once, or kept in a saved reply. */
export const MAX_FILES = 10;

/** WhatsApp's limit, and the lowest. */
export const LARGEST_VOICE_NOTE = 16 * MB;

/** A text's `length` and its `limit` on a channel, by whichever count leaves it less room. */
export function measureText(text, channel) {
  const { textLength, textUnits } = channelLimits[channel];
  const length = codePoints(text);
  return text.length > length && textUnits - text.length < textLength - length
    ? { length: text.length, limit: textUnits }
    : { length, limit: textLength };
}

/** `context` chooses the wording that says why the length is more than it looks. */
export const tooLong = (text, { length, limit }) => ({
  code: 'text_too_long',
  length,
  limit,
  ...(length > codePoints(text) && { context: 'emoji' }),
});

/** Why `text` cannot go out on `channel`, as an error code with its details; null when it can. */
export function textProblem(text, channel, hasFile = false) {
  if (text.trim() === '' && !hasFile) return { code: 'text_required' };
  const measure = measureText(text, channel);
  return measure.length > measure.limit ? tooLong(text, measure) : null;
}

/** A message in one line: its words, or else the name of its kind. */
export const summaryOf = (t, { text, type }) =>
  text || (type ? t([`message.kinds.${type}`, 'message.kinds.unsupported']) : '');

export const asQuote = ({ id, direction, text, attachments, content, referral }) => ({
  id,
  direction,
  text: firstCodePoints(text ?? '', PREVIEW_LENGTH),
  type: attachments[0]?.type ?? content?.type ?? (referral ? 'referral' : null),
});

/** Whether a quote would be lost on the way: TikTok takes one only with words. */
export const dropsQuote = (channel, text) =>
  Boolean(channelLimits[channel].quotesOnlyWithText) && text.trim() === '';

/** Who wrote a message, unless it is known to be automatic. */
export function senderTypeOf({ direction, sentBy, kind }) {
  if (direction === 'in') return 'customer';
  if (sentBy) return 'agent';
  return kind === 'message' ? 'outside' : 'automatic';
}
