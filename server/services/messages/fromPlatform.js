import { channelLimits } from '../../../rules/channels.js';
import { channels } from '../../channels/index.js';
import { newId } from '../../repositories/rows.js';
import { fileName } from '../media/files.js';
import { quoteOf } from '../conversations/timeline.js';

/** The platform's time, for display and the reply window; never later than our own. */
export const timeOf = (tx, { at }) => Math.min(at ?? tx.now, tx.now);

/** The message that a platform knows by `externalId`, be that the id of its caption. */
export const findMessage = async ({ messages }, conversation, externalId) =>
  (await messages.byExternalId(conversation.id, externalId)) ??
  messages.byCaptionId(conversation.id, externalId);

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
    ...(quoted && quoteOf(quoted)),
  };
}

/** What it does to a conversation's reply window that its customer was active at `at`. */
export function windowAfter({ kind, settings }, conversation, at) {
  const lastsMs = channels[kind].replyWindowMs?.(settings) ?? channelLimits[kind].replyWindowMs;
  const customerWroteAt = Math.max(at, conversation.customerWroteAt);
  return { customerWroteAt, replyWindowEndsAt: lastsMs && customerWroteAt + lastsMs };
}
