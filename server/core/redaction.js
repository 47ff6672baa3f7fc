import { PREVIEW_LENGTH } from '../../rules/messages.js';
import { firstCodePoints } from '../../rules/text.js';

// Each redaction takes one subject's stored events, as `{type, data}`, and changes them in place.
// No event is removed, so the cursors keep no hole.

/** The conversation or customer whose words or details an event can hold, by which it is found again. */
export function subjectOf(type, data) {
  if (/\.deleted$/.test(type)) return null;
  if (type === 'conversation.updated' || type === 'customer.updated') return data.id;
  return data.customerId ?? data.conversationId ?? null;
}

/** Leaves events that say nothing, which every client passes over. */
export function blankAll(events) {
  for (const event of events) Object.assign(event, { type: 'redacted', data: {} });
}

const NOTHING_SAID = {
  text: '',
  content: null,
  attachments: [],
  attachmentUrl: null,
  reactions: [],
};

/** Takes every version of a deleted message out of its own events, its row's and its quotes'. */
export const withoutMessage =
  ({ id, seq, text, deletedAt }) =>
  (events) => {
    const versions = events.map(({ data }) => data).filter((data) => data.id === id);
    const previews = [{ text }, ...versions].map((one) =>
      firstCodePoints(one.text, PREVIEW_LENGTH),
    );

    // It was renumbered if its chat has been joined to another.
    const firstSeq = Math.min(seq, ...versions.map((one) => one.seq));

    for (const data of versions) Object.assign(data, NOTHING_SAID, { deletedAt });
    for (const { data } of events) {
      if (data.quote?.id === id) Object.assign(data.quote, { text: '', type: 'deleted' });
      if (
        data.lastSeq >= firstSeq &&
        data.lastMessagePreview &&
        previews.includes(data.lastMessagePreview)
      )
        Object.assign(data, { lastMessagePreview: '', lastMessageType: 'deleted' });
    }
  };
