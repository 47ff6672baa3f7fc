import { firstCodePoints } from '../../../rules/text.js';
import { channels } from '../../channels/index.js';
import { newId } from '../../repositories/rows.js';
import { windowMsOf } from '../channelAccounts/replyWindows.js';
import { fileName } from '../media/files.js';
import { quoteOf } from '../conversations/timeline.js';

// Longer than a preview, since the message itself is not here to be read.
const QUOTE_LENGTH = 1024;

/** The platform's time, for display and the reply window; never later than our own. */
export const timeOf = (tx, { at }) => Math.min(at ?? tx.now, tx.now);

const keyOf = ({ channel }, externalId) => channels[channel].messageKey?.(externalId);

/** Whether two of a platform's ids name one message, as WhatsApp's can without being equal. */
export const isSameMessage = (conversation, id, other) =>
  (keyOf(conversation, id) ?? id) === (keyOf(conversation, other) ?? other);

async function byOtherId({ messages, platformIds }, conversation, id) {
  if (!keyOf(conversation, id)) return undefined;
  const known = (await platformIds.latestIn(conversation)).find((ids) =>
    [ids.externalId, ids.captionExternalId].some((one) => isSameMessage(conversation, one, id)),
  );
  return known && messages.get(known.id);
}

/** The message that a platform knows by `externalId`, be that the id of its caption. */
export const findMessage = async (tx, conversation, externalId) =>
  (await tx.messages.byExternalId(conversation.id, externalId)) ??
  (await tx.messages.byCaptionId(conversation.id, externalId)) ??
  byOtherId(tx, conversation, externalId);

/** Attachments in the state `copying`, with the jobs that fetch them once this is committed. */
export async function queueCopies(tx, conversation, messageId, { files, externalId }) {
  const attachments = [];
  for (const { source, ...file } of files) {
    const attachment = { ...file, id: newId(), name: fileName(file.name), state: 'copying' };
    await tx.lookups.add(conversation, 'file', {
      ...attachment,
      source,
      messageId,
      externalId,
    });
    attachments.push(attachment);
  }
  return attachments.length > 0 ? attachments : null;
}

const quoteFromElsewhere = ({ text, type }) => ({
  quote: JSON.stringify({
    id: null,
    direction: null,
    text: firstCodePoints(text, QUOTE_LENGTH),
    type,
  }),
});

/** The stored fields of a message that came from a platform, the customer's or the shop's. */
export async function incomingFields(tx, conversation, item) {
  const id = newId();
  const quoted = item.quotes && (await findMessage(tx, conversation, item.quotes));
  return {
    id,
    externalId: item.externalId,
    createdAt: timeOf(tx, item),
    text: item.text,
    content: item.content,
    attachments: await queueCopies(tx, conversation, id, item),
    ...(item.referral && { referral: JSON.stringify(item.referral) }),
    ...(item.quotesElsewhere && quoteFromElsewhere(item.quotesElsewhere)),
    ...(quoted && quoteOf(quoted)),
  };
}

/** What it does to a conversation's reply window that its customer was active at `at`. */
export function windowAfter(account, conversation, at) {
  const lastsMs = windowMsOf(account, JSON.parse(conversation.address));
  const customerWroteAt = Math.max(at, conversation.customerWroteAt);
  return { customerWroteAt, replyWindowEndsAt: lastsMs && customerWroteAt + lastsMs };
}
