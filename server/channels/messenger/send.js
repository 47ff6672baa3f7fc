import { channelLimits } from '../../../rules/channels.js';
import { formWith } from '../uploads.js';
import { call } from './account.js';

const STANDARD_WINDOW_MS = channelLimits.messenger.replyWindowMs;
const HUMAN_AGENT_WINDOW_MS = 7 * STANDARD_WINDOW_MS;
// So that a reply in the window's last moments does not arrive untagged just after it.
const MARGIN_MS = 60_000;

export const replyWindowMs = ({ humanAgent }) =>
  humanAgent ? HUMAN_AGENT_WINDOW_MS : STANDARD_WINDOW_MS;

const messagingType = ({ humanAgent }, silenceMs) =>
  humanAgent && silenceMs > STANDARD_WINDOW_MS - MARGIN_MS
    ? { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' }
    : { messaging_type: 'RESPONSE' };

function messageOf({ text, file, asksPhone }) {
  if (file)
    return {
      attachment: { type: { photo: 'image', voice: 'audio' }[file.type] ?? file.type, payload: {} },
    };
  return { text, ...(asksPhone && { quick_replies: [{ content_type: 'user_phone_number' }] }) };
}

export async function send(client, outgoing) {
  const { address, file, quotes, reference, silenceMs } = outgoing;
  const fields = {
    recipient: { id: address.psid },
    ...messagingType(client.settings, silenceMs),
    message: { ...messageOf(outgoing), metadata: reference },
    reply_to: quotes && { mid: quotes },
  };
  const answer = await call(client, `${client.settings.pageId}/messages`, {
    body: file ? formWith('filedata', file, fields) : fields,
  });
  if (!answer.message_id) throw new Error('no usable answer (no message id)');
  return { externalId: answer.message_id };
}

/** Meta allows this for an idle chat, and to an app that the Page lets take control. */
export const takeControl = (client, { psid }) =>
  call(client, `${client.settings.pageId}/take_thread_control`, {
    body: { recipient: { id: psid } },
  });
