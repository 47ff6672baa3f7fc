// An outgoing message is one call to its platform, or two when its caption cannot go with its file.
// A part that has a platform id was taken, so no Retry sends it again.
import { channelLimits } from '../../../rules/channels.js';
import { errorText } from '../../../rules/errors/index.js';
import { fromJson } from '../../repositories/rows.js';
import { recountChatOf } from './failures.js';
import { saveMessage } from '../conversations/timeline.js';

export const ID_OF_PART = ['externalId', 'captionExternalId'];

export const failed = (failureCode, failureReason = errorText(failureCode)) => ({
  state: 'failed',
  failureCode,
  failureReason,
});

export const NOT_FAILED = {
  failureCode: null,
  failureReason: null,
  outageAt: null,
  discardedAt: null,
};

export const isOutcomeUnknown = (message) => message.failureCode === 'outcome_unknown';

export function partsOf({ text, attachments, template }, channel) {
  const [file] = fromJson(attachments) ?? [];
  // A template's words are no caption: they go with its header.
  if (template) return [{ file, text }];
  const room = ['audio', 'voice'].includes(file?.type) ? 0 : channelLimits[channel].captionLength;
  return file && text.length > room ? [{ file, text: '' }, { text }] : [{ file, text }];
}

/** The first part that is still to be sent, or -1. */
export const nextPart = (message, channel) =>
  partsOf(message, channel).findIndex((_part, at) => !message[ID_OF_PART[at]]);

/** What the platform hands back on receipts and echoes, to name one part of one attempt. */
export const referenceOf = ({ id, attempt }, part) => `${id}:${attempt}:${part}`;

export function readReference(reference) {
  const [, messageId, attempt, part] = /^([\da-f-]{36}):(\d+):([01])$/.exec(reference) ?? [];
  return messageId && { messageId, attempt: Number(attempt), part: Number(part) };
}

/** Records that the platform has a part. With another still to go, the message stays `sending`. */
export async function markTaken(tx, conversation, message, part, { externalId, sentAt }) {
  // An id that is already another message's could never be told apart, and must not undo a send.
  const isUsable = externalId && !(await tx.messages.byExternalId(conversation.id, externalId));
  const taken = { [ID_OF_PART[part]]: isUsable ? externalId : referenceOf(message, part) };
  const isWhole = nextPart({ ...message, ...taken }, conversation.channel) === -1;
  return saveMessage(tx, message, {
    ...taken,
    ...NOT_FAILED,
    sentAt: sentAt ?? message.sentAt,
    state: isWhole ? 'sent' : 'sending',
  });
}

/** A failed message turns out to have gone after all. A caption that it left behind now follows. */
export async function markSentLate(tx, conversation, message, part, externalId) {
  const confirmed = await markTaken(tx, conversation, message, part, { externalId });
  if (confirmed.state === 'sending') await tx.deliveries.add(conversation, message.id);
  await recountChatOf(tx, confirmed);
  return confirmed;
}
